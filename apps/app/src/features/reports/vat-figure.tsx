import type { VatPeriodStatus } from '@bookkeeping/workflows/filing/vat-periods';
import type { ReactElement } from 'react';
import { defineStrings } from '../../language/strings';
import { Amount } from '../../ui/amount';
import { Text } from '../../ui/text';
import { usePeriodWords } from './period-words';

const useStrings = defineStrings('vatFigure', {
  openPay: { sv: 'Moms att betala', en: 'VAT to pay' },
  openBack: { sv: 'Moms att få tillbaka', en: 'VAT to get back' },
  runningPay: { sv: 'Moms att betala, hittills', en: 'VAT to pay, so far' },
  runningBack: { sv: 'Moms att få tillbaka, hittills', en: 'VAT to get back, so far' },
  changedPay: { sv: 'Mer moms att betala', en: 'More VAT to pay' },
  changedBack: { sv: 'Moms att få tillbaka efter rättelse', en: 'VAT to get back after a correction' },
  filedPay: { sv: 'Deklarerad moms', en: 'VAT filed' },
  filedBack: { sv: 'Deklarerad moms att få tillbaka', en: 'VAT filed, to get back' },
  unpaid: { sv: 'Deklarerad. Betala senast {{date}}', en: 'Filed. Pay by {{date}}' },
  changed: { sv: 'Ändrad efter att du deklarerade', en: 'Changed since you filed it' },
});

/** A period's VAT in one figure, for a sign. */
export function VatFigure({ status, unpaid }: { status: VatPeriodStatus; unpaid?: boolean }): ReactElement {
  const t = useStrings();
  const words = usePeriodWords();
  const { state, period, due, boxes, toPay } = status;
  const amount = state === 'changed' ? toPay : boxes['49'] * 100;
  return (
    <>
      <Text variant="strong" tone="muted">
        {t(unpaid ? 'openPay' : `${state}${amount < 0 ? 'Back' : 'Pay'}`)}
      </Text>
      <Amount variant="display" ore={Math.abs(amount)} currency="SEK" whole />
      <Text>
        <Text variant="strong">{words.title(period)}</Text>
        {unpaid && `\n${t('unpaid', { date: words.day(due) })}`}
        {state !== 'filed' && `\n${state === 'changed' ? t('changed') : words.due(due)}`}
      </Text>
    </>
  );
}
