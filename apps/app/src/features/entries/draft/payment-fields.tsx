import { isSameParty, type OpenInvoice } from '@bookkeeping/ledger/invoice/invoice';
import { formatMoney, type Ore } from '@bookkeeping/ledger/money';
import type { PaymentForm } from '@bookkeeping/ledger/proposal/form';
import { PAYER_OPTIONS } from '@bookkeeping/ledger/proposal/payer';
import type { Proposal } from '@bookkeeping/ledger/proposal/proposal';
import type { ReactElement } from 'react';
import { usePhrase } from '../../../language/language';
import { AmountField } from '../../../ui/amount-field';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { Toggle } from '../../../ui/toggle';
import { useInvoiceWords } from '../invoices/words';
import { useStrings } from '../strings';

interface PaymentFieldsProps {
  readonly form: PaymentForm;
  readonly proposal: Proposal;
  readonly invoices: readonly OpenInvoice[];
  readonly onChange: (form: PaymentForm) => void;
}

const MOST_OFFERED = 20;

export function PaymentFields({ form, proposal, invoices, onChange }: PaymentFieldsProps): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const words = useInvoiceWords();
  const lineOf = (invoice: OpenInvoice): PaymentForm['invoices'][number] | undefined =>
    form.invoices.find(({ id }) => id === invoice.id);
  const paying = invoices.filter(lineOf);
  const [first] = paying;
  const related = invoices
    .filter(
      (one) => lineOf(one) || (one.direction === first?.direction && isSameParty(one.counterparty, first.counterparty)),
    )
    .filter((one, index) => lineOf(one) || index < MOST_OFFERED);
  const direction = first?.direction ?? 'purchase';
  const payers = PAYER_OPTIONS[direction].filter(({ payer }) => payer !== 'unpaid');
  const setAmount = ({ id }: OpenInvoice, amount: Ore = 0): void =>
    onChange({ ...form, invoices: form.invoices.map((line) => (line.id === id ? { id, amount } : line)) });
  const include = ({ id }: OpenInvoice, included: boolean): void =>
    onChange({
      ...form,
      invoices: included ? [...form.invoices, { id }] : form.invoices.filter((line) => line.id !== id),
    });

  return (
    <>
      {related.length > 1 && (
        <Section title={t('inPayment')}>
          {related.map((invoice) => (
            <Toggle
              key={invoice.id}
              label={words.name(invoice)}
              help={formatMoney(invoice.remaining, invoice.currency)}
              value={lineOf(invoice) !== undefined}
              disabled={paying.length === 1 && invoice === first}
              onChange={(included) => include(invoice, included)}
            />
          ))}
        </Section>
      )}
      {paying
        .filter((invoice) => invoice.remaining > 0 || paying.length === 1)
        .map((invoice) => (
          <AmountField
            key={invoice.id}
            label={
              paying.length > 1
                ? t('paidOf', { invoice: words.name(invoice).toLowerCase() })
                : t(form.lost ? 'lostNow' : 'paidNow')
            }
            help={paying.length > 1 || form.lost ? undefined : t('partHint')}
            currency={invoice.currency}
            value={Math.abs(lineOf(invoice)?.amount ?? invoice.remaining) || undefined}
            onChange={(amount) => setAmount(invoice, amount)}
          />
        ))}
      {proposal.asks?.includes('paidSek') && (
        <AmountField
          label={t('paidSek')}
          help={t('paidSekHint')}
          currency="SEK"
          value={form.paidSek}
          onChange={(paidSek) => onChange({ ...form, paidSek })}
        />
      )}
      {!form.lost && (
        <Select
          label={t(direction === 'purchase' ? 'whoPaid' : 'paidTo')}
          options={payers.map(({ payer, name }) => ({ value: payer, label: say(name) }))}
          value={proposal.payer}
          onChange={(payer) => onChange({ ...form, payer })}
        />
      )}
    </>
  );
}
