import { cellText, wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { Behind, ReportColumn } from '@bookkeeping/ledger/report/report';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useLanguage } from '../../../language/language';
import { useLayout } from '../../../ui/layout';
import { Plate } from '../../../ui/plate';
import { Press } from '../../../ui/press';
import { Text, type TextVariant } from '../../../ui/text';
import { makeStyles, size, space } from '../../../ui/theme';
import { useStrings } from '../strings';
import { comparedColumn, isAmount, type LineItem } from './items';
import type { OpenBehind } from './notes';

interface Cell {
  readonly column: ReportColumn;
  readonly heading: string;
  readonly text: string;
  readonly key: number;
}

interface CellsProps {
  readonly cells: readonly Cell[];
  readonly variant: TextVariant;
}

const WIDTHS = { code: 56, date: 88, ore: 128, kronor: 112 };

export function columnStyle({ kind }: ReportColumn): ViewStyle {
  return kind === 'text' ? { flex: 1, minWidth: 0 } : { width: WIDTHS[kind] };
}

/** Whether the columns fit side by side. */
export function useTable(columns: readonly ReportColumn[]): boolean {
  const { phone, twoColumns, cramped } = useLayout();
  return !cramped && (columns.length > 4 ? twoColumns : !phone);
}

function Code({ text }: { readonly text: string }): ReactElement {
  return (
    <View style={{ minWidth: 44, alignItems: 'flex-start' }}>{text !== '' && <Plate size="small">{text}</Plate>}</View>
  );
}

function TableCells({ cells, variant }: CellsProps): ReactElement[] {
  return cells.map(({ column, text, key }) => (
    <View key={key} style={columnStyle(column)}>
      {key === 0 && column.kind === 'code' ? (
        <Code text={text} />
      ) : (
        <Text
          variant={column.kind === 'date' || column.kind === 'code' ? 'small' : variant}
          align={isAmount(column) ? 'right' : 'left'}
          tabular={column.kind !== 'text'}
        >
          {text}
        </Text>
      )}
    </View>
  ));
}

/** On a phone: the name and the last figure on one line, and the other cells under the name. */
function StackedCells({ cells, variant }: CellsProps): ReactElement {
  const code = cells[0]?.column.kind === 'code' ? cells[0] : undefined;
  const filled = cells.filter((cell) => cell.text !== '' && cell !== code);
  const name = filled.find(({ column }) => column.kind === 'text');
  const figure = filled.findLast(({ column }) => isAmount(column));
  const severalFigures = cells.filter(({ column }) => isAmount(column)).length > 1;
  const rest = filled
    .filter((cell) => cell !== name && cell !== figure)
    .map(({ column, heading, text }) =>
      isAmount(column) || column.kind === 'code' ? `${heading}\u00a0${text}` : text,
    );
  return (
    <>
      {code && <Code text={code.text} />}
      <View style={{ flex: 1, minWidth: 0 }}>
        <Text variant={variant}>{name?.text}</Text>
        {rest.length > 0 && (
          <Text variant="small" tone="muted">
            {rest.join(' · ')}
          </Text>
        )}
      </View>
      {figure && (
        <View style={{ alignItems: 'flex-end' }}>
          <Text variant={variant} tabular>
            {figure.text}
          </Text>
          {severalFigures && (
            <Text variant="small" tone="muted">
              {figure.heading}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

interface OpensProps {
  readonly onPress?: () => void;
  readonly label?: string;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

function Opens({ onPress, label, style, children }: OpensProps): ReactElement {
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Press onPress={onPress} aria-label={label} style={style}>
      {children}
    </Press>
  );
}

export function LineRow({ item, onOpen }: { readonly item: LineItem; readonly onOpen: OpenBehind }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const language = useLanguage();
  const { line, columns, part } = item;
  const table = useTable(columns);
  const all = columns.map((column, key) => ({
    column,
    key,
    heading: wordingIn(column.heading, language),
    text: cellText(line.cells[key], column, language),
  }));
  const compared = all[comparedColumn(columns)];
  const cells = all.filter((cell) => cell !== compared);
  const title = all.find(({ column }) => column.kind === 'text')?.text ?? '';
  const small = part || columns.length > 5;
  const variant = line.emphasis ? (small ? 'smallStrong' : 'strong') : small ? 'small' : 'body';
  const opener = (behind?: Behind): (() => void) | undefined => behind && (() => onOpen(behind, title));
  const shaded = line.emphasis === 'heading' || line.emphasis === 'total';
  const Cells = table ? TableCells : StackedCells;
  return (
    <View style={line.emphasis === 'total' ? styles.total : styles.row}>
      <View style={[styles.outdented, table && styles.across, shaded && styles.shaded]}>
        <Opens onPress={opener(line.behind)} style={[styles.cells, table && styles.wide, part && styles.part]}>
          <Cells cells={cells} variant={variant} />
        </Opens>
        {compared && (
          <Opens
            onPress={opener(line.behind && { ...line.behind, period: compared.column.period })}
            label={`${title}: ${t('lastYear', { amount: compared.text })}`}
            style={table ? styles.beside : styles.below}
          >
            <Text variant={table ? variant : 'small'} tone="muted" align="right" tabular>
              {table ? compared.text : t('lastYear', { amount: compared.text })}
            </Text>
          </Opens>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  outdented: { marginHorizontal: -space.s, borderRadius: size.radius },
  across: { flexDirection: 'row' },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.target + space.xs,
    padding: space.s,
  },
  wide: { flex: 1 },
  part: { minHeight: size.target, paddingLeft: space.xl },
  beside: { width: WIDTHS.ore + space.m, justifyContent: 'center', paddingRight: space.s },
  below: {
    alignSelf: 'flex-end',
    marginTop: -space.m,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  shaded: { backgroundColor: colors.panel },
  total: { marginTop: space.m },
}));
