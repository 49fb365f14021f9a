import { difference, oppositeRow, type Row } from '../entry/row.ts';
import { formatMoney, negate } from '../money.ts';
import { exchangeAccount } from '../proposal/payer.ts';
import type { Proposal } from '../proposal/proposal.ts';
import { mergeRows } from '../proposal/rows.ts';
import { type OpenInvoice, type Paying, rowsOfPart } from './invoice.ts';

const BAD_DEBTS = 6351;

export function canBeLost({ direction, booked }: OpenInvoice): boolean {
  return direction === 'sale' && booked;
}

/** The output VAT and box 05 go down (ML 7:43). A sale that had no Swedish VAT stays as it was reported. */
function lossRow(row: Row): Row {
  const { account, amount, vatBox } = oppositeRow(row);
  if (account < 3000) return { account, amount, vatBox };
  return vatBox === '05' ? { account: BAD_DEBTS, amount, vatBox } : { account: BAD_DEBTS, amount };
}

/** What differs from a payment when the money never comes. `cleared` takes the invoices off 1510. */
export function badDebt(
  lost: readonly Paying[],
  cleared: readonly Row[],
  text = '',
): Pick<Proposal, 'rows' | 'text' | 'lead' | 'why' | 'asks'> {
  const losses =
    cleared.length === 0 ? [] : lost.flatMap(({ invoice, amount }) => rowsOfPart(invoice, amount).map(lossRow));
  const off = negate(difference([...losses, ...cleared]));
  const amount = formatMoney(negate(difference(cleared)));
  return {
    rows: [...mergeRows(losses), { account: exchangeAccount(off), amount: off }, ...cleared],
    text: text.trim() || 'Konstaterad kundförlust',
    lead: { sv: `Kundförlust ${amount}`, en: `Bad debt ${amount}` },
    why: {
      sv: 'När det står klart att kunden inte kan betala, som vid en konkurs, får du tillbaka momsen, men en obetald påminnelse räcker inte.',
      en: 'Once it is clear that the customer cannot pay, as in a bankruptcy, you get the VAT back, but an unpaid reminder is not enough.',
    },
    asks: [],
  };
}
