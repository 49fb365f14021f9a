import type { Period } from '@bookkeeping/ledger/dates';
import { formatIdentityNumber, type IdentityNumber } from '@bookkeeping/ledger/identity';
import type { VatReturn } from '@bookkeeping/ledger/vat/return';
import { latin1Lines } from './latin1.ts';

/** In the order of eSKDUpload_6p0.dtd, which is not that of the boxes. */
const TAGS: readonly (readonly [keyof VatReturn, string])[] = [
  ['05', 'ForsMomsEjAnnan'],
  ['06', 'UttagMoms'],
  ['07', 'UlagMargbesk'],
  ['08', 'HyrinkomstFriv'],
  ['20', 'InkopVaruAnnatEg'],
  ['21', 'InkopTjanstAnnatEg'],
  ['22', 'InkopTjanstUtomEg'],
  ['23', 'InkopVaruSverige'],
  ['24', 'InkopTjanstSverige'],
  ['50', 'MomsUlagImport'],
  ['35', 'ForsVaruAnnatEg'],
  ['36', 'ForsVaruUtomEg'],
  ['37', 'InkopVaruMellan3p'],
  ['38', 'ForsVaruMellan3p'],
  ['39', 'ForsTjSkskAnnatEg'],
  ['40', 'ForsTjOvrUtomEg'],
  ['41', 'ForsKopareSkskSverige'],
  ['42', 'ForsOvrigt'],
  ['10', 'MomsUtgHog'],
  ['11', 'MomsUtgMedel'],
  ['12', 'MomsUtgLag'],
  ['30', 'MomsInkopUtgHog'],
  ['31', 'MomsInkopUtgMedel'],
  ['32', 'MomsInkopUtgLag'],
  ['60', 'MomsImportUtgHog'],
  ['61', 'MomsImportUtgMedel'],
  ['62', 'MomsImportUtgLag'],
  ['48', 'MomsIngAvdr'],
  ['49', 'MomsBetala'],
];

/** The VAT return's upload file. It holds only digits, and no indentation, which Skatteverket refuses. */
export function writeEskd(orgNumber: IdentityNumber, period: Period, boxes: VatReturn): Uint8Array {
  return latin1Lines([
    '<?xml version="1.0" encoding="ISO-8859-1"?>',
    '<eSKDUpload Version="6.0">',
    `<OrgNr>${formatIdentityNumber(orgNumber)}</OrgNr>`,
    '<Moms>',
    `<Period>${period.end.slice(0, 7).replace('-', '')}</Period>`,
    ...TAGS.flatMap(([box, tag]) => (boxes[box] === undefined ? [] : `<${tag}>${boxes[box]}</${tag}>`)),
    '</Moms>',
    '</eSKDUpload>',
  ]);
}
