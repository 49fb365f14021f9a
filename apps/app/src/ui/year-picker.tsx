import type { Period } from '@bookkeeping/ledger/dates';
import { type FiscalYear, yearName } from '@bookkeeping/ledger/fiscal-year';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Icon } from './icon';
import { Press } from './press';
import { OptionSheet } from './select';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { size, space, useColors } from './theme';

interface YearPickerProps<Year> {
  readonly years: readonly Year[];
  readonly value: Period;
  readonly onChange: (year: Year) => void;
}

/** Small enough for a header's `actions`. */
export function YearPicker<Year extends FiscalYear>({ years, value, onChange }: YearPickerProps<Year>): ReactElement {
  const t = useCommonStrings();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const newestFirst = [...years].sort((one, other) => other.start.localeCompare(one.start));
  return (
    <>
      <Press
        aria-label={`${t('fiscalYear')}: ${yearName(value)}`}
        onPress={() => setOpen(true)}
        activeColor={colors.pressed}
        style={{
          minHeight: size.target,
          paddingLeft: space.m,
          paddingRight: space.s,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.xs,
          borderRadius: size.radius,
          backgroundColor: colors.panel,
        }}
      >
        <Text variant="strong" tabular maxFontSizeMultiplier={1.4}>
          {yearName(value)}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Press>
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        label={t('fiscalYear')}
        value={value.start}
        options={newestFirst.map((year) => ({
          value: year.start,
          label: yearName(year),
          description: `${year.start} – ${year.end}${year.closed ? ` · ${t('yearClosed')}` : ''}`,
        }))}
        onChange={(start) => {
          const chosen = years.find((year) => year.start === start);
          if (chosen) onChange(chosen);
        }}
      />
    </>
  );
}
