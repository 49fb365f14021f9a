import type { Period } from '../dates.ts';
import type { Decimal } from '../money.ts';
import type { ReportNote } from '../report/report.ts';

/** What the self-employed pay on their surplus, and the standard deduction for it, both in percent. */
export interface OwnerCharges {
  readonly charge: Decimal;
  readonly standardDeduction: Decimal;
}

export interface TaxYear {
  /** Bolagsskatt, in percent. */
  readonly corporateTax: Decimal;
  /** The standard income on an AB's periodiseringsfonder, in percent (IL 30:6 a). */
  readonly fundInterest: Decimal;
  /** Särskild löneskatt on pension costs, in percent. */
  readonly pensionTax: Decimal;
  /** By the owner's year of birth: the first line whose year has been reached. */
  readonly activeOwner: readonly (OwnerCharges & { readonly bornFrom: number })[];
  readonly passiveOwner: OwnerCharges;
  /** Kronor of taxable income above which state income tax is paid (IL 65:5). */
  readonly stateTaxFrom: number;
}

const YEAR_2025: TaxYear = {
  corporateTax: '20.6',
  fundInterest: '1.96',
  pensionTax: '24.26',
  activeOwner: [
    { bornFrom: 1959, charge: '28.97', standardDeduction: '25' },
    { bornFrom: 1938, charge: '10.21', standardDeduction: '10' },
    { bornFrom: 0, charge: '0', standardDeduction: '0' },
  ],
  passiveOwner: { charge: '24.26', standardDeduction: '20' },
  stateTaxFrom: 625_800,
};

const YEAR_2026: TaxYear = { ...YEAR_2025, fundInterest: '2.55', stateTaxFrom: 643_000 };

/** By the calendar year in which the fiscal year ends. The forms' codes are checked for these years only. */
const CHECKED_YEARS: Readonly<Record<number, TaxYear>> = { 2025: YEAR_2025, 2026: YEAR_2026 };

export function taxYearOf(year: Period): number {
  return Number(year.end.slice(0, 4));
}

/** A year that is not checked borrows the nearest one's figures, and its forms say so. */
export function taxRules(year: Period): TaxYear {
  return CHECKED_YEARS[taxYearOf(year)] ?? (taxYearOf(year) < 2025 ? YEAR_2025 : YEAR_2026);
}

export function uncheckedYearNotes(year: Period): ReportNote[] {
  const taxYear = taxYearOf(year);
  if (taxYear in CHECKED_YEARS) return [];
  const text = {
    sv: `Fältkoder och skattesatser för inkomståret ${taxYear} är inte kontrollerade. Jämför med Skatteverkets blankett innan du skriver under.`,
    en: `Field codes and tax rates for the income year ${taxYear} have not been checked. Compare with Skatteverket's form before you sign.`,
  };
  return [{ level: 'doubt', text }];
}

export function ownerCharges(year: Period, birthYear: number, passive: boolean): OwnerCharges {
  const rules = taxRules(year);
  return (passive ? undefined : rules.activeOwner.find(({ bornFrom }) => birthYear >= bornFrom)) ?? rules.passiveOwner;
}
