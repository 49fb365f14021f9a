import type { Books } from '@bookkeeping/books/books';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { firstStop } from '@bookkeeping/workflows/finding';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';
import { proposeCompany } from '@bookkeeping/workflows/sie/company';
import { changesNothing, type ImportPlan, planImport } from '@bookkeeping/workflows/sie/plan';
import type { SieSource } from '@bookkeeping/workflows/sie/source';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Loaded } from '../../../data/loaded';
import { formatCount } from '../../../language/count';
import { usePhrase } from '../../../language/language';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { FindingNotice } from '../finding-notice';
import { AccountsSection } from './accounts-section';
import { CompanySection, companyFrom, valuesOf } from './company-section';
import { useStrings } from './strings';
import { nextTurn } from './use-pace';
import { AccountMapping, type Answering, WayOn, YearFields } from './way-on';

function Summary({
  source: { file, fileName },
  plan,
}: {
  readonly source: SieSource;
  readonly plan: ImportPlan;
}): ReactElement {
  const t = useStrings();
  const count = plan.newVerifications;
  const years = plan.imports.map(({ year }) => yearName(year)).join(', ');
  const opening = plan.imports.some((part) => part.opening);
  return (
    <Sign label={file.companyName || plan.company.name}>
      <Text variant="title">
        {firstStop(plan.findings) ? t('stopped') : t('new', { count, shown: formatCount(count) })}
      </Text>
      {years ? <Text variant="strong">{opening ? `${years}, ${t('withOpening')}` : years}</Text> : null}
      <Text variant="small" tone="muted">
        {file.program ? t('from', { file: fileName, program: file.program }) : fileName}
      </Text>
    </Sign>
  );
}

function ToCheck({ onNewCompany, ...answering }: Answering & { readonly onNewCompany: () => void }): ReactElement {
  const t = useStrings();
  const { plan, choices } = answering;
  // The accounts to confirm have a section of their own.
  const findings = plan.findings.filter(({ severity, code }) => severity !== 'note' && code !== 'accountsToConfirm');
  const asksYear = 'year' in choices || findings.some(({ code }) => code === 'yearGuessed' || code === 'noYear');
  if (findings.length + plan.oddAccounts.length === 0 && !asksYear) return <Notice kind="good">{t('allWell')}</Notice>;
  return (
    <Section title={t('toCheck')} spaced>
      {findings.map((finding) => (
        <Fragment key={`${finding.code} ${finding.severity === 'stop' && finding.message.en}`}>
          <FindingNotice finding={finding} />
          <WayOn code={finding.code} onNewCompany={onNewCompany} {...answering} />
        </Fragment>
      ))}
      <AccountMapping {...answering} />
      {asksYear && <YearFields {...answering} />}
    </Section>
  );
}

function Notes({ plan }: { readonly plan: ImportPlan }): ReactElement | null {
  const t = useStrings();
  const say = usePhrase();
  const notes = plan.findings.filter(({ severity }) => severity === 'note');
  if (notes.length === 0) return null;
  return (
    <Section title={t('goodToKnow')} spaced>
      {notes.map(({ message }) => (
        <Text key={message.en} tone="muted">
          {say(message)}
        </Text>
      ))}
    </Section>
  );
}

interface PreviewProps {
  readonly id: string;
  readonly source: SieSource;
  readonly books?: Books;
  readonly onImport: (choices: ImportChoices) => Promise<void>;
  readonly onChooseAnother: () => void;
  readonly onNewCompany: () => void;
}

export function Preview({ id, source, books, onImport, onChooseAnother, onNewCompany }: PreviewProps): ReactElement {
  const t = useStrings();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [defaultValues] = useState(() => valuesOf(proposeCompany(source)));
  const { control, handleSubmit } = useForm({ defaultValues });
  const form = useWatch({ control, name: 'form' });
  const query = useQuery({
    queryKey: ['sie', id, choices, form],
    queryFn: () => planImport(books, source, { ...choices, company: { form } }, nextTurn),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
  });
  const plan = query.data;
  const hindrance = plan && (firstStop(plan.findings) ? t('solveFirst') : changesNothing(plan) && t('nothingNew'));
  const submit = handleSubmit((values) => onImport({ ...choices, company: companyFrom(values) }));
  const choose = (change: ImportChoices): void => setChoices((now) => ({ ...now, ...change }));
  return (
    <Screen
      title={t('title')}
      sign={plan && <Summary source={source} plan={plan} />}
      footer={
        plan && (
          <Button kind="go" label={t('import')} disabled={hindrance} busy={query.isFetching} onPress={() => submit()} />
        )
      }
    >
      <Loaded query={query}>
        {(plan) => (
          <>
            <ToCheck {...{ plan, choices, choose, onNewCompany }} />
            {plan.accounts.proposals.length > 0 && <AccountsSection {...{ plan, choices, choose }} />}
            {plan.isNewCompany && <CompanySection control={control} />}
            <Notes plan={plan} />
          </>
        )}
      </Loaded>
      <Button kind="plain" label={t('chooseAnother')} onPress={onChooseAnother} />
    </Screen>
  );
}
