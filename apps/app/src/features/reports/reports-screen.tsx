import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { monthOf, periodsWithin, quarterOf } from '@bookkeeping/ledger/vat/periods';
import { REPORT_KINDS, type ReportKind, type ReportName, reportsFor } from '@bookkeeping/workflows/reports/kinds';
import { reportPeriods } from '@bookkeeping/workflows/reports/periods';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useCompany, useYears } from '../../data/books';
import { useBooksQuery } from '../../data/use-books-query';
import { usePhrase } from '../../language/language';
import { useNavigate } from '../../navigation/routes';
import { Button } from '../../ui/button';
import type { Pictogram } from '../../ui/icon';
import { Columns } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { OptionSheet } from '../../ui/select';
import { YearPicker } from '../../ui/year-picker';
import { ArchiveRow } from './archive-row';
import { ArchivingNotice } from './archiving-notice';
import { datesOf, usePeriodWords } from './period-words';
import { useStrings } from './strings';
import { useWorkingYear } from './use-working-year';
import { VatSection } from './vat-section';

const ICONS: Partial<Record<ReportName, Pictogram>> = {
  income: ChartColumn,
  balance: Scale,
  'trial-balance': List,
  'ec-sales': Globe,
  ne: Landmark,
  ink2: Landmark,
  journal: ListOrdered,
  ledger: BookOpenText,
  history: ScrollText,
};

function ReportRow({ name, period, about }: { name: ReportName; period: Period; about?: string }): ReactElement {
  const say = usePhrase();
  const navigation = useNavigate();
  return (
    <ListRow
      icon={ICONS[name] ?? FileText}
      title={say(REPORT_KINDS[name].title)}
      subtitle={about ?? say(REPORT_KINDS[name].about)}
      onPress={() => navigation.navigate('Report', { name, ...period })}
    />
  );
}

function EcSalesRows({ year }: { readonly year: Period }): ReactElement[] | ReactElement | undefined {
  const t = useStrings();
  const say = usePhrase();
  const words = usePeriodWords();
  const { data } = useBooksQuery(['reports', 'ecPeriods', year], (books) => reportPeriods(books, 'ec-sales', year));
  if (data?.length === 0) return <ReportRow name="ec-sales" period={quarterOf(year.end)} about={t('noEcSales')} />;
  return data
    ?.map((period) => {
      const about = `${say(REPORT_KINDS['ec-sales'].about)}, ${words.name(period)}`;
      return <ReportRow key={period.start} name="ec-sales" period={period} about={about} />;
    })
    .reverse();
}

function PeriodButton({
  year,
  value,
  onChange,
}: {
  year: Period;
  value: Period;
  onChange(period: Period): void;
}): ReactElement {
  const t = useStrings();
  const words = usePeriodWords();
  const [open, setOpen] = useState(false);
  const parts = [...periodsWithin(year, quarterOf), ...periodsWithin(year, monthOf)];
  const periods = [year, ...parts.filter(({ start, end }) => end <= year.end && start >= monthOf(year.start).start)];
  const label = (period: Period): string =>
    periodKey(period) === periodKey(year) ? t('wholeYear') : words.title(period);
  return (
    <>
      <Button kind="plain" icon={CalendarRange} label={label(value)} onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        label={t('period')}
        value={periodKey(value)}
        options={periods.map((period) => ({ value: periodKey(period), label: label(period) }))}
        onChange={(key) => onChange(periods.find((period) => periodKey(period) === key) ?? year)}
      />
    </>
  );
}

function YearReports({ year }: { readonly year: Period }): ReactElement {
  const t = useStrings();
  const names = reportsFor(useCompany().form);
  const [period, setPeriod] = useState(year);
  const rows = (group: ReportKind['group']): ReactElement[] =>
    names.flatMap((name) => {
      const { span, group: own } = REPORT_KINDS[name];
      if (own !== group || span === 'vatPeriod' || span === 'ecPeriod') return [];
      return <ReportRow key={name} name={name} period={span === 'days' ? period : year} />;
    });
  return (
    <Columns
      first={
        <>
          <VatSection year={year} />
          <Section title={t('statement')} action={<PeriodButton year={year} value={period} onChange={setPeriod} />}>
            {rows('statement')}
          </Section>
        </>
      }
      second={
        <>
          <Section title={t('filing')}>
            {rows('filing')}
            <EcSalesRows year={year} />
          </Section>
          <Section title={t('record')}>
            {rows('record')}
            <ArchiveRow year={year} />
          </Section>
          <ArchivingNotice period={year} />
        </>
      }
    />
  );
}

export function ReportsScreen(): ReactElement {
  const t = useStrings();
  const years = useYears();
  const working = useWorkingYear();
  const [chosenStart, setChosenStart] = useState<string>();
  const year = years.find(({ start }) => start === chosenStart) ?? working;
  return (
    <Screen
      title={t('title')}
      width="wide"
      actions={year && <YearPicker years={years} value={year} onChange={({ start }) => setChosenStart(start)} />}
    >
      {year && <YearReports key={year.start} year={datesOf(year)} />}
    </Screen>
  );
}
