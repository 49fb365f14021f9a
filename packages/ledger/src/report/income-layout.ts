import type { Phrase } from '../phrase.ts';
import { type LineRule, rule } from './statement.ts';

export interface IncomeGroup {
  readonly heading: Phrase;
  readonly lines: readonly LineRule[];
  readonly sum?: Phrase;
  /** The result of everything down to here. */
  readonly result?: Phrase;
}

export const YEAR_RESULT: Phrase = { sv: 'Årets resultat', en: 'Result for the year' };

/** By nature of cost, in the order of K2 (BFNAR 2016:10). */
export const INCOME_LAYOUT: readonly IncomeGroup[] = [
  {
    heading: { sv: 'Rörelseintäkter, lagerförändringar m.m.', en: 'Operating income' },
    lines: [
      rule('Nettoomsättning', 'Net sales', 3000),
      rule(
        'Förändring av lager av produkter i arbete, färdiga varor och pågående arbete för annans räkning',
        'Change in work in progress and finished goods',
        4900,
        4940,
        4970,
      ),
      rule('Aktiverat arbete för egen räkning', 'Own work capitalised', 3800),
      rule('Övriga rörelseintäkter', 'Other operating income', 3900),
    ],
    sum: { sv: 'Summa rörelseintäkter, lagerförändringar m.m.', en: 'Total operating income' },
  },
  {
    heading: { sv: 'Rörelsekostnader', en: 'Operating costs' },
    lines: [
      rule('Råvaror och förnödenheter', 'Raw materials and consumables', 4300, 4910),
      rule('Handelsvaror', 'Goods for resale', 4000, 4960, 4980),
      rule('Övriga externa kostnader', 'Other external costs', 5000),
      rule('Personalkostnader', 'Staff costs', 7000),
      rule(
        'Av- och nedskrivningar av materiella och immateriella anläggningstillgångar',
        'Depreciation and write-downs of fixed assets',
        7700,
        7750,
        7800,
      ),
      rule(
        'Nedskrivningar av omsättningstillgångar utöver normala nedskrivningar',
        'Unusual write-downs of current assets',
        7740,
        7790,
      ),
      rule('Övriga rörelsekostnader', 'Other operating costs', 7900),
      rule('Interna poster i kontoklass 9', 'Internal items in account class 9', 9000),
    ],
    sum: { sv: 'Summa rörelsekostnader', en: 'Total operating costs' },
    result: { sv: 'Rörelseresultat', en: 'Operating result' },
  },
  {
    heading: { sv: 'Finansiella poster', en: 'Financial items' },
    lines: [
      rule('Resultat från andelar i koncernföretag', 'Result from group companies', 8000),
      rule(
        'Resultat från andelar i intresseföretag och gemensamt styrda företag',
        'Result from associated companies',
        8100,
        8114,
        8119,
        8124,
        8134,
      ),
      rule(
        'Resultat från övriga företag som det finns ett ägarintresse i',
        'Result from other participating interests',
        8113,
        8118,
        8123,
        8133,
      ),
      rule('Resultat från övriga finansiella anläggningstillgångar', 'Result from other financial assets', 8200, 8290),
      rule('Övriga ränteintäkter och liknande resultatposter', 'Interest income and similar items', 8300, 8390),
      rule(
        'Nedskrivningar av finansiella anläggningstillgångar och kortfristiga placeringar',
        'Write-downs of financial assets',
        8070,
        8170,
        8270,
        8370,
      ),
      rule('Räntekostnader och liknande resultatposter', 'Interest costs and similar items', 8400),
    ],
    sum: { sv: 'Summa finansiella poster', en: 'Total financial items' },
    result: { sv: 'Resultat efter finansiella poster', en: 'Result after financial items' },
  },
  {
    heading: { sv: 'Bokslutsdispositioner', en: 'Appropriations' },
    lines: [
      rule('Erhållna koncernbidrag', 'Group contributions received', 8820),
      rule('Lämnade koncernbidrag', 'Group contributions given', 8830),
      rule('Förändring av periodiseringsfonder', 'Change in tax allocation reserves', 8810),
      rule('Förändring av överavskrivningar', 'Change in excess depreciation', 8850),
      rule('Övriga bokslutsdispositioner', 'Other appropriations', 8800, 8840, 8860),
    ],
    sum: { sv: 'Summa bokslutsdispositioner', en: 'Total appropriations' },
    result: { sv: 'Resultat före skatt', en: 'Result before tax' },
  },
  {
    heading: { sv: 'Skatter', en: 'Taxes' },
    lines: [rule('Skatt på årets resultat', 'Tax on the result', 8900), rule('Övriga skatter', 'Other taxes', 8980)],
    result: YEAR_RESULT,
  },
];
