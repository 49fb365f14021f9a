import type { Verification } from '@bookkeeping/ledger/entry/posting';
import type { Ore } from '@bookkeeping/ledger/money';
import type { ReactElement } from 'react';
import { useNavigate } from '../../navigation/routes';
import { Amount } from '../../ui/amount';
import { Inline } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Plate, type PlateTone } from '../../ui/plate';
import { space } from '../../ui/theme';
import { useStrings } from './strings';

type Mark = 'corrected' | 'reversal' | 'replacement' | 'preliminary';

const TONES: Record<Mark, PlateTone> = {
  corrected: 'fault',
  reversal: 'quiet',
  replacement: 'good',
  preliminary: 'doubt',
};

function marksOf({ reversedBy, reverses, corrects, preliminary }: Verification): Mark[] {
  const marks: Record<Mark, unknown> = {
    corrected: reversedBy,
    reversal: reverses,
    replacement: corrects,
    preliminary,
  };
  return (Object.keys(marks) as Mark[]).filter((mark) => marks[mark]);
}

export function VerificationRow({
  verification,
  amount,
}: {
  readonly verification: Verification;
  readonly amount: Ore;
}): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  const { id, label, text, date, counterparty, origin, reversedBy } = verification;
  const marks = marksOf(verification);
  const facts = [
    date,
    !text.includes(counterparty) && counterparty,
    origin && t('imported', { series: origin.series, number: origin.number }),
  ];
  return (
    <ListRow
      plate={label}
      title={text}
      titleLines={2}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={<Amount ore={amount} variant="strong" tone={reversedBy ? 'muted' : 'ink'} />}
      onPress={() => navigation.push('Verification', { id })}
    >
      {marks.length > 0 && (
        <Inline wrap gap="xs" style={{ paddingTop: space.xs }}>
          {marks.map((mark) => (
            <Plate key={mark} size="small" tone={TONES[mark]}>
              {t(mark)}
            </Plate>
          ))}
        </Inline>
      )}
    </ListRow>
  );
}
