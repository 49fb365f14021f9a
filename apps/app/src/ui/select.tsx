import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type ChoiceProps, RadioRow } from './choice';
import { FieldFrame, type FrameProps, useFieldBox } from './field-frame';
import { Icon } from './icon';
import { Fill } from './layout';
import { Press } from './press';
import { Sheet } from './sheet';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { space } from './theme';

interface SelectBoxProps extends FrameProps {
  readonly text: string | undefined;
  /** Muted, after the text: an account's number. */
  readonly detail?: string;
  readonly onPress: () => void;
}

/** Looks like a field and opens a list. */
export function SelectBox({ text, detail, onPress, ...frame }: SelectBoxProps): ReactElement {
  const t = useCommonStrings();
  const box = useFieldBox(frame);
  const shown = text ?? t('choose');
  return (
    <FieldFrame {...frame}>
      <Press
        aria-label={`${frame.label}: ${shown}${detail ? ` ${detail}` : ''}`}
        onPress={onPress}
        style={[box, { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s }]}
      >
        <Fill>
          <Text tone={text === undefined ? 'muted' : 'ink'}>{shown}</Text>
        </Fill>
        {detail ? (
          <Text tone="muted" tabular style={{ flexShrink: 0 }}>
            {detail}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} tone="link" size={20} />
      </Press>
    </FieldFrame>
  );
}

export type SelectProps<Value> = Omit<ChoiceProps<Value>, 'kind'>;

interface OptionSheetProps<Value> extends Pick<SelectProps<Value>, 'label' | 'options' | 'value' | 'onChange'> {
  readonly open: boolean;
  readonly onClose: () => void;
}

export function OptionSheet<Value>({
  open,
  onClose,
  label,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet open={open} title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** One of many options, chosen in a sheet. */
export function Select<Value>({ options, value, onChange, ...frame }: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...frame}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet open={open} onClose={() => setOpen(false)} label={frame.label} {...{ options, value, onChange }} />
    </>
  );
}
