import { type Ore, sum } from '../money.ts';
import { boxAmount, type VatBox } from '../vat/boxes.ts';
import { type Posting, postingAmount } from './posting.ts';

interface Figure {
  readonly accounts?: readonly number[];
  readonly vatBoxes?: readonly VatBox[];
}

/** What a verification adds to some VAT boxes, or else to some accounts (debit positive). With neither, its whole amount. */
export function amountWithin(posting: Posting, { accounts, vatBoxes }: Figure): Ore {
  if (!accounts && !vatBoxes) return postingAmount(posting);
  const rows = posting.rows.filter((row) => accounts?.includes(row.account) ?? true);
  if (!vatBoxes) return sum(rows.map((row) => row.amount));
  return sum(
    rows.map(({ vatBox, vatBase, amount }) =>
      vatBox && vatBoxes.includes(vatBox) ? boxAmount(vatBox, vatBase ?? amount) : 0,
    ),
  );
}
