import type { Period } from '@bookkeeping/ledger/dates';
import { dueOf, type HandIn, handedIn, isHandIn, setHandedIn } from '@bookkeeping/workflows/filing/deadlines';
import { REPORT_KINDS, type ReportName } from '@bookkeeping/workflows/reports/kinds';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useBooks } from '../../../data/books';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { usePhrase } from '../../../language/language';
import { type ScreenProps, useNavigate } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Sign } from '../../../ui/sign';
import { useCommonStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { datesOf, usePeriodWords } from '../period-words';
import { Notes } from '../report/notes';
import { isPeriod, NoSuchReport } from '../report/report-screen';
import { HandOver } from './hand-over';
import { Step } from './step';
import { useStrings } from './strings';

function ReportLink({ name, period }: { readonly name: ReportName; readonly period: Period }): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const navigation = useNavigate();
  const open = (): void => navigation.navigate('Report', { name, ...period });
  return <ListRow icon={FileText} title={say(REPORT_KINDS[name].title)} subtitle={t('seeFormHolds')} onPress={open} />;
}

interface FormStepsProps {
  readonly kind: Exclude<HandIn, 'annualReport'>;
  readonly period: Period;
  readonly onFetched?: () => void;
}

function FormSteps({ kind, period, onFetched }: FormStepsProps): ReactElement {
  const t = useStrings();
  const query = useBooksQuery(['reports', 'one', kind, period], (books) => REPORT_KINDS[kind].build(books, period));
  return (
    <Loaded query={query}>
      {({ report: { notes } }) => (
        <>
          <Step number={1} title={t('check')}>
            <Notes notes={notes} period={period} />
            <ReportLink name={kind} period={period} />
          </Step>
          <Step number={2} title={t('handOver')}>
            {notes.some(({ level }) => level === 'fault') ? (
              <Text tone="muted">{t('mendFirst')}</Text>
            ) : (
              <HandOver kind={kind} period={period} onFetched={onFetched} />
            )}
          </Step>
        </>
      )}
    </Loaded>
  );
}

function HandInView({ kind, period }: { readonly kind: HandIn; readonly period: Period }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const words = usePeriodWords();
  const books = useBooks();
  const { data: handed } = useBooksQuery(['reports', 'handedIn', kind, period], (books) =>
    handedIn(books, kind, period),
  );
  const on = handed?.changed ? undefined : handed?.on;
  const [ready, setReady] = useState(kind === 'annualReport');
  const mark = useAction((done: boolean) => setHandedIn(books, kind, period, done));
  return (
    <Screen
      title={kind === 'annualReport' ? t('annualReport') : say(REPORT_KINDS[kind].title)}
      sign={
        <Sign label={words.title(period)}>
          <Text variant="title">{on ? t('handedInOn', { date: words.day(on) }) : words.due(dueOf(kind, period))}</Text>
        </Sign>
      }
    >
      {handed?.changed && <Notice kind="doubt">{t('changedSince', { date: words.day(handed.on) })}</Notice>}
      {kind === 'annualReport' ? (
        <View>
          <Notice>{t('annualReportHow')}</Notice>
          <ReportLink name="income" period={period} />
          <ReportLink name="balance" period={period} />
        </View>
      ) : (
        <FormSteps kind={kind} period={period} onFetched={on ? undefined : () => setReady(true)} />
      )}
      {handed !== undefined && !on && (
        <Button kind={ready ? 'go' : 'outline'} label={t('handedIn')} busy={mark.busy} onPress={() => mark.run(true)} />
      )}
      {on && (
        <Notice kind="good" action={{ label: common('undo'), onPress: () => mark.run(false) }}>
          {t('offTheList')}
        </Notice>
      )}
    </Screen>
  );
}

export function HandInScreen({ route: { params } }: ScreenProps<'HandIn'>): ReactElement {
  if (!isHandIn(params.kind) || !isPeriod(params)) return <NoSuchReport />;
  return <HandInView kind={params.kind} period={datesOf(params)} />;
}
