import type { Period } from '@bookkeeping/ledger/dates';
import { nameOf } from '@bookkeeping/ledger/imported/verification';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';
import type { ImportPlan } from '@bookkeeping/workflows/sie/plan';
import { type ReactElement, type ReactNode, useState } from 'react';
import { AccountPicker } from '../../../ui/account-picker';
import { Button } from '../../../ui/button';
import { Choice } from '../../../ui/choice';
import { DateField } from '../../../ui/date-field';
import { Fill, Inline } from '../../../ui/layout';
import { Toggle } from '../../../ui/toggle';
import { useStrings } from './strings';

export interface Answering {
  readonly plan: ImportPlan;
  readonly choices: ImportChoices;
  readonly choose: (change: ImportChoices) => void;
}

const MOST_TOGGLES = 24;

/** It stays when its finding is gone, so that the answer can be changed. */
export function AccountMapping({ plan, choices: { accountMap = {} }, choose }: Answering): ReactNode {
  const t = useStrings();
  const mapped = new Map(Object.entries(accountMap));
  return plan.oddAccounts.map((name) => (
    <AccountPicker
      key={name}
      label={t('mapAccount', { name })}
      chart={plan.accounts.chart}
      form={plan.company.form}
      value={mapped.get(name)}
      onChange={(account) => choose({ accountMap: { ...accountMap, [name]: account } })}
    />
  ));
}

export function YearFields({ plan, choose }: Answering): ReactElement {
  const t = useStrings();
  const [year, setYear] = useState<Partial<Period>>(plan.years.own ?? {});
  function change(part: Partial<Period>): void {
    const { start, end } = { ...year, ...part };
    setYear({ start, end });
    choose({ year: start && end && start <= end ? { start, end } : undefined });
  }
  return (
    <Inline wrap gap="m" align="flex-start">
      <Fill min={156}>
        <DateField label={t('firstDay')} value={year.start} onChange={(start) => change({ start })} />
      </Fill>
      <Fill min={156}>
        <DateField label={t('lastDay')} value={year.end} onChange={(end) => change({ end })} />
      </Fill>
    </Inline>
  );
}

function Settlements({ plan, choices: { settlements = [] }, choose }: Answering): ReactNode {
  const t = useStrings();
  return plan.vatAdjustments
    .slice(0, MOST_TOGGLES)
    .map(({ line, origin, date, text }) => (
      <Toggle
        key={line}
        label={t('isSettlement', { name: nameOf({ ...origin, date }) })}
        help={`${date} ${text}`}
        value={settlements.includes(line)}
        onChange={(on) =>
          choose({ settlements: on ? [...settlements, line] : settlements.filter((other) => other !== line) })
        }
      />
    ));
}

interface WayOnProps extends Answering {
  readonly code: string;
  readonly onNewCompany: () => void;
}

/** The controls that answer a finding, if it asks for anything. */
export function WayOn({ code, onNewCompany, ...answering }: WayOnProps): ReactNode {
  const t = useStrings();
  const { plan, choices, choose } = answering;
  const toggle = (name: 'startAfter' | 'correctChanged'): ReactElement => (
    <Toggle label={t(name)} value={choices[name] === true} onChange={(on) => choose({ [name]: on })} />
  );
  switch (code) {
    case 'otherCompany':
    case 'otherName':
      return (
        <>
          {code === 'otherName' && <Button label={t('sameCompany')} onPress={() => choose({ sameCompany: true })} />}
          <Button label={t('asNewCompany')} onPress={onNewCompany} />
        </>
      );
    case 'openingConflict':
      return (
        <Choice<'file' | 'books'>
          label={t('whoseOpening')}
          options={(['file', 'books'] as const).map((value) => ({ value, label: t(value) }))}
          value={plan.imports.some(({ opening }) => opening) ? 'file' : 'books'}
          onChange={(opening) => choose({ opening })}
        />
      );
    case 'balancesOnly':
      return toggle('startAfter');
    case 'changed':
      return toggle('correctChanged');
    case 'vatAdjustments':
      return <Settlements {...answering} />;
    default:
      return null;
  }
}
