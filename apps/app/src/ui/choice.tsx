import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame, type FrameProps } from './field-frame';
import { Fill, useLayout } from './layout';
import { Press } from './press';
import { Text } from './text';
import { makeStyles, size, space, useColors } from './theme';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
}

export interface ChoiceProps<Value> extends FrameProps {
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  /** Segments by default, unless the options have descriptions or are more than four. */
  readonly kind?: 'segmented' | 'radio';
}

interface OptionProps {
  readonly option: Option<unknown>;
  readonly chosen: boolean;
  readonly onPress: () => void;
}

function Segment({ option, chosen, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      activeColor={chosen ? colors.link : colors.pressed}
      style={[styles.segment, chosen && styles.chosenSegment]}
    >
      <Text variant="strong" align="center" tone={chosen ? 'onLink' : 'ink'}>
        {option.label}
      </Text>
    </Press>
  );
}

export function RadioRow({ option, chosen, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ruled}>
      <Press role="radio" aria-checked={chosen} onPress={onPress} style={styles.row}>
        <View style={[styles.ring, chosen && styles.chosenRing]} />
        <Fill>
          <Text variant="strong">{option.label}</Text>
          {option.description ? (
            <Text variant="small" tone="muted">
              {option.description}
            </Text>
          ) : null}
        </Fill>
      </Press>
    </View>
  );
}

export function Choice<Value>({ options, value, onChange, kind, ...frame }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { cramped } = useLayout();
  const wordy = options.length > 4 || options.some((option) => option.description);
  const segmented = !cramped && (kind ? kind === 'segmented' : !wordy);
  const Item = segmented ? Segment : RadioRow;
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={segmented && styles.segments}>
        {options.map((option) => (
          <Item
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  segment: {
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    justifyContent: 'center',
    borderRadius: size.radius,
    backgroundColor: colors.panel,
  },
  chosenSegment: { backgroundColor: colors.link },
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.control,
    paddingVertical: space.m,
    paddingHorizontal: space.s,
    marginHorizontal: -space.s,
    borderRadius: size.radius,
  },
  ring: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: colors.border },
  chosenRing: { borderWidth: 7, borderColor: colors.link },
}));
