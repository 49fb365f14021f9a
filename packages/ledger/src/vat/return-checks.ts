import { addToBalances, type Movement } from '../balances.ts';
import type { Period } from '../dates.ts';
import { formatMoney, type Ore, share, sum } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { ReportNote } from '../report/report.ts';
import { accountsOf } from '../report/statement.ts';
import type { VatBox } from './boxes.ts';
import { SWEDISH_VAT_RATES } from './rates.ts';
import type { BoxSums } from './return.ts';
import { isVatAccount } from './settlement.ts';

interface Pair {
  readonly what: Phrase;
  readonly bases: readonly VatBox[];
  /** In the order of the rates: 25, 12 and 6 %. */
  readonly vat: readonly VatBox[];
}

const PAIRS: readonly Pair[] = [
  { what: { sv: 'försäljningen', en: 'sales' }, bases: ['05', '06', '07', '08'], vat: ['10', '11', '12'] },
  {
    what: { sv: 'inköpen med omvänd moms', en: 'reverse-charge purchases' },
    bases: ['20', '21', '22', '23', '24'],
    vat: ['30', '31', '32'],
  },
  { what: { sv: 'importen', en: 'imports' }, bases: ['50'], vat: ['60', '61', '62'] },
];

/** Rounding on each receipt adds up, so a base may be 20 kr or half a percent off. */
function tolerance(base: Ore): Ore {
  return Math.max(2000, share(Math.abs(base), 1, 200));
}

function checkPair({ what, bases, vat }: Pair, sums: BoxSums, period: Period): ReportNote[] {
  const base = sum(bases.map((box) => sums[box] ?? 0));
  const implied = sum(vat.map((box, index) => share(sums[box] ?? 0, 100, SWEDISH_VAT_RATES[index] ?? 25)));
  if (Math.abs(base - implied) <= tolerance(base)) return [];
  const [booked, expected] = [formatMoney(base), formatMoney(implied)];
  const text = {
    sv: `Momsen på ${what.sv} svarar mot ett belopp på ${expected}, men ${booked} är bokfört. Något kan ha fel moms eller fel konto.`,
    en: `The VAT on ${what.en} matches an amount of ${expected}, but ${booked} is booked. Something may have the wrong VAT or account.`,
  };
  return [{ level: 'doubt', text, behind: { period, vatBoxes: [...bases, ...vat] } }];
}

/** Skatteverket wants each base together with its VAT. */
export function baseAgainstVat(sums: BoxSums, period: Period): ReportNote[] {
  return PAIRS.flatMap((pair) => checkPair(pair, sums, period));
}

/** VAT that was booked with no box and settles nothing, and so is missing from the return. */
export function vatOutsideBoxes(
  unboxed: readonly Pick<Movement, 'account' | 'amount'>[],
  period: Period,
): ReportNote[] {
  const accounts = accountsOf(addToBalances({}, unboxed)).filter(isVatAccount);
  if (accounts.length === 0) return [];
  const text = {
    sv: `Moms på konto ${accounts.join(', ')} är bokförd utan momsruta och kommer inte med i deklarationen.`,
    en: `VAT on account ${accounts.join(', ')} was booked without a VAT box and is not in the return.`,
  };
  return [{ level: 'doubt', text, behind: { period, accounts } }];
}
