import type { Books } from '@bookkeeping/books/books';
import type { Host } from '@bookkeeping/books/host';
import { type CompanyListing, type Library, openLibrary } from '@bookkeeping/books/library';
import { getLocal, setLocal } from '@bookkeeping/books/local';
import { chartOf } from '@bookkeeping/books/queries/settings';
import { type BookYear, listYears } from '@bookkeeping/books/queries/years';
import type { Chart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import type { Language } from '@bookkeeping/ledger/phrase';
import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { i18n } from '../language/language';
import { declareLanguage } from '../platform/page';
import { createStore, type Store } from '../ui/store';
import { logFailure } from './failure';

/** What nearly every screen needs, kept at hand so that none has to wait for it. */
export interface OpenCompany {
  readonly books: Books;
  readonly company: Company;
  readonly chart: Chart;
  readonly years: readonly BookYear[];
}

interface SessionState {
  readonly companies: readonly CompanyListing[];
  readonly open?: OpenCompany;
}

export interface Session {
  readonly library: Library;
  readonly queries: QueryClient;
  readonly state: Store<SessionState>;
  /** Shows a company's Home. An id that is not on the device opens the first company, or Onboarding. */
  openCompany(id: string | undefined): Promise<void>;
  setLanguage(language: Language): Promise<void>;
  /** Reads everything again. A write does this by itself. */
  refresh(): void;
}

export const BOOKS_QUERIES = 'books';

async function load(library: Library, id: string | undefined, before: SessionState): Promise<SessionState> {
  const companies = replaceEqualDeep(before.companies, await library.companies());
  const listing = companies.find((other) => other.id === id) ?? companies[0];
  if (!listing) return { companies };
  const books = library.books(listing.id);
  const [chart, years] = await Promise.all([chartOf(books), listYears(books)]);
  // What has not changed keeps its identity, so that forms and memos are left alone.
  const old = before.open?.chart;
  const sameChart = old && replaceEqualDeep(old.accounts, chart.accounts) === old.accounts;
  return {
    companies,
    open: {
      books,
      company: listing.company,
      chart: sameChart ? old : chart,
      years: replaceEqualDeep(before.open?.years, years),
    },
  };
}

async function speak(language: Language): Promise<void> {
  declareLanguage(language);
  await i18n.changeLanguage(language);
}

export async function startSession(host: Host): Promise<Session> {
  const library = await openLibrary(host);
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  const state = createStore<SessionState>({ companies: [] });
  let wanted = await getLocal<string>(library.device, 'company');
  let unsubscribe: (() => void) | undefined;

  async function reload(): Promise<void> {
    const id = wanted;
    const next = await load(library, id, state.get());
    if (id !== wanted) return;
    unsubscribe?.();
    unsubscribe = next.open?.books.subscribe(refresh);
    wanted = next.open?.books.companyId;
    state.set(next);
  }

  function refresh(): void {
    reload().catch(logFailure);
    void queries.invalidateQueries({ queryKey: [BOOKS_QUERIES] });
  }

  await speak((await getLocal<Language>(library.device, 'language')) ?? 'sv');
  await reload();
  return {
    library,
    queries,
    state,
    refresh,
    async openCompany(id) {
      if (id !== undefined) await setLocal(library.device, 'company', id);
      // Books that were not open may have been written to with no one listening.
      void queries.invalidateQueries({ queryKey: [BOOKS_QUERIES, id] });
      wanted = id;
      await reload();
    },
    async setLanguage(language) {
      await speak(language);
      await setLocal(library.device, 'language', language);
    },
  };
}
