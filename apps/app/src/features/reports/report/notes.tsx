import type { Period } from '@bookkeeping/ledger/dates';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import type { Behind, ReportNote } from '@bookkeeping/ledger/report/report';
import type { ReactElement } from 'react';
import { useYears } from '../../../data/books';
import { usePhrase } from '../../../language/language';
import { openTab, useNavigate } from '../../../navigation/routes';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { datesOf } from '../period-words';
import { useStrings } from '../strings';

export type OpenBehind = (behind: Behind, title: string) => void;

/** Opens the verifications that a figure comes from. */
export function useOpenBehind(): OpenBehind {
  const navigation = useNavigate();
  return ({ verificationId, buyer, period, ...filter }, title) => {
    if (verificationId) navigation.push('Verification', { id: verificationId });
    else if (buyer && period) navigation.push('EuSales', { buyer, ...datesOf(period) });
    else navigation.push('VerificationsOf', { title, filter: { ...filter, period: period && datesOf(period) } });
  };
}

/** Each note leads to its cause, or to where it can be put right. */
export function Notes({ notes, period }: { notes: readonly ReportNote[]; period: Period }): ReactElement | null {
  const t = useStrings();
  const say = usePhrase();
  const navigation = useNavigate();
  const years = useYears();
  const openBehind = useOpenBehind();
  const remedies: Record<NonNullable<ReportNote['remedy']>, () => void> = {
    buyerNumbers: () => navigation.navigate('EuSales', datesOf(period)),
    taxInputs: () => navigation.navigate('TaxInputs', datesOf(period)),
    drafts: () => openTab('Inbox'),
    openingBalances: () => navigation.navigate('Opening', { start: (yearOf(period.end, years) ?? period).start }),
  };

  function actionOf({ remedy, behind }: ReportNote): { label: string; onPress(): void } | undefined {
    if (remedy) return { label: t(remedy), onPress: remedies[remedy] };
    const label = t(behind?.verificationId ? 'verification' : 'behind');
    return behind && { label, onPress: () => openBehind(behind, t('toCheck')) };
  }

  if (notes.length === 0) return null;
  return (
    <Stack gap="s">
      {notes.map((note) => (
        <Notice key={note.text.sv} kind={note.level} action={actionOf(note)}>
          <Text variant={note.level === 'info' ? 'small' : 'body'}>{say(note.text)}</Text>
        </Notice>
      ))}
    </Stack>
  );
}
