import { DatabaseSync } from 'node:sqlite';
import type { Books, Writing } from '@bookkeeping/books/books';
import { COMPANY, ONLY } from '@bookkeeping/books/collections';
import { devicesOf } from '@bookkeeping/books/device';
import { getItem, setFields } from '@bookkeeping/books/items';
import { openLibrary } from '@bookkeeping/books/library';
import type { FieldChange } from '@bookkeeping/books/log/record';
import type { Folder } from '@bookkeeping/books/mirror/folder';
import { emptyYear, mendSourceClash } from '@bookkeeping/books/mirror/mend';
import { syncRecords } from '@bookkeeping/books/mirror/sync';
import { openMemoryHost } from '@bookkeeping/books/node/memory-host';
import { driverOver } from '@bookkeeping/books/node/sqlite';
import { moveNumbering } from '@bookkeeping/books/numbering';
import { coverageWith, type EntryRequest, post } from '@bookkeeping/books/post';
import { movements, openingOf } from '@bookkeeping/books/queries/balances';
import { listClashes } from '@bookkeeping/books/queries/clashes';
import { getVerification, listVerifications } from '@bookkeeping/books/queries/verifications';
import { addToBalances } from '@bookkeeping/ledger/balances';
import type { IsoDate, Period } from '@bookkeeping/ledger/dates';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import type { Posting, Verification } from '@bookkeeping/ledger/entry/posting';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import { addYear, foundCompany } from '@bookkeeping/workflows/companies';
import { EXAMPLE_AB, posting, YEAR_2026 } from '../test-support/books.ts';
import type { World } from './world.ts';

/** A whole disk, or with `hostId` left out, a backup that the system keeps the device id out of. */
export interface Backup {
  readonly database: Uint8Array;
  readonly hostId?: string;
}

type Snapshots = DatabaseSync & { serialize(): Uint8Array; deserialize(bytes: Uint8Array): void };

const YEAR_MS = 365 * 24 * 3600 * 1000;

/** One device and what its user can do, on the product's own code and real SQLite. */
export class Device {
  readonly name: string;
  readonly books: Books;
  readonly #world: World;
  readonly #database: Snapshots;
  readonly #folder: Folder;

  private constructor(world: World, name: string, database: Snapshots, books: Books) {
    this.#world = world;
    this.name = name;
    this.#database = database;
    this.books = books;
    this.#folder = world.cloud.folderFor(name);
  }

  static async start(world: World, name: string, backup?: Backup): Promise<Device> {
    const { random } = world;
    const database = new DatabaseSync(':memory:') as Snapshots;
    if (backup) database.deserialize(backup.database);
    const skew = random.pick([0, 0, 1000, -3_600_000, YEAR_MS, -5 * YEAR_MS]);
    const stopped = random.chance(0.1);
    const host = openMemoryHost({
      sql: driverOver(database),
      deviceId: backup?.hostId ?? world.newId(),
      now: () => new Date(Date.UTC(2027, 0, 6) + skew + (stopped ? 0 : world.tick())),
      randomId: () => world.newId(),
    });
    return new Device(world, name, database, (await openLibrary(host)).books(EXAMPLE_AB.orgNumber ?? ''));
  }

  backup(withId: boolean): Backup {
    return { database: this.#database.serialize(), hostId: withId ? this.books.host.deviceId : undefined };
  }

  close(): void {
    this.#database.close();
  }

  async id(): Promise<string> {
    return (await devicesOf(this.books)).own;
  }

  async hasCompany(): Promise<boolean> {
    return (await getItem(this.books, COMPANY, ONLY))?.value.form !== undefined;
  }

  verifications(): Promise<Verification[]> {
    return listVerifications(this.books, {}, { order: 'posted' });
  }

  /** Gives the refusal's name, or undefined when it went through. */
  async #attempt(work: () => Promise<unknown>): Promise<string | undefined> {
    try {
      await work();
      return undefined;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return error.reason;
    } finally {
      this.#world.witness.saw(this.name, await this.verifications());
    }
  }

  write(work: (tx: Writing) => Promise<unknown>): Promise<string | undefined> {
    return this.#attempt(() => this.books.write(work));
  }

  sync(): Promise<string | undefined> {
    return this.#attempt(() => syncRecords(this.books, this.#folder));
  }

