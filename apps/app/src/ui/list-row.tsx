import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Pictogram } from './icon';
import { useLayout } from './layout';
import { Plate, type PlateTone } from './plate';
import { Press } from './press';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Leads the row on a plate. */
  readonly icon?: Pictogram;
  /** A number that leads the row on a plate. */
  readonly plate?: string | number;
  readonly tone?: PlateTone;
  /** Anything else to lead with, such as a thumbnail. */
  readonly leading?: ReactNode;
  /** At the right, and part of what is pressed: an `Amount`, a `Plate` or a word. */
  readonly value?: ReactNode;
  /** A control of its own at the far right, such as an `IconButton`. */
  readonly action?: ReactNode;
  readonly onPress?: () => void;
  /** Shown by default on a row that can be pressed and has no value or action. */
  readonly chevron?: boolean;
  readonly titleLines?: number;
  /** Under the subtitle. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, plate, tone, leading, value, action, onPress, titleLines, children, testID } = props;
  const styles = useStyles();
  const { cramped } = useLayout();
  const chevron = props.chevron ?? (onPress !== undefined && value === undefined && !action);
  const shownValue =
    typeof value === 'string' || typeof value === 'number' ? (
      <Text tone="muted" align="right" tabular>
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {leading}
      {(icon || plate !== undefined) && (
        <Plate icon={icon} tone={tone}>
          {plate}
        </Plate>
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {cramped && <View style={styles.valueBelow}>{shownValue}</View>}
      </View>
      {!cramped && shownValue}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Press onPress={onPress} style={[styles.body, styles.pressable]} testID={testID}>
          {content}
        </Press>
      ) : (
        <View style={styles.body} testID={testID}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

/** A label and its value on one line, for facts that are only read. */
export function Fact({ label, children }: { readonly label: string; readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.fact]}>
      <Text tone="muted">{label}</Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderBottomWidth: 1, borderColor: colors.hairline },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 56, paddingVertical: space.m },
  pressable: { marginHorizontal: -space.s, paddingHorizontal: space.s, borderRadius: size.radius },
  words: { flex: 1, minWidth: 0 },
  valueBelow: { alignItems: 'flex-start' },
  fact: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0, columnGap: space.l, paddingVertical: space.m },
}));
