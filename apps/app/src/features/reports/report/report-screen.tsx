import { isIsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { Report } from '@bookkeeping/ledger/report/report';
import { REPORT_KINDS, REPORT_NAMES, type ReportName } from '@bookkeeping/workflows/reports/kinds';
import { screenfulsOf } from '@bookkeeping/workflows/reports/periods';
import ListTree from 'lucide-react-native/icons/list-tree';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Loaded } from '../../../data/loaded';
import { useBooksQuery } from '../../../data/use-books-query';
import { usePhrase } from '../../../language/language';
import { openTab, type ScreenProps, useNavigate } from '../../../navigation/routes';
import { Amount } from '../../../ui/amount';
import { Chip } from '../../../ui/chip';
import { Empty } from '../../../ui/empty';
import { Inline, Stack } from '../../../ui/layout';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { Select } from '../../../ui/select';
import { Sign } from '../../../ui/sign';
import { space } from '../../../ui/theme';
import { ArchivingNotice } from '../archiving-notice';
import { usePeriodWords } from '../period-words';
import { useStrings } from '../strings';
import { CsvButton, ReportFooter } from './actions';
import { ItemView } from './item-view';
import { itemsOf } from './items';
import { Notes, useOpenBehind } from './notes';

/** A report with a sign scrolls as one page up to this many rows. Otherwise only the rows in view are drawn. */
const MOST_DRAWN_AT_ONCE = 200;

function HeadlineSign({ report }: { readonly report: Report }): ReactElement | null {
  const say = usePhrase();
  if (!report.headline) return null;
  const whole = report.columns.some(({ kind }) => kind === 'kronor');
  return (
    <Sign label={say(report.headline.label)}>
      <Amount variant="display" ore={report.headline.amount} currency="SEK" whole={whole} />
    </Sign>
  );
}

/** Journal and ledger list every verification, so a period with very many is read a part at a time. */
function usePart(name: ReportName, period: Period): { shown?: Period; picker?: ReactElement } {
  const t = useStrings();
  const words = usePeriodWords();
  const { group, span } = REPORT_KINDS[name];
  const [index, setIndex] = useState(0);
  const enabled = group === 'record' && span === 'days';
  const { data } = useBooksQuery(['reports', 'parts', period], (books) => screenfulsOf(books, period), { enabled });
  if (!enabled) return { shown: period };
  if (!data || data.length === 1) return { shown: data?.[0] };
  const options = data.map((part, value) => ({ value, label: words.title(part) }));
  const picker = (
    <Select label={t('showing')} help={t('showingWhy')} options={options} value={index} onChange={setIndex} />
  );
  return { shown: data[index] ?? data[0], picker };
}

function ReportView({ name, period }: { readonly name: ReportName; readonly period: Period }): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const words = usePeriodWords();
  const navigation = useNavigate();
  const openBehind = useOpenBehind();
  const kind = REPORT_KINDS[name];
  const [withParts, setWithParts] = useState(false);
  const { shown, picker } = usePart(name, period);
  const query = useBooksQuery(['reports', 'one', name, shown], (books) => kind.build(books, shown ?? period), {
    enabled: shown !== undefined,
  });
  const report = query.data?.report;
  const items = useMemo(() => (report ? itemsOf(report, withParts) : []), [report, withParts]);
  const heading = {
    title: say(kind.title),
    subtitle: words.title(period),
    width: kind.group === 'record' ? 'wide' : 'reading',
  } as const;
  if (!report) {
    return (
      <Screen {...heading}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const long = !report.headline || items.length > MOST_DRAWN_AT_ONCE;
  const csv = <CsvButton name={name} period={period} />;
  const hasParts = report.sections.some(({ lines }) => lines.some(({ parts }) => parts));
  const warnings = report.notes.filter(({ level }) => level !== 'info');
  const above = (long || hasParts || kind.form || warnings.length > 0) && (
    <Stack style={{ paddingBottom: space.l }}>
      {picker}
      <Notes notes={warnings} period={period} />
      <Inline wrap>
        {hasParts && (
          <Chip
            icon={ListTree}
            label={t('showAccounts')}
            selected={withParts}
            onPress={() => setWithParts(!withParts)}
          />
        )}
        {kind.form && (
          <Chip icon={PencilLine} label={t('taxInputs')} onPress={() => navigation.navigate('TaxInputs', period)} />
        )}
        {long && csv}
      </Inline>
    </Stack>
  );
  const below = (
    <Stack gap="s" style={{ paddingTop: space.xl }}>
      <Notes notes={report.notes.filter(({ level }) => level === 'info')} period={period} />
      <ArchivingNotice period={period} />
      {!long && csv}
    </Stack>
  );
  return (
    <Screen
      {...heading}
      scroll={!long}
      sign={report.headline && <HeadlineSign report={report} />}
      footer={<ReportFooter name={name} period={period} />}
    >
      {long ? (
        <LongList
          key={shown && periodKey(shown)}
          items={items}
          keyOf={({ key }) => key}
          kindOf={(item) => item.kind}
          renderItem={(item) => <ItemView item={item} onOpen={openBehind} />}
          header={above || undefined}
          footer={below}
        />
      ) : (
        <View>
          {above}
          {items.map((item) => (
            <ItemView key={item.key} item={item} onOpen={openBehind} />
          ))}
          {below}
        </View>
      )}
    </Screen>
  );
}

/** For an address that was mistyped or cut short. */
export function NoSuchReport(): ReactElement {
  const t = useStrings();
  return (
    <Screen title={t('title')}>
      <Empty icon={SearchX} title={t('unknown')} action={{ label: t('showAll'), onPress: () => openTab('Reports') }} />
    </Screen>
  );
}

export function isPeriod({ start, end }: Period): boolean {
  return isIsoDate(start) && isIsoDate(end) && start <= end;
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { name, start, end } = route.params;
  if (!REPORT_NAMES.includes(name) || !isPeriod({ start, end })) return <NoSuchReport />;
  return <ReportView key={`${name} ${start} ${end}`} name={name} period={{ start, end }} />;
}
