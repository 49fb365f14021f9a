import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import type { Language } from '@bookkeeping/ledger/phrase';
import { VAT_LAYOUT } from '@bookkeeping/ledger/report/vat-layout';
import { INK2R_INCOME, INK2R_SECTIONS } from '@bookkeeping/ledger/tax/ink2-fields';
import { NE_ASSETS, NE_BENEFITS, NE_COSTS, NE_DEBTS, NE_EQUITY, NE_INCOME } from '@bookkeeping/ledger/tax/ne-fields';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import type { Option } from '../../ui/choice';

export function vatBoxOptions(language: Language): Option<VatBox>[] {
  return VAT_LAYOUT.flatMap(({ heading, boxes }) =>
    boxes.map(([value, sv, en]) => ({
      value,
      label: `${value} ${{ sv, en }[language]}`,
      description: heading[language],
    })),
  );
}

export function neOptions(account: number): Option<string>[] {
  const fields = isBalanceAccount(account) ? [...NE_ASSETS, NE_EQUITY, ...NE_DEBTS] : [...NE_INCOME, ...NE_COSTS];
  return fields
    .filter((field) => field !== NE_BENEFITS)
    .map(({ name, label }) => ({ value: name, label: `${name} ${label}` }));
}

export function ink2Options(account: number): Option<number>[] {
  const fields = isBalanceAccount(account)
    ? INK2R_SECTIONS.slice(0, 2).flatMap(([, section]) => section)
    : INK2R_INCOME;
  return fields.map(({ name, code, label }) => ({
    value: code,
    label: `${name} ${label}`,
    description: `SRU ${code}`,
  }));
}
