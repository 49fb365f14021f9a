import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FieldFrame, type FrameProps, useFieldBox } from './field-frame';
import { Text } from './text';
import { makeStyles, space, typeScale, useColors } from './theme';

export interface FieldProps
  extends FrameProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'> {
  readonly value: string;
  readonly onChange: (text: string) => void;
  readonly onFocus?: () => void;
  readonly onBlur?: () => void;
  readonly leading?: ReactNode;
  /** A unit or an icon button inside the box. */
  readonly suffix?: ReactNode;
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, hideLabel, help, error, doubt, onChange, onFocus, onBlur, leading, suffix, style, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(props, focused);
  return (
    <FieldFrame {...{ label, hideLabel, help, error, doubt }}>
      <View style={box}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? help}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text tone="muted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top', paddingVertical: space.m },
  unit: { paddingRight: space.m, marginLeft: -space.xs, flexShrink: 0 },
}));
