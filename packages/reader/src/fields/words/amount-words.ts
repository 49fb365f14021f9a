import { Lexicon } from '../text/lexicon.ts';

/** What stands beside amounts: Swedish, then Nordic, English, German, French, Dutch and others. */
const TERMS = {
  due: `att betala, att erlägga, fakturabelopp, fakturasumma, slutsumma, totalsumma, totalbelopp, totalt belopp,
    å betale, til betaling, at betale, totalbeløp, maksettava, amount due, total due, amount payable, total payable,
    to pay, please pay, grand total, invoice total, order total, total amount, invoice amount, zu zahlen, zahlbetrag,
    gesamtbetrag, rechnungsbetrag, endbetrag, gesamtsumme, endsumme, rechnungssumme, à payer, net à payer, te betalen,
    factuurbedrag, totaalbedrag, do zapłaty, tasuda, a pagar, da pagare, totale complessivo, k úhradě, celkem k úhradě`,
  total: `total, totalt, tot, summa, s:a, sum, i alt, samtals, yhteensä, yht, summe, gesamt, totaal, totale, kokku,
    suma, razem, celkem, összesen, toplam, iš viso, kopā, ukupno`,
  refund: `att återfå, att få tillbaka, återbetalas, att återbetala, er tillgodo, att erhålla, kreditbelopp,
    total refund, refund total, amount refunded, refunded, total credit, erstattungsbetrag`,
  subtotal: `subtotal, delsumma, mellansumma, varuvärde, delsum, mellomsum, välisumma, zwischensumme, sous-total,
    subtotaal, subtotale, vahesumma`,
  amount:
    'belopp, pris, avgift, beløp, beløb, amount, amt, price, fare, betrag, preis, montant, bedrag, importe, importo',
  balance: 'balance, balance due, saldo, kvar att betala, återstår, restbelopp, outstanding, offener betrag, solde',
  paid: 'betalt, betalat, betald, erlagt, debiterat, paid, payment, charged, tender, bezahlt, zahlung, payé, betaald, maksettu',
  including: 'inkl, inklusive, ink, incl, inc, including, inclusive, included, sis, compris',
  excluding: 'exkl, exklusive, ex, före, utan, ekskl, eks, excl, excluding, exclusive, before, ohne, hors',
  gross: 'brutto, gross, ttc, verollinen, bruto',
  net: `netto, net, neto, underlag, momsunderlag, momsgrundande, momspliktigt, beskattningsunderlag, grunnlag,
    mva-grunnlag, momsgrundlag, veroton, taxable, vatable, entgelt, ht, imponibile, base imponible, opodatkowana`,
  vat: `moms, mervärdesskatt, mva, merverdiavgift, vsk, alv, vero, vat, gst, hst, mwst, ust, umsatzsteuer,
    mehrwertsteuer, steuer, tva, btw, iva, ptu, km, käibemaks, pvm, pvn, dph, áfa, kdv`,
  tax: 'tax, taxes, skatt',
  card: `kort, köp, kontokort, bankkort, kreditkort, kortbetalning, kortköp, bank, bankaxept, kjøp, køb, dankort,
    betalingskort, kortti, card, credit card, debit, visa, mastercard, maestro, amex, american express, eurocard,
    purchase, sale, nets, zettle, sumup, apple pay, google pay, karte, kartenzahlung, girocard, ec-cash, carte, cb,
    pin, pinnen, karta, kaart, tarjeta`,
  swish: 'swish',
  cash: 'kontant, kontanter, käteinen, cash, bar, bargeld, barzahlung, espèces, contant, gotówka, sularaha, efectivo, contanti',
  received: 'mottaget, mottatt, tendered, received, gegeben',
  change: `växel, åter, tillbaka, veksel, tilbake, tilbage, byttepenge, takaisin, change, change due, cash back,
    rückgeld, zurück, wechselgeld, rendu, wisselgeld, terug, reszta, tagasi, cambio, resto`,
  tip: 'dricks, extra, tips, drikkepenge, tip, gratuity, trinkgeld, pourboire, fooi',
  rounding: `öresavrundning, öresutjämning, öresavr, öresutj, avrundning, avrundat, utjämning, avrunding, øreavrunding,
    afrunding, pyöristys, rounding, round off, rundung, arrondi, afronding`,
  /** Moves what is left to pay away from the document's own charge. */
  settlement: `föregående, tidigare saldo, kvarstående, ingående saldo, obetalt, inbetalt, förskott, a conto,
    handpenning, skattereduktion, rotavdrag, rutavdrag, rot, rut, husarbete, grön teknik, presentkort, previous,
    brought forward, applied balance, credit applied, prepaid, prepayment, gift card, anzahlung, acompte`,
  /** Amounts that are no part of the sum, or already in it. */
  aside: `rabatt, prisnedsättning, dekort, sparat, du sparade, bonus, poäng, reserverat, transport till, transport från,
    kreditgräns, köpgräns, disponibelt, självrisk, påminnelseavgift, ränta, rabat, alennus, discount, disc, saving,
    you saved, points, suggested, carried forward, exchange rate, växelkurs, skonto, gespart, ersparnis, übertrag,
    entspricht, remise, korting`,
  /** Words that only look like the ones above. */
  unrelated: `kontakt, kontaktlös, contact, contactless, internet, skattsedel, f-skatt, taxa, taxi, taxameter, summary,
    summering, exchange, momsreg, momsnr, vat no, vat number, steuernummer, minneskort, datakort, simkort, öppet köp,
    återköp, inköp, sales, bankgiro, nettovikt, extra large, terminal, pizza`,
} as const;

export type AmountTag = keyof typeof TERMS;

export const AMOUNT_WORDS = new Lexicon(TERMS, { fuzzyFrom: 5 });
