import type { Period } from '@bookkeeping/ledger/dates';
import { keepUntil, yearOf } from '@bookkeeping/ledger/fiscal-year';
import { archivingNotice } from '@bookkeeping/ledger/report/records/archiving';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useYears } from '../../data/books';
import { usePhrase } from '../../language/language';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

export function ArchivingNotice({ period }: { readonly period: Period }): ReactElement {
  const say = usePhrase();
  const year = yearOf(period.end, useYears()) ?? period;
  return (
    <Notice icon={Archive}>
      <Text variant="small">{say(archivingNotice(keepUntil(year)))}</Text>
    </Notice>
  );
}
