import type { BookYear } from '@bookkeeping/books/queries/years';
import { keepUntil, yearName } from '@bookkeeping/ledger/fiscal-year';
import { type Finding, firstStop } from '@bookkeeping/workflows/finding';
import { exportYear } from '@bookkeeping/workflows/sie/export';
import { closeYear, closingChecks } from '@bookkeeping/workflows/years/close';
import FileOutput from 'lucide-react-native/icons/file-output';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useBooks } from '../../data/books';
import { Loaded } from '../../data/loaded';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { formatCount } from '../../language/count';
import { useDateWords } from '../../language/dates';
import { usePhrase } from '../../language/language';
import type { ScreenProps } from '../../navigation/routes';
import { shareFile } from '../../platform/share';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { FindingNotice } from './finding-notice';
import { OpeningSection } from './opening-section';
import { useStrings } from './strings';
import { WithYear } from './with-year';

interface YearProps {
  readonly year: BookYear;
}

function ExportSection({ year }: YearProps): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const [findings, setFindings] = useState<readonly Finding[]>([]);
  const share = useAction(async () => {
    const file = await exportYear(books, year);
    setFindings(file.findings);
    await shareFile({ name: file.fileName, bytes: file.bytes, mime: 'application/octet-stream' });
  });
  return (
    <Section title={t('handOver')}>
      <Stack gap="m">
        <ListRow icon={FileOutput} title={t('export')} subtitle={t('exportHint')} onPress={share.run} />
        {share.busy && <Progress label={t('exporting')} />}
        {findings.map((finding) => (
          <FindingNotice key={finding.code} finding={finding} />
        ))}
      </Stack>
    </Section>
  );
}

function ClosingSection({ year }: YearProps): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const books = useBooks();
  const name = { year: yearName(year) };
  const checks = useBooksQuery(['years', 'closing', year.start], (books) => closingChecks(books, year));
  const close = useAction(async () => {
    const question = { title: t('closeQuestion', name), message: t('closeWarning'), action: t('closeAction') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await closeYear(books, year);
    toast(t('closedNow', name));
  });
  return (
    <Section title={t('closing')} spaced>
      <Text>{t('closingHelp')}</Text>
      <Loaded query={checks}>
        {(findings) => {
          const stop = firstStop(findings);
          return (
            <Stack gap="m">
              {findings.length === 0 && <Notice kind="good">{t('readyToClose')}</Notice>}
              {!stop && findings.map((finding) => <FindingNotice key={finding.code} finding={finding} />)}
              <Button icon={Lock} label={t('close', name)} disabled={stop && say(stop.message)} onPress={close.run} />
            </Stack>
          );
        }}
      </Loaded>
    </Section>
  );
}

export function YearScreen({ route }: ScreenProps<'Year'>): ReactElement {
  const t = useStrings();
  const dates = useDateWords();
  return (
    <WithYear start={route.params.start}>
      {(year) => (
        <Screen
          title={t('years')}
          sign={
            <Sign label={`${dates.long(year.start)} – ${dates.long(year.end)}`}>
              <Text variant="display">{yearName(year)}</Text>
              <Text variant="strong">
                {t(year.closed ? 'closed' : 'open')} ·{' '}
                {t('verifications', { count: year.verifications, shown: formatCount(year.verifications) })}
              </Text>
            </Sign>
          }
        >
          {year.closed && <Notice icon={Lock}>{t('keepUntil', { date: dates.long(keepUntil(year)) })}</Notice>}
          <OpeningSection year={year} />
          <ExportSection year={year} />
          {!year.closed && <ClosingSection year={year} />}
        </Screen>
      )}
    </WithYear>
  );
}
