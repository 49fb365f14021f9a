import type { IsoDate } from './dates.ts';
import type { IdentityNumber } from './identity.ts';

export type CompanyForm = 'sole' | 'ab';
export type VatPeriodLength = 'month' | 'quarter' | 'year';

/** Kontantmetoden books an invoice when it is paid, faktureringsmetoden when it is issued. */
export type AccountingMethod = 'cash' | 'invoice';

export interface VatRegistration {
  readonly from: IsoDate;
  readonly registered: boolean;
}

export interface Company {
  readonly name: string;
  /** Absent only in books that came from a file without one. */
  readonly orgNumber?: IdentityNumber;
  readonly form: CompanyForm;
  readonly vatPeriod: VatPeriodLength;
  readonly method: AccountingMethod;
  /** Whether the firm is registered for VAT, until the first change. */
  readonly vatRegistered: boolean;
  /** Later changes of registration, oldest first. */
  readonly vatChanges?: readonly VatRegistration[];
  /** Who keeps the books. Each entry names them (BFL 5:5), and so do filings. */
  readonly contact?: string;
  readonly street?: string;
  readonly postalCode?: string;
  readonly town?: string;
  readonly phone?: string;
  readonly email?: string;
  /** The kind of business, for the NE form. */
  readonly business?: string;
}

export function isVatRegistered(company: Company, date: IsoDate): boolean {
  const changes = (company.vatChanges ?? []).filter((change) => change.from <= date);
  return changes[changes.length - 1]?.registered ?? company.vatRegistered;
}
