import type { Scope } from '@bookkeeping/books/books';
import { ACCOUNTS } from '@bookkeeping/books/collections';
import { listItems } from '@bookkeeping/books/items';
import { listSeries } from '@bookkeeping/books/queries/series';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import { statesClosing } from '@bookkeeping/formats/sie/figures';
import type { SieFile } from '@bookkeeping/formats/sie/file';
import type { Company } from '@bookkeeping/ledger/company';
import { contains, type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { StatedOpening } from '@bookkeeping/ledger/entry/entry';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { yearAfter } from '@bookkeeping/ledger/fiscal-year';
import { type Matches, matchVerifications, type Pair } from '@bookkeeping/ledger/imported/match';
import { readVatSettlements, type VatReading } from '@bookkeeping/ledger/imported/vat-settlements';
import type { Incoming } from '@bookkeeping/ledger/imported/verification';
import { sum } from '@bookkeeping/ledger/money';
import type { Finding, Severity } from '../finding.ts';
import { type AccountNumbers, type AccountPlan, numberAccounts, planAccounts } from './accounts.ts';
import type { ImportChoices, Pause } from './choices.ts';
import { checkSameCompany, newCompanyFindings, proposeCompany } from './company.ts';
import { fileFindings } from './file-findings.ts';
import { openingInFile, planOpening } from './opening.ts';
import { note, stop, warning } from './plan-findings.ts';
import type { SieSource } from './source.ts';
import { planYears, type YearsPlan } from './years.ts';

/** What one fiscal year gets. */
export interface YearImport {
  readonly year: Period;
  readonly fresh: readonly Incoming[];
  /** Changed verifications that are to be corrected. */
  readonly corrections: readonly Pair[];
  readonly opening?: StatedOpening;
  /** How many verifications the year has before the import. */
  readonly held: number;
}

/** All that an import would do, with every finding. Nothing is stored yet. */
export interface ImportPlan {
  readonly company: Company;
  readonly isNewCompany: boolean;
  /** The gravest first. */
  readonly findings: readonly Finding[];
  readonly years: YearsPlan;
  readonly accounts: AccountPlan;
  /** The file's accounts that are not four digits, mapped or not. */
  readonly oddAccounts: readonly string[];
  readonly imports: readonly YearImport[];
  readonly newVerifications: number;
  /** By line. */
  readonly vatReadings: ReadonlyMap<number, VatReading>;
  /** Those that only move VAT, which the user may call settlements. */
  readonly vatAdjustments: readonly Incoming[];
}

const SEVERITIES: readonly Severity[] = ['stop', 'warning', 'note'];

function incomingOf(file: SieFile, numbers: AccountNumbers): Incoming[] {
  return file.verifications.map(({ line, series, number, registeredOn, date, text, rows }) => ({
    line,
    origin: { series, number, registeredOn },
    date,
    text,
    rows: rows.map(({ account: name, amount, text }) => {
      // An unmapped account stops the import, so the zero is never stored.
      const account = numbers.get(name) ?? 0;
      return text ? { account, amount, text } : { account, amount };
    }),
  }));
}

function matchFindings(matched: readonly Matches[], corrected: boolean): Finding[] {
  const changed = matched.flatMap((matches) => matches.changed);
  const renumbered = matched.flatMap((matches) => matches.renumbered);
  const known = sum(matched.map((matches) => matches.known));
  return [
    changed.length > 0 && warning.changed(changed, corrected),
    known > 0 && note.alreadyImported(known),
    renumbered.length > 0 && note.renumbered(renumbered),
  ].filter((finding) => finding !== false);
}

/** Without a scope, the plan is for new books. */
export async function planImport(
  scope: Scope | undefined,
  source: SieSource,
  choices: ImportChoices = {},
  pause?: Pause,
): Promise<ImportPlan> {
  const { file } = source;
  const company = scope ? await companyOf(scope) : proposeCompany(source, choices.company);
  const existing = scope ? await listYears(scope) : [];
  const { numbers, odd, findings } = numberAccounts(source, choices);
  findings.push(...fileFindings(source));
  const stranger = scope && checkSameCompany(file, company, choices.sameCompany);
  findings.push(...(stranger ? [stranger] : scope ? [] : newCompanyFindings(file, company)));

  const balancesOnly = file.verifications.length === 0;
  const startAfter = balancesOnly && choices.startAfter === true;
  if (balancesOnly) findings.push(warning.balancesOnly(startAfter));
  const inFile = openingInFile(file, numbers, company.form, startAfter);
  const named = file.years.find(({ index }) => index === 0) ?? choices.year;
  const years = planYears({
    form: company.form,
    existing,
    inUse: new Set((scope ? await listSeries(scope) : []).map(({ year }) => year)),
    own: named && (startAfter ? yearAfter(named) : { start: named.start, end: named.end }),
    earlier: file.years.map(({ start, end }) => ({ start, end })),
    dates: new Set(file.verifications.map(({ date }) => date)),
    hasBalances: inFile.balances !== undefined,
  });
  findings.push(...years.findings, ...inFile.findings);

  await pause?.('checking', 0.1);
  const incoming = incomingOf(file, numbers);
  await pause?.('checking', 0.4);
  const imports: YearImport[] = [];
  const matched: Matches[] = [];
  const vatReadings = new Map<number, VatReading>();
  for (const year of [...years.all].sort((one, other) => one.start.localeCompare(other.start))) {
    const own = incoming.filter(({ date }) => contains(year, date));
    const isOwn = years.own !== undefined && periodKey(years.own) === periodKey(year);
    if (stranger || (own.length === 0 && !isOwn)) continue;
    const booked: Verification[] = scope ? await listVerifications(scope, { year }, { order: 'posted' }) : [];
    const wholeYear = isOwn && statesClosing(file);
    const matches = matchVerifications(own, booked, wholeYear);
    const facts = { year, form: company.form, hasVerifications: booked.length > 0 };
    const opening =
      isOwn && inFile.balances
        ? await planOpening(scope, { ...facts, inFile: inFile.balances }, choices.opening)
        : undefined;
    const corrections = choices.correctChanged ? matches.changed : [];
    const posted = [...matches.fresh, ...corrections.map((pair) => pair.incoming)];
    for (const reading of readVatSettlements(posted, booked, opening?.balances ?? {})) vatReadings.set(...reading);
    matched.push(matches);
    findings.push(...(opening?.findings ?? []));
    if (posted.length === 0 && !opening?.stated) continue;
    imports.push({ year, fresh: matches.fresh, corrections, opening: opening?.stated, held: booked.length });
    if (existing.some((other) => other.closed && periodKey(other) === periodKey(year)))
      findings.push(stop.yearClosed(year));
    const others =
      booked.filter(({ reverses, reversedBy }) => !reverses && !reversedBy).length -
      (own.length - matches.fresh.length);
    if (wholeYear && posted.length > 0 && others > 0) findings.push(warning.ownVerifications(year, others));
  }
  await pause?.('checking', 0.7);

  const readAs = (reading: VatReading): Incoming[] => incoming.filter(({ line }) => vatReadings.get(line) === reading);
  const [vatAdjustments, mixed] = [readAs('adjustment'), readAs('mixed')];
  if (vatAdjustments.length > 0) findings.push(warning.vatAdjustments(vatAdjustments));
  if (mixed.length > 0) findings.push(warning.vatMixed(mixed));
  for (const line of choices.settlements ?? []) if (vatReadings.has(line)) vatReadings.set(line, 'settlement');

  const stored = scope ? await listItems(scope, ACCOUNTS) : [];
  const settings = new Map(stored.map(({ key, value }) => [Number(key), value]));
  const fresh = existing.every((year) => year.verifications === 0);
  const accounts = planAccounts(source, incoming, numbers, { settings, fresh }, choices);
  findings.push(...accounts.findings, ...matchFindings(matched, choices.correctChanged === true));
  return {
    company,
    isNewCompany: !scope,
    findings: SEVERITIES.flatMap((severity) => findings.filter((finding) => finding.severity === severity)),
    years,
    accounts,
    oddAccounts: odd,
    imports,
    newVerifications: sum(imports.map(({ fresh, corrections }) => fresh.length + corrections.length)),
    vatReadings,
    vatAdjustments,
  };
}

export function changesNothing({ isNewCompany, imports, years, accounts }: ImportPlan): boolean {
  return !isNewCompany && imports.length + years.added.length + accounts.changes.size === 0;
}
