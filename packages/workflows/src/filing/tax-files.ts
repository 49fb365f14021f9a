import type { Scope } from '@bookkeeping/books/books';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { writeEcSales } from '@bookkeeping/formats/tax/ec-sales';
import { writeEskd } from '@bookkeeping/formats/tax/eskd';
import { SRU_NAMES, writeSru } from '@bookkeeping/formats/tax/sru';
import type { Company } from '@bookkeeping/ledger/company';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { defineRefusals, Refusal } from '@bookkeeping/ledger/refusal';
import { swedishTime } from '@bookkeeping/ledger/report/records/time';
import type { Report } from '@bookkeeping/ledger/report/report';
import type { TaxForm } from '@bookkeeping/ledger/tax/form';
import { monthOf, quarterOf } from '@bookkeeping/ledger/vat/periods';
import { ecSalesListOf } from '../reports/ec-sales.ts';
import { ink2FormOf, neFormOf } from '../reports/tax-forms.ts';
import { vatReturnOf } from '../reports/vat-return.ts';
import { yearFor } from '../reports/years.ts';
import { DETAILS, type Detail, type FilingKind, missingDetails } from './filings.ts';
import { listVatPeriods } from './vat-periods.ts';

export interface TaxFile {
  readonly name: string;
  readonly bytes: Uint8Array;
  readonly mime: string;
}

type Sender = Company & Required<Pick<Company, Detail>>;

const refuse = defineRefusals({
  detailsMissing: (details: readonly Detail[]) => ({
    sv: `Filen behöver ${details.map((detail) => DETAILS[detail].sv.toLowerCase()).join(' och ')}, som saknas i företagets uppgifter.`,
    en: `The file needs the ${details.map((detail) => DETAILS[detail].en.toLowerCase()).join(' and ')}, which the company's details lack.`,
  }),
  notFilingPeriod: ({ start, end }: Period) => ({
    sv: `Skatteverket tar inte emot en fil för ${start} – ${end}. Välj en hel redovisningsperiod.`,
    en: `Skatteverket takes no file for ${start} to ${end}. Choose one whole reporting period.`,
  }),
});

function refuseFaults({ notes }: Report): void {
  const fault = notes.find(({ level }) => level === 'fault');
  if (fault) throw new Refusal('formFaulty', fault.text);
}

function isAmong(period: Period, allowed: readonly Period[]): boolean {
  return allowed.some((other) => periodKey(other) === periodKey(period));
}

/** The file names only a period's last month, so any other span would be filed as something that it is not. */
async function vatFile(scope: Scope, period: Period, { orgNumber }: Sender): Promise<TaxFile[]> {
  const own = (await listVatPeriods(scope)).map((status) => status.period);
  const usual = [monthOf(period.end), quarterOf(period.end), await yearFor(scope, period)];
  if (!isAmong(period, [...own, ...usual])) throw refuse.notFilingPeriod(period);
  const bytes = writeEskd(orgNumber, period, (await vatReturnOf(scope, period)).boxes);
  return [{ name: `moms-${period.end.slice(0, 7)}.xml`, bytes, mime: 'application/xml' }];
}

async function ecSalesFile(scope: Scope, period: Period, sender: Sender): Promise<TaxFile[]> {
  if (!isAmong(period, [monthOf(period.end), quarterOf(period.end)])) throw refuse.notFilingPeriod(period);
  const { report, buyers } = await ecSalesListOf(scope, period);
  refuseFaults(report);
  const name = `periodisk-sammanstallning-${period.end.slice(0, 7)}.txt`;
  return [{ name, bytes: writeEcSales(sender, period, buyers), mime: 'text/plain' }];
}

function sruFiles(scope: Scope, form: TaxForm, sender: Sender): TaxFile[] {
  refuseFaults(form.report);
  const name = sender.form === 'sole' ? sender.contact : sender.name;
  const { info, forms } = writeSru({ ...sender, name }, form.sru, swedishTime(scope.host.now()));
  // Under a type that has an ending of its own, browsers would add it to the name.
  const mime = 'application/octet-stream';
  return [
    { name: SRU_NAMES.info, bytes: info, mime },
    { name: SRU_NAMES.forms, bytes: forms, mime },
  ];
}

const WRITERS: Record<FilingKind, typeof vatFile> = {
  vat: vatFile,
  'ec-sales': ecSalesFile,
  ne: async (scope, year, sender) => sruFiles(scope, await neFormOf(scope, year), sender),
  ink2: async (scope, year, sender) => sruFiles(scope, await ink2FormOf(scope, year), sender),
};

/** The files that Skatteverket takes. `given` are details for this filing only, beside the stored ones. */
export async function taxFiles(
  scope: Scope,
  kind: FilingKind,
  period: Period,
  given: Partial<Pick<Company, Detail>> = {},
): Promise<TaxFile[]> {
  const company = { ...(await companyOf(scope)), ...given };
  const missing = missingDetails(kind, company);
  if (missing.length > 0) throw refuse.detailsMissing(missing);
  return WRITERS[kind](scope, period, company as Sender);
}
