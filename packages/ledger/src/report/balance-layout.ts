import type { CompanyForm } from '../company.ts';
import type { Phrase } from '../phrase.ts';
import { type LineRule, rule } from './statement.ts';

export interface BalanceGroup {
  readonly heading: Phrase;
  readonly lines: readonly LineRule[];
}

function group(sv: string, en: string, lines: readonly LineRule[]): BalanceGroup {
  return { heading: { sv, en }, lines };
}

export const OTHER_RECEIVABLES = rule('Övriga fordringar', 'Other receivables', 1580, 1600, 1630, 1680);
export const OTHER_DEBTS = rule('Övriga skulder', 'Other debts', 2400, 2490, 2493, 2600, 2880);
export const OWNERS_EQUITY = rule('Eget kapital', 'Equity', 2000);
export const RESULT_IN_EQUITY = rule('Årets resultat', 'Result for the year', 3000);

/** In the order of K2 (BFNAR 2016:10). Where K2 uses a label twice, the long-term one says so. */
export const ASSETS: readonly BalanceGroup[] = [
  group('Tecknat men ej inbetalt kapital', 'Subscribed capital unpaid', [
    rule('Tecknat men ej inbetalt kapital', 'Subscribed capital unpaid', 1690),
  ]),
  group('Immateriella anläggningstillgångar', 'Intangible fixed assets', [
    rule('Balanserade utgifter för utvecklingsarbeten', 'Capitalised development costs', 1000),
    rule('Koncessioner, patent, licenser, varumärken samt liknande rättigheter', 'Patents, licences and marks', 1020),
    rule('Hyresrätter och liknande rättigheter', 'Tenancy and similar rights', 1060),
    rule('Goodwill', 'Goodwill', 1070),
    rule('Övriga immateriella anläggningstillgångar', 'Other intangible assets', 1090),
    rule('Pågående förbättringar och förskott', 'Improvements in progress and advances', 1080),
  ]),
  group('Materiella anläggningstillgångar', 'Tangible fixed assets', [
    rule('Byggnader och mark', 'Buildings and land', 1100, 1130, 1190),
    rule('Maskiner och andra tekniska anläggningar', 'Plant and machinery', 1200, 1230),
    rule('Inventarier, verktyg och installationer', 'Equipment, tools and fittings', 1220, 1250),
    rule('Förbättringsutgifter på annans fastighet', 'Leasehold improvements', 1120),
    rule('Övriga materiella anläggningstillgångar', 'Other tangible assets', 1290),
    rule('Pågående nyanläggningar och förskott', 'Construction in progress and advances', 1180, 1280),
  ]),
  group('Finansiella anläggningstillgångar', 'Financial fixed assets', [
    rule('Andelar i koncernföretag', 'Shares in group companies', 1300),
    rule('Långfristiga fordringar hos koncernföretag', 'Long-term claims on group companies', 1320),
    rule('Andelar i intresseföretag', 'Shares in associated companies', 1330, 1338),
    rule('Långfristiga fordringar hos intresseföretag', 'Long-term claims on associated companies', 1340, 1348),
    rule('Ägarintressen i övriga företag', 'Other participating interests', 1336),
    rule('Fordringar hos övriga företag som det finns ett ägarintresse i', 'Claims on other interests', 1346),
    rule('Andra långfristiga värdepappersinnehav', 'Other long-term securities', 1350),
    rule('Lån till delägare eller närstående', 'Loans to owners or related parties', 1360),
    rule('Andra långfristiga fordringar', 'Other long-term receivables', 1370),
  ]),
  group('Varulager m.m.', 'Stock', [
    rule('Råvaror och förnödenheter', 'Raw materials and consumables', 1410),
    rule('Varor under tillverkning', 'Work in progress', 1440),
    rule('Färdiga varor och handelsvaror', 'Finished goods and goods for resale', 1400, 1450),
    rule('Övriga lagertillgångar', 'Other stock', 1490),
    rule('Pågående arbete för annans räkning', 'Work in progress for others', 1470),
    rule('Förskott till leverantörer', 'Advances to suppliers', 1480),
  ]),
  group('Kortfristiga fordringar', 'Short-term receivables', [
    rule('Kundfordringar', 'Owed by customers', 1500),
    rule('Fordringar hos koncernföretag', 'Claims on group companies', 1560, 1660),
    rule('Fordringar hos intresseföretag', 'Claims on associated companies', 1570, 1670),
    OTHER_RECEIVABLES,
    rule('Upparbetad men ej fakturerad intäkt', 'Earned but not invoiced', 1620),
    rule('Förutbetalda kostnader och upplupna intäkter', 'Prepaid costs and accrued income', 1700),
  ]),
  group('Kortfristiga placeringar', 'Short-term investments', [
    rule('Kortfristiga andelar i koncernföretag', 'Short-term shares in group companies', 1860),
    rule('Övriga kortfristiga placeringar', 'Other short-term investments', 1800, 1870),
  ]),
  group('Kassa och bank', 'Cash and bank', [
    rule('Kassa och bank', 'Cash and bank', 1900),
    rule('Redovisningsmedel', 'Funds held for others', 1990),
  ]),
];

