import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import type { Posting, PostingKind } from '../entry/posting.ts';
import type { Row } from '../entry/row.ts';
import { EC_BOXES } from '../vat/ec-sales.ts';
import { closingRole } from './closings.ts';
import { euVatNumberIn } from './texts.ts';
import { settlingRows, type VatReading } from './vat-settlements.ts';
import type { Incoming } from './verification.ts';

function boxed(row: Row, chart: Chart, verificationText: string): Row {
  const { vatBox } = chart.account(row.account);
  if (!vatBox) return row;
  const { account, amount, text } = row;
  if (!EC_BOXES.includes(vatBox)) return text ? { account, amount, text, vatBox } : { account, amount, vatBox };
  const euCustomerVat = euVatNumberIn(text ?? '') ?? euVatNumberIn(verificationText);
  return { ...row, vatBox, ...(euCustomerVat && { euCustomerVat }) };
}

/** SIE has no VAT codes: a row takes its account's box, unless it settles VAT or closes the year. */
export function kindAndRows(
  verification: Incoming,
  year: Period,
  chart: Chart,
  vat: VatReading | undefined,
): Pick<Posting, 'kind' | 'rows'> {
  const { rows, text } = verification;
  if (vat === 'settlement') return { kind: 'vatSettlement', rows };
  const role = closingRole(verification, year);
  const kind: PostingKind = role === 'result' || role === 'yearEnd' ? role : 'ordinary';
  if (role) return { kind, rows };
  const settling = vat === 'mixed' ? new Set(settlingRows(rows)) : undefined;
  return { kind, rows: rows.map((row) => (settling?.has(row) ? row : boxed(row, chart, text))) };
}
