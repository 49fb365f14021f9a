import type { Phrase } from '../phrase.ts';
import type { VatBox } from '../vat/boxes.ts';

type BoxLabel = readonly [box: VatBox, sv: string, en: string];

export interface VatSection {
  readonly heading: Phrase;
  readonly boxes: readonly BoxLabel[];
}

function outputVat(high: VatBox, middle: VatBox, low: VatBox): BoxLabel[] {
  return [
    [high, 'Utgående moms 25 %', 'Output VAT 25%'],
    [middle, 'Utgående moms 12 %', 'Output VAT 12%'],
    [low, 'Utgående moms 6 %', 'Output VAT 6%'],
  ];
}

/** Each base stands together with its VAT. */
export const VAT_LAYOUT: readonly VatSection[] = [
  {
    heading: { sv: 'Försäljning med moms', en: 'Sales with VAT' },
    boxes: [
      ['05', 'Momspliktig försäljning', 'Taxable sales'],
      ['06', 'Momspliktiga uttag', 'Taxable own use'],
      ['07', 'Underlag vid vinstmarginalbeskattning', 'Base under the margin scheme'],
      ['08', 'Hyra vid frivillig beskattning', 'Voluntarily taxed rent'],
      ...outputVat('10', '11', '12'),
    ],
  },
  {
    heading: { sv: 'Inköp där du redovisar momsen', en: 'Purchases on which you report the VAT' },
    boxes: [
      ['20', 'Varor från ett annat EU-land', 'Goods from another EU country'],
      ['21', 'Tjänster från ett annat EU-land', 'Services from another EU country'],
      ['22', 'Tjänster från ett land utanför EU', 'Services from outside the EU'],
      ['23', 'Varor i Sverige med omvänd moms', 'Goods in Sweden, reverse charge'],
      ['24', 'Övriga tjänster med omvänd moms', 'Other services, reverse charge'],
      ...outputVat('30', '31', '32'),
    ],
  },
  {
    heading: { sv: 'Import', en: 'Imports' },
    boxes: [['50', 'Underlag vid import', 'Base for imports'], ...outputVat('60', '61', '62')],
  },
  {
    heading: { sv: 'Försäljning utan moms', en: 'Sales without VAT' },
    boxes: [
      ['35', 'Varor till ett annat EU-land', 'Goods to another EU country'],
      ['36', 'Varor till länder utanför EU', 'Goods to countries outside the EU'],
      ['37', 'Mellanmans inköp vid trepartshandel', 'Purchases as middleman in triangulation'],
      ['38', 'Mellanmans försäljning vid trepartshandel', 'Sales as middleman in triangulation'],
      ['39', 'Tjänster till företag i ett annat EU-land', 'Services to businesses in another EU country'],
      ['40', 'Övriga tjänster utomlands', 'Other services abroad'],
      ['41', 'Försäljning där köparen redovisar momsen', 'Sales on which the buyer reports the VAT'],
      ['42', 'Övrig försäljning m.m.', 'Other sales and income'],
    ],
  },
  {
    heading: { sv: 'Moms på dina inköp', en: 'VAT on your purchases' },
    boxes: [['48', 'Ingående moms att dra av', 'Input VAT to deduct']],
  },
];
