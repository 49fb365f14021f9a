import { type IsoDate, parseDate } from '@bookkeeping/ledger/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { IconButton } from './button';
import { Calendar } from './calendar';
import { Field, type FieldProps } from './field';
import { Sheet } from './sheet';
import { useCommonStrings } from './strings';
import { useParsedText } from './use-parsed-text';

export interface DateFieldProps extends Omit<FieldProps, 'value' | 'onChange'> {
  readonly value: IsoDate | undefined;
  /** Undefined while the field is empty or holds no date. */
  readonly onChange: (date: IsoDate | undefined) => void;
}

const NOTATION = { parse: parseDate, format: String };

export function DateField({ value, onChange, onBlur, error, ...rest }: DateFieldProps): ReactElement {
  const t = useCommonStrings();
  const [open, setOpen] = useState(false);
  const parsed = useParsedText({ value, onChange, onBlur, error }, NOTATION, t('badDate'));
  return (
    <>
      <Field
        {...parsed}
        placeholder={t('datePattern')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={12}
        style={{ fontVariant: ['tabular-nums'] }}
        suffix={<IconButton icon={CalendarDays} tone="link" label={t('openCalendar')} onPress={() => setOpen(true)} />}
        {...rest}
      />
      <Sheet open={open} title={rest.label} onClose={() => setOpen(false)}>
        <Calendar
          value={value}
          onPick={(date) => {
            setOpen(false);
            onChange(date);
            onBlur?.();
          }}
        />
      </Sheet>
    </>
  );
}
