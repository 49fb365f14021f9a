import { yearName } from '@bookkeeping/ledger/fiscal-year';
import type { EventForm, Form } from '@bookkeeping/ledger/proposal/form';
import type { Proposal } from '@bookkeeping/ledger/proposal/proposal';
import { propose } from '@bookkeeping/ledger/proposal/propose';
import { createYear } from '@bookkeeping/workflows/companies';
import { approveDraft } from '@bookkeeping/workflows/drafts/approve';
import { contextKey, loadContext } from '@bookkeeping/workflows/drafts/context';
import { type Draft, discardDraft, restoreDraft } from '@bookkeeping/workflows/drafts/drafts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useBooks, useChart } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { usePhrase } from '../../../language/language';
import { openTab, useNavigate } from '../../../navigation/routes';
import { Button, IconButton } from '../../../ui/button';
import { DateField } from '../../../ui/date-field';
import { Field } from '../../../ui/field';
import { Columns, Stack, useLayout } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Loading } from '../../../ui/progress';
import { RowsTable } from '../../../ui/rows-table';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { useStrings } from '../strings';
import { FreeRows } from './free-rows';
import { PaymentFields } from './payment-fields';
import { TemplateFields } from './template-fields';
import { useDraftForm } from './use-draft-form';

interface DraftEditorProps {
  readonly id: string;
  readonly first: Form;
  /** Absent until the user has filled something in. */
  readonly draft?: Draft;
  readonly title?: string;
  readonly doubts?: { readonly date?: string; readonly counterparty?: string };
  readonly eventFields?: (form: EventForm, proposal: Proposal, onChange: (form: Form) => void) => ReactNode;
  /** The document and its read log. */
  readonly children?: ReactNode;
}

function Notices({ proposal: { warnings, yearToCreate, blockers } }: { readonly proposal: Proposal }): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const books = useBooks();
  const navigation = useNavigate();
  const addYear = useAction(async () => yearToCreate && createYear(books, yearToCreate));
  const noYear = blockers.find(({ reason }) => reason === 'noYear');
  return (
    <>
      {noYear && yearToCreate && (
        <Notice
          kind="doubt"
          action={{ label: t('createYear', { year: yearName(yearToCreate) }), onPress: addYear.run }}
        >
          {say(noYear.phrase)}
        </Notice>
      )}
      {warnings.map(({ reason, phrase, verificationId: id }) => (
        <Notice
          key={reason}
          kind="doubt"
          action={id ? { label: t('show'), onPress: () => navigation.push('Verification', { id }) } : undefined}
        >
          {say(phrase)}
        </Notice>
      ))}
    </>
  );
}

function Preview({ proposal: { rows } }: { readonly proposal: Proposal }): ReactElement {
  const t = useStrings();
  const chart = useChart();
  const shown = rows.filter(({ account }) => account);
  return (
    <Section title={t('preview')} spaced={shown.length === 0}>
      {shown.length > 0 ? <RowsTable rows={shown} chart={chart} /> : <Text tone="muted">{t('noPreview')}</Text>}
    </Section>
  );
}

function titleOf(form: Form): 'free' | 'badDebt' | 'payment' | 'entry' {
  if (form.kind === 'payment') return form.lost ? 'badDebt' : 'payment';
  return form.kind === 'free' ? 'free' : 'entry';
}

export function DraftEditor({
  id,
  first,
  draft,
  doubts,
  eventFields,
  children,
  ...props
}: DraftEditorProps): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const books = useBooks();
  const navigation = useNavigate();
  const { twoColumns } = useLayout();
  const { form, change, ensureStored } = useDraftForm(id, first, draft !== undefined);
  const { data: context } = useBooksQuery(
    ['entries', 'context', contextKey(form), draft?.corrects],
    (scope) => loadContext(scope, form, draft?.corrects),
    { keepPrevious: true },
  );
  const approve = useAction(async () => {
    await ensureStored();
    const approval = await approveDraft(books, id, form);
    if (approval.kind === 'booked') navigation.replace('Verification', { id: approval.verificationId });
    else navigation.replace('Invoice', { id: approval.invoiceId });
  });
  const restore = useAction(() => restoreDraft(books, id));
  const discard = useAction(async () => {
    await discardDraft(books, id);
    toast(t('discarded'), { undo: restore.run });
    if (navigation.canGoBack()) navigation.goBack();
    else openTab('Home');
  });
  const title = draft?.corrects ? t('correction') : (props.title ?? t(titleOf(form)));
  if (!context)
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );

  const proposal = propose(form, context);
  const [blocker] = proposal.blockers;
  const sign = (
    <Sign>
      <Text variant="title">{say(proposal.lead)}</Text>
      <Text tone="muted">{say(proposal.why)}</Text>
    </Sign>
  );
  const free = form.kind === 'free';
  const text = (
    <Field
      label={t('text')}
      value={form.text ?? ''}
      placeholder={proposal.text}
      maxLength={200}
      onChange={(text) => change({ ...form, text })}
    />
  );
  const fields = (
    <>
      {draft?.corrects && <Notice>{t('correctionWhy')}</Notice>}
      <Stack>
        {free && text}
        {form.kind === 'event' && eventFields?.(form, proposal, change)}
        {form.kind === 'template' && <TemplateFields form={form} onChange={change} />}
        {form.kind === 'payment' && (
          <PaymentFields form={form} proposal={proposal} invoices={context.invoices} onChange={change} />
        )}
        <DateField
          label={t('date')}
          doubt={doubts?.date}
          value={form.date ?? undefined}
          onChange={(date) => change({ ...form, date: date ?? null })}
        />
        <Notices proposal={proposal} />
        {free && <FreeRows rows={form.rows} onChange={(rows) => change({ ...form, rows })} />}
        {form.kind !== 'payment' && (
          <Field
            label={t('counterparty')}
            doubt={doubts?.counterparty}
            value={form.counterparty}
            placeholder={proposal.counterparty}
            maxLength={100}
            onChange={(counterparty) => change({ ...form, counterparty })}
          />
        )}
        {!free && text}
      </Stack>
    </>
  );

  return (
    <Screen
      title={title}
      width="wide"
      sign={!twoColumns && sign}
      actions={draft && <IconButton icon={Trash2} label={t('discard')} onPress={discard.run} />}
      footer={
        <Button
          kind="go"
          label={t(proposal.warnings.length > 0 ? 'approveAnyway' : 'approve')}
          disabled={blocker && say(blocker.phrase)}
          busy={approve.busy}
          onPress={approve.run}
        />
      }
    >
      <Columns
        first={fields}
        second={
          <>
            {twoColumns && sign}
            <Preview proposal={proposal} />
            {children}
          </>
        }
      />
    </Screen>
  );
}
