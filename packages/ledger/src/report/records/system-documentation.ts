import type { Account } from '../../chart/account.ts';
import { type Company, isVatRegistered } from '../../company.ts';
import type { Period } from '../../dates.ts';
import { keepUntil } from '../../fiscal-year.ts';
import { ASSETS, equityAndLiabilities } from '../balance-layout.ts';
import { INCOME_LAYOUT, YEAR_RESULT } from '../income-layout.ts';
import type { Report, ReportSection } from '../report.ts';
import { isResultTransfer } from '../result.ts';
import { lineFinder } from '../statement.ts';
import { archivingNotice } from './archiving.ts';
import { COLUMNS, FACT_COLUMNS, factLines } from './columns.ts';
import { ARCHIVE_PLAN, AUTOMATIC_RULES, CHART_INTRO, NUMBERING, OVERVIEW, PRINTING } from './system-texts.ts';

export interface SeriesFacts {
  readonly name: string;
  readonly code: string;
  readonly count: number;
  readonly highest: number;
}

export interface SystemFacts {
  readonly company: Company;
  readonly year: Period;
  readonly series: readonly SeriesFacts[];
  readonly accounts: readonly Account[];
}

const FORMS = { sole: { sv: 'Enskild firma', en: 'Sole trader' }, ab: { sv: 'Aktiebolag', en: 'Limited company' } };
const METHODS = {
  cash: { sv: 'Kontantmetoden', en: 'Cash method' },
  invoice: { sv: 'Faktureringsmetoden', en: 'Invoice method' },
};
const VAT_PERIODS = {
  month: { sv: 'Redovisas varje månad', en: 'Filed monthly' },
  quarter: { sv: 'Redovisas varje kvartal', en: 'Filed quarterly' },
  year: { sv: 'Redovisas en gång om året', en: 'Filed yearly' },
};
const NOT_REGISTERED = { sv: 'Inte momsregistrerad', en: 'Not registered for VAT' };

function companySection({ company, year }: SystemFacts): ReportSection {
  const vat = isVatRegistered(company, year.end) ? VAT_PERIODS[company.vatPeriod] : NOT_REGISTERED;
  return {
    heading: { sv: 'Företaget', en: 'The company' },
    lines: factLines([
      [{ sv: 'Företagsform', en: 'Company form' }, FORMS[company.form]],
      [{ sv: 'Bokföringsmetod', en: 'Accounting method' }, METHODS[company.method]],
      [{ sv: 'Moms', en: 'VAT' }, vat],
      [{ sv: 'Bokföringen förs av', en: 'The books are kept by' }, company.contact || undefined],
    ]),
  };
}

function seriesSection({ series }: SystemFacts): ReportSection {
  return {
    heading: { sv: 'Verifikationsserier', en: 'Series of verifications' },
    paragraphs: [NUMBERING],
    columns: [
      { heading: { sv: 'Serie', en: 'Series' }, kind: 'code' },
      { heading: { sv: 'Seriekod', en: 'Series code' }, kind: 'code' },
      { heading: { sv: 'Nummer', en: 'Numbers' }, kind: 'code' },
      { heading: { sv: 'Kontroll', en: 'Check' }, kind: 'text' },
    ],
    lines: series.map(({ name, code, count, highest }) => {
      const missing = highest - count;
      const check =
        missing > 0
          ? { sv: `${missing} nummer saknas på den här enheten`, en: `${missing} missing on this device` }
          : { sv: 'Obruten', en: 'Unbroken' };
      return { cells: [name, code, `1–${highest}`, check] };
    }),
  };
}

function formFields(account: Account, { form }: Company): string {
  const fields =
    form === 'sole' ? [account.neField, account.neFieldIfDebit] : [account.ink2Code, account.ink2CodeIfDebit];
  return fields.filter(Boolean).join('/');
}

function chartSection({ company, accounts }: SystemFacts): ReportSection {
  const groups = [...INCOME_LAYOUT, ...ASSETS, ...equityAndLiabilities(company.form)];
  const lineOf = lineFinder(groups.flatMap(({ lines }) => lines));
  return {
    heading: { sv: 'Kontoplan och samlingsplan', en: 'Chart of accounts, and how it is summed' },
    paragraphs: [CHART_INTRO],
    columns: [
      COLUMNS.account,
      COLUMNS.name,
      { heading: { sv: 'Rad i resultat- eller balansräkningen', en: 'Line in the statements' }, kind: 'text' },
      { heading: { sv: 'Momsruta', en: 'VAT box' }, kind: 'code' },
      { heading: company.form === 'sole' ? 'NE' : 'INK2R', kind: 'code' },
    ],
    lines: accounts.map((account) => ({
      cells: [
        String(account.number),
        account.name,
        isResultTransfer(account.number) ? YEAR_RESULT : (lineOf(account.number)?.label ?? null),
        account.vatBox ?? null,
        formFields(account, company),
      ],
    })),
  };
}

/** Systemdokumentation (BFL 5:11). */
export function systemDocumentationReport(facts: SystemFacts): Report {
  return {
    title: { sv: 'Systemdokumentation', en: 'System documentation' },
    period: facts.year,
    columns: FACT_COLUMNS,
    sections: [
      companySection(facts),
      { heading: { sv: 'Så hänger delarna ihop', en: 'How the parts connect' }, paragraphs: OVERVIEW, lines: [] },
      seriesSection(facts),
      { heading: { sv: 'Automatisk kontering', en: 'Automatic posting' }, lines: factLines(AUTOMATIC_RULES) },
      { heading: { sv: 'Utskrift', en: 'Printing' }, paragraphs: [PRINTING], lines: [] },
      {
        heading: { sv: 'Arkivplan', en: 'Archive plan' },
        paragraphs: [ARCHIVE_PLAN, archivingNotice(keepUntil(facts.year))],
        lines: [],
      },
      chartSection(facts),
    ],
    notes: [],
  };
}
