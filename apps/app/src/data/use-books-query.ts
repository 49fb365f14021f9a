import type { Books } from '@bookkeeping/books/books';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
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

function useReading(key: readonly unknown[]) {
  const books = useBooks();
  return {
    options: {
      queryKey: [BOOKS_QUERIES, books.companyId, ...key],
      subscribed: useInView(),
      staleTime: Number.POSITIVE_INFINITY,
      retry: false,
      throwOnError: (error: Error) => !isRefusal(error),
    },
    async ask<Value>(read: (books: Books) => Promise<Value>): Promise<Value> {
      try {
        return await read(books);
      } catch (error) {
        throw withoutPrivateData(error);
      }
    },
  };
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
  const { options, ask } = useReading(key);
  return useQuery({
    ...options,
    queryFn: async () => ((await ask(read)) ?? null) as Answer<Value>,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

const PAGE_SIZE = 50;

interface Pages<Item> {
  /** Undefined until the first page has come. */
  readonly items: readonly Item[] | undefined;
  /** For a `LongList`'s `onEndReached`. */
  loadMore(): void;
}

/** The same for a long list, a page at a time. */
export function useBooksPages<Item>(
  key: readonly unknown[],
  read: (books: Books, page: { readonly limit: number; readonly offset: number }) => Promise<Item[]>,
): Pages<Item> {
  const { options, ask } = useReading(key);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => ask((books) => read(books, { limit: PAGE_SIZE, offset: pageParam })),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE),
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