const EQUITY: Record<CompanyForm, readonly BalanceGroup[]> = {
  sole: [group('Eget kapital', 'Equity', [OWNERS_EQUITY])],
  ab: [
    group('Bundet eget kapital', 'Restricted equity', [
      rule('Aktiekapital', 'Share capital', 2080),
      rule('Ej registrerat aktiekapital', 'Unregistered share capital', 2082),
      rule('Bunden överkursfond', 'Restricted share premium', 2087),
      rule('Uppskrivningsfond', 'Revaluation reserve', 2085),
      rule('Reservfond', 'Statutory reserve', 2086),
      rule('Övrigt bundet eget kapital', 'Other restricted equity', 2083, 2088),
    ]),
    group('Fritt eget kapital', 'Unrestricted equity', [
      rule('Fri överkursfond', 'Unrestricted share premium', 2097),
      rule('Balanserat resultat', 'Retained result', 2090, 2098),
      rule('Övrigt eget kapital', 'Other equity', 2000),
      RESULT_IN_EQUITY,
    ]),
  ],
};

const LIABILITIES: readonly BalanceGroup[] = [
  group('Obeskattade reserver', 'Untaxed reserves', [
    rule('Periodiseringsfonder', 'Tax allocation reserves', 2100),
    rule('Ackumulerade överavskrivningar', 'Accumulated excess depreciation', 2150),
    rule('Övriga obeskattade reserver', 'Other untaxed reserves', 2160),
  ]),
  group('Avsättningar', 'Provisions', [
    rule('Avsättningar för pensioner enligt tryggandelagen', 'Secured pension provisions', 2210),
    rule('Övriga avsättningar för pensioner', 'Other pension provisions', 2230),
    rule('Övriga avsättningar', 'Other provisions', 2200, 2220, 2240),
  ]),
  group('Långfristiga skulder', 'Long-term debts', [
    rule('Obligationslån', 'Bond loans', 2310),
    rule('Långfristig kontokredit', 'Long-term overdraft', 2330),
    rule('Långfristiga skulder till kreditinstitut', 'Long-term bank loans', 2340),
    rule('Långfristiga skulder till koncernföretag', 'Long-term debts to group companies', 2360),
    rule('Långfristiga skulder till intresseföretag', 'Long-term debts to associated companies', 2370),
    rule('Övriga långfristiga skulder', 'Other long-term debts', 2300, 2380),
  ]),
  group('Kortfristiga skulder', 'Short-term debts', [
    rule('Kontokredit', 'Overdraft', 2480),
    rule('Övriga skulder till kreditinstitut', 'Other bank loans', 2410),
    rule('Förskott från kunder', 'Advances from customers', 2420),
    rule('Pågående arbete för annans räkning', 'Work in progress for others', 2430),
    rule('Fakturerad men ej upparbetad intäkt', 'Invoiced but not earned', 2450),
    rule('Leverantörsskulder', 'Owed to suppliers', 2440),
    rule('Växelskulder', 'Bills payable', 2492),
    rule('Skulder till koncernföretag', 'Debts to group companies', 2460, 2860),
    rule('Skulder till intresseföretag', 'Debts to associated companies', 2470, 2870),
    rule('Skatteskulder', 'Tax debts', 2500),
    OTHER_DEBTS,
    rule('Upplupna kostnader och förutbetalda intäkter', 'Accrued costs and prepaid income', 2900),
  ]),
];

export function equityAndLiabilities(form: CompanyForm): readonly BalanceGroup[] {
  return [...EQUITY[form], ...LIABILITIES];
}
