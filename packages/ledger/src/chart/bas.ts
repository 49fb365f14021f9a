import type { CompanyForm } from '../company.ts';
import type { VatBox } from '../vat/boxes.ts';
import type { Account, AccountType } from './account.ts';
// Numbers and names are BAS 2026, by BAS-intressenternas Förening. The other columns are ours.
import table from './bas-2026.json' with { type: 'json' };

type Forms = CompanyForm | 'both' | 'other' | '';

/** An empty cell is "" or 0. */
type BasRow = [
  number: number,
  name: string,
  type: AccountType,
  vatBox: VatBox | '',
  vatRate: number,
  neField: string,
  neFieldIfDebit: string,
  ink2Code: number,
  ink2CodeIfDebit: number,
  forms: Forms,
  starter: Forms,
  flags: string,
];

const FORMS: Record<Forms, readonly CompanyForm[]> = {
  both: ['sole', 'ab'],
  sole: ['sole'],
  ab: ['ab'],
  other: [],
  '': [],
};

function toAccount(row: BasRow): Account {
  const [number, name, type, vatBox, vatRate, neField, neIfDebit, ink2Code, ink2IfDebit, forms, starter, flags] = row;
  return {
    number,
    name,
    type,
    vatBox: vatBox || undefined,
    vatRate: vatRate || undefined,
    neField: neField || undefined,
    neFieldIfDebit: neIfDebit || undefined,
    ink2Code: ink2Code || undefined,
    ink2CodeIfDebit: ink2IfDebit || undefined,
    forms: FORMS[forms],
    starter: FORMS[starter],
    outsideK2: flags.includes('outsideK2'),
    groupOnly: flags.includes('groupOnly'),
    hidden: false,
    custom: false,
  };
}

/** In order of number. */
export const BAS_ACCOUNTS: readonly Account[] = (table as BasRow[]).map(toAccount);

const byNumber = new Map(BAS_ACCOUNTS.map((account) => [account.number, account]));

export function basAccount(number: number): Account | undefined {
  return byNumber.get(number);
}
