import type { AccountingMethod, Company, CompanyForm, VatPeriodLength } from '@bookkeeping/ledger/company';
import type { IsoDate } from '@bookkeeping/ledger/dates';
import { formatIdentityNumber, parseIdentityNumber } from '@bookkeeping/ledger/identity';

const OPTIONAL = ['contact', 'business', 'street', 'postalCode', 'town', 'phone', 'email'] as const;
type Optional = (typeof OPTIONAL)[number];

export interface CompanyValues extends Record<Optional, string> {
  name: string;
  orgNumber: string;
  vatRegistered: boolean;
  /** Each one turns the registration over. */
  vatChanges: { from: IsoDate }[];
  vatPeriod: VatPeriodLength;
  method: AccountingMethod;
}

export function registeredAfter(changes: number, atFirst: boolean): boolean {
  return changes % 2 === 0 ? atFirst : !atFirst;
}

export function toValues(company: Company): CompanyValues {
  const { name, orgNumber, vatRegistered, vatChanges = [], vatPeriod, method } = company;
  return {
    ...(Object.fromEntries(OPTIONAL.map((field) => [field, company[field] ?? ''])) as Record<Optional, string>),
    name,
    orgNumber: orgNumber ? formatIdentityNumber(orgNumber) : '',
    vatRegistered,
    vatChanges: vatChanges.map(({ from }) => ({ from })),
    vatPeriod,
    method,
  };
}

function fromValues(values: CompanyValues, form: CompanyForm): Partial<Company> {
  const { vatRegistered, vatPeriod, method } = values;
  const vatChanges = values.vatChanges.map(({ from }, index) => ({
    from,
    registered: registeredAfter(index + 1, vatRegistered),
  }));
  return {
    ...Object.fromEntries(OPTIONAL.map((field) => [field, values[field].trim() || undefined])),
    postalCode: values.postalCode.replace(/\s/g, '') || undefined,
    name: values.name.trim(),
    orgNumber: parseIdentityNumber(values.orgNumber, form),
    vatRegistered,
    vatChanges: vatChanges.length > 0 ? vatChanges : undefined,
    vatPeriod,
    method,
  };
}

/** Only what the user changed, so that an edit that arrived from another device meanwhile is kept. */
export function editedFields(values: CompanyValues, opened: Company): Partial<Company> {
  const before = new Map(Object.entries(fromValues(toValues(opened), opened.form)));
  const fields = Object.entries(fromValues(values, opened.form));
  return Object.fromEntries(
    fields.filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(before.get(field))),
  );
}
