import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Library } from '@bookkeeping/books/library';
import { checkSieSize } from '@bookkeeping/formats/sie/refusals';
import { periodKey } from '@bookkeeping/ledger/dates';
import { toDecimal } from '@bookkeeping/ledger/money';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import { type Finding, firstStop, refuseIfStopped } from '@bookkeeping/workflows/finding';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';
import { foundFromPlan, importSie } from '@bookkeeping/workflows/sie/import';
import { type ImportPlan, planImport } from '@bookkeeping/workflows/sie/plan';
import { openSie, type SieSource } from '@bookkeeping/workflows/sie/source';
import { hasBooks, withLibrary } from '../open-books.ts';
import { printable, printJson } from '../output.ts';
import { type ChoiceOptions, choicesOf } from './choices.ts';
import { figuresJson } from './figures.ts';
import { findingsJson, printFindings } from './findings.ts';

export interface ImportOptions extends ChoiceOptions {
  readonly books?: string;
  readonly dryRun?: boolean;
  readonly json?: boolean;
}

/** The option that answers a finding. */
const OPTIONS: Readonly<Record<string, string>> = {
  accountsToMap: '--account NAME=NUMBER',
  accountsToConfirm: '--vat-box ACCOUNT=BOX',
  otherName: '--same-company',
  noYear: '--year',
  yearGuessed: '--year',
  changed: '--correct-changed',
  openingConflict: '--opening',
  balancesOnly: '--start-after',
};

function withOption(code: string, sentence: string): string {
  return OPTIONS[code] ? `${sentence.replace(/\.$/, '')} (see ${OPTIONS[code]}).` : sentence;
}

function explained(finding: Finding): Finding {
  return { ...finding, message: { ...finding.message, en: withOption(finding.code, finding.message.en) } };
}

async function intoExisting(
  library: Library,
  source: SieSource,
  choices: ImportChoices,
  dryRun: boolean,
): Promise<ImportPlan | undefined> {
  const [first] = await library.companies();
  if (!first) return undefined;
  const books = library.books(first.id);
  return dryRun ? planImport(books, source, choices) : (await importSie(books, source, choices)).plan;
}

async function carryOut(
  source: SieSource,
  choices: ImportChoices,
  { books, dryRun = false }: ImportOptions,
): Promise<ImportPlan> {
  const done =
    books && hasBooks(books) && (await withLibrary(books, (library) => intoExisting(library, source, choices, dryRun)));
  if (done) return done;
  const plan = await planImport(undefined, source, choices);
  if (dryRun || !books) return plan;
  // Before the folder is made, so that a refused file leaves nothing behind.
  refuseIfStopped(plan.findings);
  await withLibrary(books, (library) => foundFromPlan(library, source, plan));
  return plan;
}

function printSummary({ file, figures }: SieSource, plan: ImportPlan, dryRun: boolean): void {
  const { name, form, method, vatPeriod } = plan.company;
  console.log(printable(`${file.companyName || name}, SIE ${file.type} from ${file.program || 'an unnamed program'}`));
  console.log(
    `${file.verifications.length} verifications, ${figures.rows} rows, total debit ${toDecimal(figures.totalDebit)}`,
  );
  if (plan.isNewCompany) console.log(`New books: --form ${form} --method ${method} --vat-period ${vatPeriod}`);
  printFindings(plan.findings.map(explained));
  if (firstStop(plan.findings)) console.log('The file would be refused.');
  else printOutcome(plan, dryRun);
}

function printOutcome(plan: ImportPlan, dryRun: boolean): void {
  for (const { year, fresh, corrections, opening } of plan.imports) {
    const added = `${fresh.length + corrections.length} verifications${opening ? ' and the opening balances' : ''}`;
    console.log(`${dryRun ? 'Would add' : 'Added'} ${added} to ${periodKey(year)}.`);
  }
  if (plan.imports.length === 0) console.log('No new verifications or balances.');
}

export async function runImport(path: string, options: ImportOptions): Promise<void> {
  if (!options.books && !options.dryRun)
    throw new Error('Give the folder for the books with --books, or use --dry-run.');
  const choices = choicesOf(options);
  checkSieSize((await stat(path)).size);
  const source = await openSie(basename(path), await readFile(path));
  const plan = await carryOut(source, choices, options).catch((error: unknown) => {
    throw isRefusal(error) ? new Error(printable(withOption(error.reason, error.message))) : error;
  });
  if (!options.json) return printSummary(source, plan, options.dryRun === true);
  printJson({
    ...figuresJson(source),
    importable: !firstStop(plan.findings),
    newVerifications: plan.newVerifications,
    findings: findingsJson(plan.findings.map(explained)),
  });
}