  onboard(year: Period = YEAR_2026): Promise<string | undefined> {
    return this.write(async (tx) => {
      await foundCompany(tx, EXAMPLE_AB);
      await addYear(tx, year);
    });
  }

  addYear(year: Period): Promise<string | undefined> {
    return this.write((tx) => addYear(tx, year));
  }

  set(...changes: FieldChange[]): Promise<string | undefined> {
    return this.write((tx) => setFields(tx, changes));
  }

  async #post(request: Omit<EntryRequest, 'id'>): Promise<string | undefined> {
    const id = this.#world.newId();
    const refusal = await this.write((tx) => post(tx, { id, ...request }));
    if (!refusal) this.#world.witness.approved(this.name, id);
    return refusal;
  }

  #purchase(date: IsoDate, more: Partial<Posting>): Posting {
    const net = 400 * this.#world.random.whole(1, 500);
    return posting(date, { 6110: net, 2641: net / 4, 1930: -net * 1.25 }, { id: this.#world.newId(), ...more });
  }

  /** The verification's text is the document's name. */
  approve(document: string, date: IsoDate = '2026-03-04'): Promise<string | undefined> {
    return this.#post({ postings: [this.#purchase(date, { text: document, sources: [`documents:${document}`] })] });
  }

  async correct(id: string | undefined, rebook: boolean): Promise<string | undefined> {
    const original = await getVerification(this.books, id ?? '');
    if (!original) return 'correctsUnknown';
    const { date, text, sources, year } = original;
    const right = rebook && !original.reverses ? [this.#purchase(date, { text, sources, corrects: id })] : [];
    return this.#post({ year, postings: [reversalOf(original, this.#world.newId(), date), ...right] });
  }

  async stateOpening(year: Period): Promise<string | undefined> {
    const amount = this.#world.random.whole(1, 100_000);
    const opening = {
      balances: { 1930: amount, 2081: -amount },
      replaces: (await openingOf(this.books, year)).entryId,
    };
    return this.#post({ year, act: { kind: 'opening', opening }, postings: [] });
  }

  import(file: string, year: Period = YEAR_2026): Promise<string | undefined> {
    const postings = [1, 2].map(() => this.#purchase(year.start, { text: file }));
    return this.#post({ year, act: { kind: 'import', fileName: file, fingerprint: file }, postings });
  }

  /** What is left on an account after earlier settlements, moved to another: only the difference. */
  async #emptying(period: Period, from: readonly number[], rows: (amount: number) => Posting): Promise<Posting[]> {
    const balances = addToBalances({}, await movements(this.books, period));
    const left = from.reduce((total, account) => total + (balances[account] ?? 0), 0);
    return left === 0 ? [] : [{ ...rows(left), id: this.#world.newId() }];
  }

  async file(period: Period): Promise<string | undefined> {
    const postings = await this.#emptying(period, [2641], (vat) => {
      const rows = [
        { account: 2641, amount: -vat },
        { account: 1650, amount: vat },
      ];
      return posting(period.end, {}, { kind: 'vatSettlement', rows });
    });
    const covers = await coverageWith(this.books, 'filing', period, postings);
    return this.#post({ year: YEAR_2026, act: { kind: 'filing', period, boxes: {}, covers }, postings });
  }

  async closeYear(year: Period = YEAR_2026): Promise<string | undefined> {
    const postings = await this.#emptying(year, [6110, 8999], (loss) =>
      posting(year.end, { 8999: -loss, 2099: loss }, { kind: 'result' }),
    );
    const covers = await coverageWith(this.books, 'closing', year, postings);
    return this.#post({ year, act: { kind: 'closing', covers }, postings });
  }

  async giveNumberingTo(device: Device): Promise<string | undefined> {
    const id = await device.id();
    return this.write((tx) => moveNumbering(tx, id));
  }

  /** Mends the first clash that this device shows. In a clash of years it gives up the later one. */
  async mend(): Promise<string | undefined> {
    const clashes = await listClashes(this.books);
    const clash = clashes.find(({ kind }) => kind === 'source') ?? clashes[0];
    if (!clash) return 'noClash';
    const id = this.#world.newId();
    return this.write((tx) =>
      clash.kind === 'source' ? mendSourceClash(tx, clash, id) : emptyYear(tx, clash.years[1], id),
    );
  }
}
