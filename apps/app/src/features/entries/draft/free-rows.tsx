import { difference, type Row } from '@bookkeeping/ledger/entry/row';
import { negate, type Ore } from '@bookkeeping/ledger/money';
import { withAccount } from '@bookkeeping/ledger/proposal/edit';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useChart, useCompany } from '../../../data/books';
import { AccountPicker } from '../../../ui/account-picker';
import { AmountField } from '../../../ui/amount-field';
import { Button, IconButton } from '../../../ui/button';
import { Fill, Inline, Stack } from '../../../ui/layout';
import { useCommonStrings } from '../../../ui/strings';
import { useStrings } from '../strings';

const EMPTY: Row = { account: 0, amount: 0 };

interface RowFieldsProps {
  readonly row: Row;
  readonly number: number;
  readonly onChange: (row: Row) => void;
  readonly onRemove?: () => void;
}

function RowFields({ row, number, onChange, onRemove }: RowFieldsProps): ReactElement {
  const [t, common] = [useStrings(), useCommonStrings()];
  const [chart, { form }] = [useChart(), useCompany()];
  const side = (sign: 1 | -1, label: string, name: string): ReactElement => {
    const own = row.amount * sign > 0;
    // Emptying the side that holds nothing must not take the other side's amount.
    const set = (amount?: Ore): void => {
      if (own || amount) onChange({ ...row, amount: sign * (amount ?? 0) + 0, vatBase: undefined });
    };
    return (
      <Fill>
        <AmountField
          hideLabel
          label={label}
          suffix={name}
          value={own ? Math.abs(row.amount) : undefined}
          onChange={set}
        />
      </Fill>
    );
  };
  return (
    <Stack gap="s">
      <Inline align="flex-end">
        <Fill>
          <AccountPicker
            label={t('rowAccount', { row: number })}
            chart={chart}
            form={form}
            value={row.account || undefined}
            onChange={(account) => onChange(withAccount(chart, row, account))}
          />
        </Fill>
        {onRemove && <IconButton icon={X} label={t('removeRow', { row: number })} onPress={onRemove} />}
      </Inline>
      <Inline align="flex-start">
        {side(1, t('rowDebit', { row: number }), common('debit'))}
        {side(-1, t('rowCredit', { row: number }), common('credit'))}
      </Inline>
    </Stack>
  );
}

interface FreeRowsProps {
  readonly rows: readonly Row[];
  readonly onChange: (rows: readonly Row[]) => void;
}

/** A row that gets its account before its amount is offered what would make the entry balance. */
export function FreeRows({ rows: given, onChange }: FreeRowsProps): ReactElement {
  const t = useStrings();
  const rows = [...given, EMPTY, EMPTY].slice(0, Math.max(2, given.length));
  function replace(index: number, row: Row): void {
    const named = row.amount === 0 && row.account !== rows[index]?.account;
    const next = named ? { ...row, amount: negate(difference(rows)) } : row;
    onChange(rows.map((other, at) => (at === index ? next : other)));
  }
  return (
    <Stack gap="xl">
      {rows.map((row, index) => (
        <RowFields
          key={index}
          row={row}
          number={index + 1}
          onChange={(next) => replace(index, next)}
          onRemove={rows.length > 2 ? () => onChange(rows.filter((_, at) => at !== index)) : undefined}
        />
      ))}
      <Button icon={Plus} label={t('addRow')} onPress={() => onChange([...rows, EMPTY])} />
    </Stack>
  );
}
