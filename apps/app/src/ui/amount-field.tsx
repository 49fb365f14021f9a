import { formatAmount, type Ore, parseAmount } from '@bookkeeping/ledger/money';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Field, type FieldProps } from './field';
import { useCommonStrings } from './strings';
import { useParsedText } from './use-parsed-text';

export interface AmountFieldProps extends Omit<FieldProps, 'value' | 'onChange'> {
  readonly value: Ore | undefined;
  /** Undefined while the field is empty or holds no amount. */
  readonly onChange: (amount: Ore | undefined) => void;
  /** Shown as the unit. */
  readonly currency?: string;
  /** Gives a keypad with a minus sign. */
  readonly signed?: boolean;
}

const NOTATION = { parse: parseAmount, format: formatAmount };
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function AmountField({
  value,
  onChange,
  onBlur,
  currency,
  signed,
  error,
  ...rest
}: AmountFieldProps): ReactElement {
  const t = useCommonStrings();
  const parsed = useParsedText({ value, onChange, onBlur, error }, NOTATION, t('badAmount'));
  return (
    <Field
      {...parsed}
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      autoComplete="off"
      maxLength={30}
      selectTextOnFocus
      suffix={currency === 'SEK' ? 'kr' : currency}
      style={{ textAlign: 'right', fontVariant: ['tabular-nums'] }}
      {...rest}
    />
  );
}
