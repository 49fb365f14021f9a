import type { Books, Writing } from '@bookkeeping/books/books';
import { ACCOUNTS, YEARS } from '@bookkeeping/books/collections';
import { change, setFields } from '@bookkeeping/books/items';
import type { Library } from '@bookkeeping/books/library';
import { hashText } from '@bookkeeping/books/log/append';
import { post } from '@bookkeeping/books/post';
import { OWN_PROGRAM } from '@bookkeeping/formats/sie/file';
import { periodKey } from '@bookkeeping/ledger/dates';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import { idChecksum } from '@bookkeeping/ledger/entry/coverage';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { counterpartyIn, splitCounterparty } from '@bookkeeping/ledger/imported/texts';
import { kindAndRows } from '@bookkeeping/ledger/imported/to-posting';
import type { Incoming } from '@bookkeeping/ledger/imported/verification';
import { booksFor, foundCompany } from '../companies.ts';
import { refuseIfStopped } from '../finding.ts';
import { learnVendors } from '../vendors/vendors.ts';
import type { ImportChoices, Pause } from './choices.ts';
import { type ImportPlan, planImport, type YearImport } from './plan.ts';
import type { SieSource } from './source.ts';

const POSTINGS_PER_PAUSE = 10_000;

/** Of the storing stage, the share that passes before the first verification is written. */
const PREPARING = 0.2;

export interface Imported {
  readonly books: Books;
  readonly plan: ImportPlan;
}

/** The same on any device that imports the same news into the same books, so that doing so twice shows as a clash. */
function fingerprintOf(tx: Writing, { year, fresh, corrections, opening, held }: YearImport): Promise<string> {
  let checksum = 0;
  for (const { origin, date, rows } of [...fresh, ...corrections.map(({ incoming }) => incoming)]) {
    checksum += idChecksum(`${origin.series}${origin.number}${date}${rows[0]?.amount}`);
  }
  return hashText(tx, JSON.stringify([periodKey(year), held, fresh.length, checksum, opening]));
}

async function postYear(
  tx: Writing,
  source: SieSource,
  plan: ImportPlan,
  part: YearImport,
  pause?: Pause,
): Promise<void> {
  const { year, fresh, corrections, opening } = part;
  const id = tx.host.randomId();
  const prefix = id.replaceAll('-', '').slice(-16);
  const postings: Posting[] = [];
  // Ids in rising order keep the index cheap to build.
  const nextId = (): string => `${prefix}-${postings.length.toString(36).padStart(4, '0')}`;
  const ours = source.file.program === OWN_PROGRAM;

  function toPosting(incoming: Incoming): Posting {
    const { date, origin, line } = incoming;
    const { kind, rows } = kindAndRows(incoming, year, plan.accounts.chart, plan.vatReadings.get(line));
    const { text, counterparty } = ours
      ? splitCounterparty(incoming.text)
      : { text: incoming.text, counterparty: counterpartyIn(incoming.text) };
    return { id: nextId(), kind, date, text, counterparty, rows, origin };
  }

  for (const incoming of fresh) {
    const count = postings.push(toPosting(incoming));
    if (count % POSTINGS_PER_PAUSE === 0) await pause?.('storing', (PREPARING * count) / fresh.length);
  }
  for (const { incoming, booked } of corrections) {
    postings.push(reversalOf(booked, nextId(), booked.date));
    postings.push({ ...toPosting(incoming), corrects: booked.id });
  }
  const act = {
    kind: 'import',
    fileName: source.fileName,
    fingerprint: await fingerprintOf(tx, part),
    opening,
  } as const;
  await post(tx, { id, year, act, postings }, (done, total) =>
    pause?.('storing', PREPARING + ((1 - PREPARING) * done) / total),
  );
  await learnVendors(tx, postings);
}

async function store(tx: Writing, source: SieSource, plan: ImportPlan, pause?: Pause): Promise<void> {
  refuseIfStopped(plan.findings);
  if (plan.isNewCompany) await foundCompany(tx, plan.company);
  await setFields(tx, [
    ...plan.years.removed.map((year) => change(YEARS, periodKey(year), { exists: false })),
    ...plan.years.added.map((year) => change(YEARS, periodKey(year), { exists: true })),
    ...[...plan.accounts.changes].map(([number, settings]) => change(ACCOUNTS, String(number), settings)),
  ]);
  for (const part of plan.imports) await postYear(tx, source, plan, part, pause);
  await pause?.('storing', 1);
}

/** Imports into a company's books, all or nothing. */
export function importSie(
  books: Books,
  source: SieSource,
  choices: ImportChoices = {},
  pause?: Pause,
): Promise<Imported> {
  return books.write(async (tx) => {
    const plan = await planImport(tx, source, choices, pause);
    await store(tx, source, plan, pause);
    return { books, plan };
  });
}

/** Carries out a plan for new books. A refused or stopped import leaves no company behind. */
export async function foundFromPlan(
  library: Library,
  source: SieSource,
  plan: ImportPlan,
  pause?: Pause,
): Promise<Imported> {
  const books = booksFor(library, plan.company);
  await books.write((tx) => store(tx, source, plan, pause));
  return { books, plan };
}

export async function importAsNewCompany(
  library: Library,
  source: SieSource,
  choices: ImportChoices = {},
): Promise<Imported> {
  return foundFromPlan(library, source, await planImport(undefined, source, choices));
}

/** The books on this device that a file belongs to by its organisation number. */
export async function booksOfFile(library: Library, source: SieSource): Promise<Books | undefined> {
  const number = parseIdentityNumber(source.file.orgNumber);
  const match = (await library.companies()).find(({ company }) => number && company.orgNumber === number);
  return match && library.books(match.id);
}
