import { parseAmount } from '@bookkeeping/ledger/money';
import type { ReadOptions } from '../document-reader.ts';
import type { PageText, SecondLook } from '../page-text.ts';
import { type FieldReading, Findings } from './findings.ts';

export type { FieldReading };

export interface FieldOptions {
  readonly look?: SecondLook;
  readonly onStep?: ReadOptions['onStep'];
}

/** Text with positions to fields. */
export async function readFields(pages: readonly PageText[], options: FieldOptions = {}): Promise<FieldReading> {
  const findings = new Findings(options.onStep);
  const spans = pages.flatMap((page) => page.spans.toSorted((one, other) => one.top - other.top));
  const name = spans.find(({ text }) => /\p{L}{3}/u.test(text));
  if (name) {
    const [spelled = name.text] = (pages[0]?.origin === 'pixels' && (await options.look?.spell([name]))) || [];
    findings.add('vendor', { value: spelled, place: name.place, doubtful: true });
  }
  const text = spans.map((span) => span.text).join('\n');
  findings.state('date', /20\d\d-[01]\d-[0-3]\d/.exec(text)?.[0]);
  const amounts = (text.match(/\b\d{1,6}[.,]\d\d\b/g) ?? []).map((amount) => parseAmount(amount) ?? 0);
  const largest = amounts.reduce((one, other) => Math.max(one, other), 0);
  if (largest > 0) findings.add('total', { value: largest, doubtful: true });
  return findings.finish();
}
