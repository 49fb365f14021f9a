import { addDays, addMonths, type IsoDate, startOfMonth, swedishDate, weekday } from '@bookkeeping/ledger/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDateWords } from '../language/dates';
import { IconButton } from './button';
import { Inline } from './layout';
import { Press } from './press';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { makeStyles, size, useColors } from './theme';

interface CalendarProps {
  readonly value: IsoDate | undefined;
  readonly onPick: (date: IsoDate) => void;
}

/** Always six weeks from a Monday, so that the arrows stay under the finger. */
function daysAround(month: IsoDate): IsoDate[] {
  const monday = addDays(month, -((weekday(month) + 6) % 7));
  return Array.from({ length: 42 }, (_, index) => addDays(monday, index));
}

export function Calendar({ value, onPick }: CalendarProps): ReactElement {
  const t = useCommonStrings();
  const words = useDateWords();
  const styles = useStyles();
  const colors = useColors();
  const today = swedishDate(new Date());
  const [month, setMonth] = useState(startOfMonth(value ?? today));
  return (
    <View>
      <Inline spread>
        <IconButton icon={ChevronLeft} label={t('previousMonth')} onPress={() => setMonth(addMonths(month, -1))} />
        <Text variant="strong" aria-live="polite">
          {words.month(month)}
        </Text>
        <IconButton icon={ChevronRight} label={t('nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
      </Inline>
      <View style={styles.grid}>
        {t('weekdays')
          .split(' ')
          .map((name) => (
            <View key={name} style={styles.cell} aria-hidden>
              <Text variant="small" tone="muted">
                {name}
              </Text>
            </View>
          ))}
        {daysAround(month).map((day) => (
          <Press
            key={day}
            aria-label={words.long(day)}
            onPress={() => onPick(day)}
            activeColor={day === value ? colors.link : undefined}
            style={[styles.cell, day === today && styles.today, day === value && styles.chosen]}
          >
            <Text
              tabular
              maxFontSizeMultiplier={1.5}
              variant={startOfMonth(day) === month ? 'strong' : 'small'}
              tone={day === value ? 'onLink' : startOfMonth(day) === month ? 'ink' : 'muted'}
            >
              {Number(day.slice(8))}
            </Text>
          </Press>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
  },
  today: { borderWidth: size.rule, borderColor: colors.ink },
  chosen: { backgroundColor: colors.link, borderColor: colors.link },
}));
