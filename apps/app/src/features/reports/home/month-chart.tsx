import { formatKronor, type Ore, wholeKronor } from '@bookkeeping/ledger/money';
import type { MonthResult } from '@bookkeeping/workflows/reports/year-so-far';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useDateWords } from '../../../language/dates';
import { useNavigate } from '../../../navigation/routes';
import { Press } from '../../../ui/press';
import { Text } from '../../../ui/text';
import { type Colors, size, space, useColors } from '../../../ui/theme';
import { useStrings } from './strings';

const HEIGHT = 112;
const THINNEST_BAR = 2;

/** Costs are hollow, so that colour is not all that tells them from income. */
export function barLook(series: 'income' | 'costs', colors: Colors): { fill: string; stroke: string } {
  return series === 'income' ? { fill: colors.link, stroke: colors.link } : { fill: colors.ground, stroke: colors.ink };
}

function Bars({ month, highest }: { readonly month: MonthResult; readonly highest: Ore }): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height={HEIGHT + 1} aria-hidden>
      {(['income', 'costs'] as const).map((series, index) => {
        const height = Math.max(THINNEST_BAR, (month[series] / highest) * (HEIGHT - 2));
        const place = { x: index === 0 ? '16%' : '54%', y: HEIGHT - height, width: '30%', height };
        return month[series] > 0 && <Rect key={series} {...place} {...barLook(series, colors)} strokeWidth={1.5} />;
      })}
      <Line x1="0" x2="100%" y1={HEIGHT} y2={HEIGHT} stroke={colors.ink} strokeWidth={size.rule} />
    </Svg>
  );
}

/** Each month is a button that reads out its figures and opens its income statement. */
export function MonthChart({ months }: { readonly months: readonly MonthResult[] }): ReactElement {
  const t = useStrings();
  const words = useDateWords();
  const navigation = useNavigate();
  const highest = Math.max(1, ...months.flatMap(({ income, costs }) => [income, costs]));
  const kronor = (amount: Ore): string => `${formatKronor(wholeKronor(amount))} kr`;
  return (
    <View role="group" aria-label={t('chart')} style={{ flexDirection: 'row' }}>
      {months.map((month) => {
        const { period, income, costs } = month;
        return (
          <Press
            key={period.start}
            aria-label={t('month', { month: words.month(period.start), income: kronor(income), costs: kronor(costs) })}
            onPress={() => navigation.navigate('Report', { name: 'income', ...period })}
            style={{ flex: 1, minWidth: 0, gap: space.xs, paddingTop: space.s }}
          >
            <Bars month={month} highest={highest} />
            <Text variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.3} aria-hidden>
              {words.monthName(period.start).charAt(0).toUpperCase()}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}
