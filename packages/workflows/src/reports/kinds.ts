import type { Scope } from '@bookkeeping/books/books';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import type { Period } from '@bookkeeping/ledger/dates';
import { toDecimal } from '@bookkeeping/ledger/money';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { Report } from '@bookkeeping/ledger/report/report';
import { TITLES } from '@bookkeeping/ledger/report/titles';
import { generalLedger } from '../papers/general-ledger.ts';
import { journal } from '../papers/journal.ts';
import { processingHistory } from '../papers/processing-history.ts';
import { systemDocumentation } from '../papers/system-documentation.ts';
import { ecSalesListOf } from './ec-sales.ts';
import { balanceSheetOf, incomeStatementOf, trialBalanceOf } from './statements.ts';
import { ink2FormOf, neFormOf } from './tax-forms.ts';
import { vatReturnOf } from './vat-return.ts';

export interface BuiltReport {
  readonly report: Report;
  /** Its figures as JSON, under the kind's name and those of its parts. A report without any is its own JSON. */
  readonly figures?: Readonly<Record<string, object>>;
}

export interface ReportKind {
  readonly title: Phrase;
  /** What it answers, in everyday words. */
  readonly about: Phrase;
  readonly group: 'statement' | 'filing' | 'record';
  /** What it is made for: any days within a fiscal year, a whole one, or a filing's own period. */
  readonly span: 'days' | 'year' | 'vatPeriod' | 'ecPeriod';
  /** When only one company form has it. */
  readonly form?: CompanyForm;
  /** Further names under which a part of it is given as JSON. */
  readonly parts?: readonly string[];
  build(scope: Scope, period: Period): Promise<BuiltReport>;
}

function whole(make: (scope: Scope, period: Period) => Promise<Report>): ReportKind['build'] {
  return async (scope, period) => ({ report: await make(scope, period) });
}

const KINDS = {
  income: {
    title: TITLES.income,
    about: { sv: 'Intäkter, kostnader och vinst', en: 'Income, costs and profit' },
    group: 'statement',
    span: 'days',
    async build(scope, period) {
      const { report, lines, result } = await incomeStatementOf(scope, period);
      return { report, figures: { income: { lines, result: toDecimal(result) } } };
    },
  },
  balance: {
    title: TITLES.balance,
    about: { sv: 'Vad företaget äger och är skyldigt', en: 'What the firm owns and owes' },
    group: 'statement',
    span: 'days',
    async build(scope, period) {
      const { report, lines, totalAssets } = await balanceSheetOf(scope, period);
      return { report, figures: { balance: { lines, totalAssets: toDecimal(totalAssets) } } };
    },
  },
  'trial-balance': {
    title: TITLES.trialBalance,
    about: { sv: 'Saldot på varje konto', en: 'The balance of every account' },
    group: 'statement',
    span: 'days',
    async build(scope, period) {
      const { report, closing } = await trialBalanceOf(scope, period);
      const accounts = Object.entries(closing).map(([account, amount]) => [account, toDecimal(amount)]);
      return { report, figures: { 'trial-balance': { accounts: Object.fromEntries(accounts) } } };
    },
  },
  vat: {
    title: TITLES.vat,
    about: { sv: 'Moms att betala eller få tillbaka', en: 'VAT to pay or get back' },
    group: 'filing',
    span: 'vatPeriod',
    async build(scope, period) {
      const { report, boxes } = await vatReturnOf(scope, period);
      return { report, figures: { vat: { boxes } } };
    },
  },
  'ec-sales': {
    title: TITLES.ecSales,
    about: { sv: 'Försäljning till företag i EU', en: 'Sales to businesses in the EU' },
    group: 'filing',
    span: 'ecPeriod',
    async build(scope, period) {
      const { report, buyers } = await ecSalesListOf(scope, period);
      return { report, figures: { 'ec-sales': { buyers } } };
    },
  },
  ne: {
    title: TITLES.ne,
    about: { sv: 'Firmans del av din deklaration', en: "The firm's part of your tax return" },
    group: 'filing',
    span: 'year',
    form: 'sole',
    parts: ['ne-page2'],
    async build(scope, period) {
      const { report, pageOne, pageTwo } = await neFormOf(scope, period);
      return { report, figures: { ne: { fields: pageOne }, 'ne-page2': { fields: pageTwo } } };
    },
  },
  ink2: {
    title: TITLES.ink2,
    about: { sv: 'Bolagets deklaration och skatt', en: "The company's return and tax" },
    group: 'filing',
    span: 'year',
    form: 'ab',
    parts: ['ink2r', 'ink2s'],
    async build(scope, period) {
      const { report, main, ink2r, ink2s, corporateTax } = await ink2FormOf(scope, period);
      const ink2 = { fields: main, corporateTax: toDecimal(corporateTax) };
      return { report, figures: { ink2, ink2r: { fields: ink2r }, ink2s: { fields: ink2s } } };
    },
  },
  journal: {
    title: { sv: 'Grundbok', en: 'Journal' },
    about: { sv: 'Allt i den ordning det bokfördes', en: 'Everything in the order it was booked' },
    group: 'record',
    span: 'days',
    build: whole(journal),
  },
  ledger: {
    title: { sv: 'Huvudbok', en: 'General ledger' },
    about: { sv: 'Allt, konto för konto', en: 'Everything, account by account' },
    group: 'record',
    span: 'days',
    build: whole(generalLedger),
  },
  history: {
    title: { sv: 'Behandlingshistorik', en: 'Processing history' },
    about: { sv: 'Vem som gjorde vad, och när', en: 'Who did what, and when' },
    group: 'record',
    span: 'year',
    build: whole(processingHistory),
  },
  documentation: {
    title: { sv: 'Systemdokumentation', en: 'System documentation' },
    about: { sv: 'Hur bokföringen är ordnad', en: 'How the books are kept' },
    group: 'record',
    span: 'year',
    build: whole(systemDocumentation),
  },
} satisfies Record<string, ReportKind>;

export type ReportName = keyof typeof KINDS;

/** Every report, for the screens, the command line and the year's archive alike. */
export const REPORT_KINDS: Readonly<Record<ReportName, ReportKind>> = KINDS;

export const REPORT_NAMES = Object.keys(KINDS) as ReportName[];

export function reportsFor(form: CompanyForm): ReportName[] {
  return REPORT_NAMES.filter((name) => (REPORT_KINDS[name].form ?? form) === form);
}
