import type { Phrase } from '../../phrase.ts';

// The parts of the system documentation that are the same for every company (BFNAR 2013:2, 9.2-9.12).

export const OVERVIEW: readonly Phrase[] = [
  {
    sv: 'Bokföringen förs med dubbel bokföring i svenska kronor. Ett underlag, till exempel ett kvitto, sparas oförändrat och läses av. Av det blir ett förslag, som en person granskar och godkänner. Först då bokförs det, som en numrerad verifikation. Verifikationer kan också komma från mallar, momsredovisningen och SIE-filer.',
    en: 'The books are kept by double entry in Swedish kronor. A document, such as a receipt, is stored unchanged and read. It gives a proposal, which a person reviews and approves. Only then is it booked, as a numbered verification. Verifications can also come from templates, VAT filing and SIE files.',
  },
  {
    sv: 'Varje bestående ändring läggs sist i en logg, där varje post bär en kontrollsumma av den förra. Grundbok, huvudbok, rapporter och behandlingshistorik räknas fram ur den loggen. Det finns ingen sidoordnad bokföring utöver listan över obetalda fakturor.',
    en: 'Every lasting change is appended to a log in which each record carries a checksum of the one before. Journal, ledger, reports and processing history are computed from that log. There are no subsidiary books other than the list of unpaid invoices.',
  },
  {
    sv: 'En verifikation kan varken ändras eller tas bort. Ett fel rättas med en ny verifikation som upphäver den gamla, och de två hänvisar till varandra. Det framgår när rättelsen gjordes och av vem.',
    en: 'A verification can be neither changed nor removed. An error is corrected by a new verification that cancels the old one, and the two refer to each other. It shows when the correction was made and by whom.',
  },
];

export const NUMBERING: Phrase = {
  sv: 'Numren ges i den ordning som posterna bokförs. De börjar på 1 varje räkenskapsår och har inga luckor. Varje enhet som har gett nummer har en egen serie. Så länge året har en enda serie heter den A. En importerad verifikation behåller sitt gamla nummer bredvid det nya.',
  en: 'Numbers are given in the order of posting. They start at 1 in each fiscal year and have no gaps. Each device that has given numbers has a series of its own. While the year has only one series, it is called A. An imported verification keeps its old number beside the new one.',
};

export const AUTOMATIC_RULES: readonly (readonly [Phrase, Phrase])[] = [
  [
    { sv: 'Inköp', en: 'Purchases' },
    {
      sv: 'Kontot föreslås efter hur leverantören bokfördes senast, annars efter leverantörens namn och vad som köptes. Den tryckta svenska momsen går till 2641, öresavrundning till 3740 och betalningen till 1930, om inget annat väljs.',
      en: 'The account is proposed from how the vendor was last booked, else from the vendor’s name and what was bought. The printed Swedish VAT goes to 2641, öre rounding to 3740 and the payment to 1930, unless something else is chosen.',
    },
  ],
  [
    { sv: 'Moms', en: 'VAT' },
    {
      sv: 'Varje rad får sin ruta i momsdeklarationen när den bokförs, och behåller den. Vid omvänd betalningsskyldighet räknas både utgående och ingående moms fram. Utländsk moms blir en del av kostnaden. När en period redovisas töms momskontona mot 2650 eller 1650, och örena går till 3740.',
      en: 'Each row gets its box in the VAT return when it is booked, and keeps it. Under reverse charge both output and input VAT are computed. Foreign VAT becomes part of the cost. When a period is filed, the VAT accounts are emptied into 2650 or 1650, and the öre go to 3740.',
    },
  ],
  [
    { sv: 'Valuta', en: 'Currency' },
    {
      sv: 'Belopp räknas om med Riksbankens kurs för dagen eller närmast föregående bankdag, med en kurs som anges för hand eller med det belopp som banken drog. Belopp och kurs sparas på verifikationen.',
      en: 'Amounts are converted at the Riksbank’s rate for the day or the nearest earlier banking day, at a rate entered by hand, or at the amount that the bank took. Amount and rate are kept with the verification.',
    },
  ],
  [
    { sv: 'Ingående balanser', en: 'Opening balances' },
    {
      sv: 'De är förra årets utgående balanser, om de inte har angetts för hand eller importerats.',
      en: 'They are last year’s closing balances, unless they were entered by hand or imported.',
    },
  ],
];

export const PRINTING: Phrase = {
  sv: 'Grundbok, huvudbok, behandlingshistorik och denna dokumentation öppnas under Rapporter och sparas som PDF. Varje verifikation har en egen PDF med sitt underlag. Inget av detta kräver uppkoppling, konto eller abonnemang.',
  en: 'Journal, ledger, processing history and this documentation are opened under Reports and saved as PDF. Each verification has a PDF of its own with its document. None of this needs a connection, an account or a subscription.',
};

export const ARCHIVE_PLAN: Phrase = {
  sv: 'Loggen och alla underlag finns på företagets egna enheter, underlagen i det skick som de kom in. Årets arkiv är en ZIP-fil som går att läsa utan appen. Det ska förvaras i Sverige, med en säkerhetskopia på en annan plats.',
  en: 'The log and all documents are on the company’s own devices, the documents in the form they arrived in. The year’s archive is a ZIP file that can be read without the app. It is to be kept in Sweden, with a backup in another place.',
};

export const CHART_INTRO: Phrase = {
  sv: 'Kontoplanen bygger på BAS 2026 från BAS-intressenternas Förening. Här står de konton som har använts under året, och företagets egna. För varje konto visas var det summeras.',
  en: 'The chart is based on BAS 2026 by BAS-intressenternas Förening. Listed here are the accounts used during the year, and the company’s own. Each shows where it is summed.',
};
