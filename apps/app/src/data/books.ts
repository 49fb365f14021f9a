import { type Books, today } from '@bookkeeping/books/books';
import type { CompanyListing } from '@bookkeeping/books/library';
import type { BookYear } from '@bookkeeping/books/queries/years';
import type { Chart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import type { IsoDate } from '@bookkeeping/ledger/dates';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from '../ui/store';
import type { OpenCompany, Session } from './session';

export const SessionContext = createContext<Session | undefined>(undefined);

/** The library, and the ways to change company and language. It works before there is any company. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('The session is not open');
  return session;
}

export function useCompanies(): readonly CompanyListing[] {
  return useStore(useSession().state).companies;
}

/** Nothing until the first company has been made. */
export function useOpenBooks(): Books | undefined {
  const { state } = useSession();
  return useSyncExternalStore(state.subscribe, () => state.get().open?.books);
}

function useOpen<Part extends keyof OpenCompany>(part: Part): OpenCompany[Part] {
  const { state } = useSession();
  const value = useSyncExternalStore(state.subscribe, () => state.get().open?.[part]);
  if (!value) throw new Error('No company is open');
  return value;
}

export function useBooks(): Books {
  return useOpen('books');
}

export function useCompany(): Company {
  return useOpen('company');
}

export function useChart(): Chart {
  return useOpen('chart');
}

/** Oldest first. */
export function useYears(): readonly BookYear[] {
  return useOpen('years');
}

export function useToday(): IsoDate {
  return today(useSession().library.device);
}

/** The year to start a screen on: today's, else the latest. */
export function useCurrentYear(): BookYear | undefined {
  const years = useYears();
  return yearOf(useToday(), years) ?? years.at(-1);
}
