import { formatAmount, formatKronor, formatMoney, type Ore, wholeKronor } from '@bookkeeping/ledger/money';
import type { ReactElement } from 'react';
import { useLayout } from './layout';
import { Text, type TextProps } from './text';

interface AmountProps extends Omit<TextProps, 'children'> {
  readonly ore: Ore;
  /** "SEK" adds "kr". Without it the figure stands alone, as in a column. */
  readonly currency?: string;
  /** Drops the öre, as tax forms do. */
  readonly whole?: boolean;
}

const LONGEST_DISPLAY_ON_PHONE = 13;

function amountText(ore: Ore, currency: string | undefined, whole: boolean): string {
  if (!whole) return currency ? formatMoney(ore, currency) : formatAmount(ore);
  const kronor = formatKronor(wholeKronor(ore));
  return currency ? `${kronor}\u00a0${currency === 'SEK' ? 'kr' : currency}` : kronor;
}

export function Amount({ ore, currency, whole = false, variant, style, ...rest }: AmountProps): ReactElement {
  const { phone } = useLayout();
  const text = amountText(ore, currency, whole);
  const display = variant === 'display';
  const tooLong = display && phone && text.length > LONGEST_DISPLAY_ON_PHONE;
  return (
    <Text
      tabular={!display}
      align={display ? 'left' : 'right'}
      variant={tooLong ? 'title' : variant}
      style={[{ flexShrink: 0 }, style]}
      {...rest}
    >
      {text}
    </Text>
  );
}
