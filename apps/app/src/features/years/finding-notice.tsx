import type { Finding } from '@bookkeeping/workflows/finding';
import type { ReactElement } from 'react';
import { usePhrase } from '../../language/language';
import { Notice } from '../../ui/notice';

const KINDS = { stop: 'fault', warning: 'doubt', note: 'info' } as const;

export function FindingNotice({ finding }: { readonly finding: Finding }): ReactElement {
  return <Notice kind={KINDS[finding.severity]}>{usePhrase()(finding.message)}</Notice>;
}
