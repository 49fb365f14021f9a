import { Lexicon } from '../text/lexicon.ts';

/** Folded: Swedish and Nordic, English, German, French, Dutch, Finnish, Spanish and Italian, in full and cut short. */
const MONTH_NAMES = [
  'jan januari januar january janv janvier tammikuuta enero ene gennaio',
  'feb februari februar february fev fevr fevrier helmikuuta febrero febbraio',
  'mar mars marts march marz mrz maart mrt maaliskuuta marzo',
  'apr april avr avril huhtikuuta abril abr aprile',
  'maj mai may mei toukokuuta mayo maggio',
  'jun juni june juin kesakuuta junio giugno',
  'jul juli july juil juillet heinakuuta julio luglio',
  'aug augusti august aout augustus elokuuta agosto ago',
  'sep sept september septembre syyskuuta septiembre settembre',
  'okt oct oktober october octobre lokakuuta octubre ottobre',
  'nov november novembre marraskuuta noviembre',
  'dec des dez december desember dezember decembre joulukuuta diciembre dic dicembre',
];

export const MONTHS: ReadonlyMap<string, number> = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

const TERMS = {
  issued: `fakturadatum, fakt.datum, fakturadag, kvittodatum, köpdatum, utfärdad, utställd, avidatum, fakturadato,
    laskun päivä, laskun päiväys, invoice date, date of issue, issue date, issued, date issued, receipt date, date paid,
    paid on, billing date, document date, transaction date, credit note date, rechnungsdatum, belegdatum,
    ausstellungsdatum, date de facture, date de facturation, date d'émission, factuurdatum, data wystawienia`,
  date: 'datum, dat, dato, date, päivämäärä, pvm, fecha, data, den, faktura, kvitto, invoice, receipt, rechnung',
  due: `förfallodatum, förfallodag, förfaller, ffd, senast, sista betalningsdag, sista betaldag, betalningsdag,
    tillhanda, forfall, forfallsdato, forfaldsdato, betalingsfrist, eräpäivä, due, due date, date due, due on,
    payment due, pay by, payable by, fällig, fälligkeit, fälligkeitsdatum, zahlbar bis, oder bis, zahlungsziel,
    échéance, date d'échéance, vervaldatum, termin płatności`,
  /** Dates that stand in for a missing one. */
  ordered:
    'orderdatum, beställningsdatum, utskriftsdatum, utskriven, order date, ordered, printed, bestelldatum, besteldatum, avresa, departure, check-out, abreise',
  other: `öppet köp, t.o.m, sista dag, bytesrätt, återköp, giltig, gäller, bäst före, garanti, leveransdatum, levererad,
    leverans, beräknas, period, utfört, ankomst, resdatum, föregående, inbetalt, förföll, förnyas, nästa, köpt,
    ursprung, född, aed, leveringsdato, gyldig, valid, until, expires, expiry, exp, return by, delivery, delivery date,
    shipped, arrival, check-in, previous, next, next billing date, renews, renewal, since, original, lieferdatum,
    leistungsdatum, zeitraum, gültig, anreise, bestellung, livraison, leverdatum, geldig`,
} as const;

export type DateTag = keyof typeof TERMS;

export const DATE_WORDS = new Lexicon(TERMS);
