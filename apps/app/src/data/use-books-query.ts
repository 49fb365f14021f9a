import type { Books } from '@bookkeeping/books/books';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useBooks } from './books';
import { withoutPrivateData } from './failure';
import { BOOKS_QUERIES } from './session';

/** `data` is undefined while loading, so an answer of undefined comes as null. */
export type Answer<Value> = Value extends undefined ? null : Value;

interface Options {
  readonly enabled?: boolean;
  /** Shows the last key's answer until the new one has come, as in a search. */
  readonly keepPrevious?: boolean;
}

/** True outside any screen too. */
function useInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => {
        for (const stop of stops) stop?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Reads from the open books, and again after every write. A screen out of view catches up when it returns.
 * A refusal comes as `error`; any other failure goes to the screen's error boundary.
 */
export function useBooksQuery<Value>(
  key: readonly unknown[],
  read: (books: Books) => Promise<Value>,
  { enabled, keepPrevious }: Options = {},
): UseQueryResult<Answer<Value>> {
  const books = useBooks();
  return useQuery({
    queryKey: [BOOKS_QUERIES, books.companyId, ...key],
    async queryFn() {
      try {
        return ((await read(books)) ?? null) as Answer<Value>;
      } catch (error) {
        throw withoutPrivateData(error);
      }
    },
    enabled,
    subscribed: useInView(),
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
    throwOnError: (error) => !isRefusal(error),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
