import type { TemplateForm } from '@bookkeeping/ledger/proposal/form';
import { findTemplate } from '@bookkeeping/ledger/template/templates';
import type { ReactElement } from 'react';
import { usePhrase } from '../../../language/language';
import { AmountField } from '../../../ui/amount-field';
import { Choice } from '../../../ui/choice';
import { Text } from '../../../ui/text';
import { useStrings } from '../strings';

interface TemplateFieldsProps {
  readonly form: TemplateForm;
  readonly onChange: (form: TemplateForm) => void;
}

export function TemplateFields({ form, onChange }: TemplateFieldsProps): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const inputs = findTemplate(form.template)?.inputs ?? [];
  return (
    <>
      {inputs[0]?.optional && <Text tone="muted">{t('optional')}</Text>}
      {inputs.map(({ id, type, label, hint, options, signed }) => {
        const value = form.values[id];
        const frame = { label: say(label), help: hint && say(hint) };
        const set = (next?: number | string): void => onChange({ ...form, values: { ...form.values, [id]: next } });
        if (options) {
          const named = options.map((option) => ({ value: option.value, label: say(option.name) }));
          const kind = named.some((option) => option.label.length > 12) ? 'radio' : 'segmented';
          return (
            <Choice key={id} {...frame} kind={kind} options={named} value={value ?? named[0]?.value} onChange={set} />
          );
        }
        const amount = typeof value === 'number' ? value : undefined;
        const currency = type === 'amount' ? 'SEK' : undefined;
        return <AmountField key={id} {...frame} currency={currency} signed={signed} value={amount} onChange={set} />;
      })}
    </>
  );
}
