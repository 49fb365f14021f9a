import type { Period } from '../dates.ts';
import type { Verification } from '../entry/posting.ts';
import { formatMoney, type Ore, sum } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { VAT_BOXES } from '../vat/boxes.ts';
import { holdsVat, type VatReturn } from '../vat/return.ts';
import { settlesVat } from '../vat/settlement.ts';
import type { Report, ReportNote } from './report.ts';
import { endingWith } from './statement.ts';
import { TITLES } from './titles.ts';
import { VAT_LAYOUT } from './vat-layout.ts';

/** Box 49 in words, with an amount that is never negative. */
export function vatOutcome(toPay: Ore): { label: Phrase; amount: Ore } {
  return toPay < 0
    ? { label: { sv: 'Moms att få tillbaka', en: 'VAT to get back' }, amount: -toPay }
    : { label: { sv: 'Moms att betala', en: 'VAT to pay' }, amount: toPay };
}

/** Names a settlement, since its rows on the VAT accounts are left out of the return. */
export function leftOutNote({ id, label, text, rows }: Verification, belongsToPeriod: boolean): ReportNote {
  const behind = { verificationId: id };
  if (belongsToPeriod) {
    const sv = `Ver. ${label}, ”${text}”, redovisar moms. Den omföringen räknas inte med.`;
    const en = `Ver. ${label}, “${text}”, settles VAT. That transfer is left out.`;
    return { level: 'info', text: { sv, en }, behind };
  }
  const moved = formatMoney(Math.abs(sum(rows.filter(settlesVat).map((row) => row.amount))));
  const sv = `Ver. ${label}, ”${text}”, flyttar ${moved} från momskontona och räknas inte med. Den ser ut som en momsredovisning men stämmer inte med någon period. Gäller den ett köp eller en försäljning behöver den rättas.`;
  const en = `Ver. ${label}, “${text}”, moves ${moved} off the VAT accounts and is left out. It looks like a VAT settlement but matches no period. If it concerns a purchase or a sale, it needs correcting.`;
  return { level: 'doubt', text: { sv, en }, behind };
}

export function vatReport(period: Period, boxes: VatReturn, notes: readonly ReportNote[]): Report {
  const sections = VAT_LAYOUT.map(({ heading, boxes: labels }) => ({
    heading,
    lines: labels.flatMap(([box, sv, en]) => {
      const kronor = boxes[box];
      return kronor === undefined ? [] : { cells: [box, { sv, en }, kronor], behind: { period, vatBoxes: [box] } };
    }),
  }));
  const total = {
    cells: ['49', { sv: 'Moms att betala eller få tillbaka', en: 'VAT to pay or get back' }, boxes['49']],
    emphasis: 'total' as const,
    behind: { period, vatBoxes: VAT_BOXES.filter(holdsVat) },
  };
  return {
    title: TITLES.vat,
    period,
    headline: vatOutcome(boxes['49'] * 100),
    columns: [
      { heading: { sv: 'Ruta', en: 'Box' }, kind: 'code' },
      { heading: '', kind: 'text' },
      { heading: { sv: 'Kronor', en: 'Kronor' }, kind: 'kronor' },
    ],
    sections: endingWith(
      sections.filter(({ lines }) => lines.length > 0),
      [total],
    ),
    notes,
  };
}
