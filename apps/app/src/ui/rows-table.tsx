import type { Chart } from '@bookkeeping/ledger/chart/chart';
import { difference, type Row, totalDebit } from '@bookkeeping/ledger/entry/row';
import { formatAmount, type Ore } from '@bookkeeping/ledger/money';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Fill, useLayout } from './layout';
import { useCommonStrings } from './strings';
import { Text, type TextVariant } from './text';
import { makeStyles, size, space } from './theme';

interface RowsTableProps {
  readonly rows: readonly Row[];
  readonly chart: Chart;
}

const DIGIT_WIDTH = 9.5;
const NARROWEST_ACCOUNT = 120;

/** Account, debit and credit. Where the amounts leave a name no room, they move to a line of their own. */
export function RowsTable({ rows, chart }: RowsTableProps): ReactElement {
  const t = useCommonStrings();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { gutter } = useLayout();
  const [measured, setMeasured] = useState(0);
  const debits = totalDebit(rows);
  const credits = debits - difference(rows);
  const columnWidth = Math.max(6, formatAmount(Math.max(debits, credits)).length) * DIGIT_WIDTH * fontScale;
  const room = (measured || width - 2 * gutter) - 2 * (columnWidth + space.s);
  const nameWidth = room < NARROWEST_ACCOUNT * fontScale ? width : undefined;
  const figure = (amount: Ore): string => (amount > 0 ? formatAmount(amount) : '');

  function cells(
    name: ReactNode,
    sides: readonly [string, string],
    variant: TextVariant,
    role: 'cell' | 'columnheader',
  ): ReactElement {
    const tone = role === 'cell' ? 'ink' : 'muted';
    return (
      <>
        <View role={role} style={[styles.name, { flexBasis: nameWidth ?? 0 }]}>
          <Fill>{name}</Fill>
        </View>
        <Text role={role} tabular align="right" {...{ variant, tone }} style={{ width: columnWidth }}>
          {sides[0]}
        </Text>
        <Text role={role} tabular align="right" {...{ variant, tone }} style={{ width: columnWidth }}>
          {sides[1]}
        </Text>
      </>
    );
  }

  return (
    <View role="table" onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <View role="row" style={styles.row}>
        {cells(
          <Text variant="smallStrong" tone="muted">
            {t('account')}
          </Text>,
          [t('debit'), t('credit')],
          'smallStrong',
          'columnheader',
        )}
      </View>
      {rows.map((row, index) => (
        <View key={index} role="row" style={styles.row}>
          {cells(
            <>
              <Text>{chart.account(row.account).name}</Text>
              <Text variant="small" tone="muted">
                {[row.account, row.vatBox && t('vatBox', { box: row.vatBox }), row.euCustomerVat, row.text]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </>,
            [figure(row.amount), figure(-row.amount)],
            'body',
            'cell',
          )}
        </View>
      ))}
      <View role="row" style={[styles.row, styles.total]}>
        {cells(
          <Text variant="strong">{t('total')}</Text>,
          [formatAmount(debits), formatAmount(credits)],
          'strong',
          'cell',
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingVertical: space.s + 2,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  name: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, minWidth: 0 },
  total: { marginTop: -1, borderTopWidth: size.rule, borderBottomWidth: 0, borderColor: colors.ink },
}));
