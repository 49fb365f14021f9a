import type { ReadStep } from '@bookkeeping/reader/document-reader';
import { readDocument } from '@bookkeeping/workflows/documents/intake';
import { listDrafts } from '@bookkeeping/workflows/drafts/drafts';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useBooks } from '../../data/books';
import { logFailure } from '../../data/failure';
import { useBooksQuery } from '../../data/use-books-query';
import { useDroppedFiles } from '../../platform/drop';
import { reader } from '../../platform/reader';
import { useTakeIn } from './use-take-in';

const stepsKey = (hash: string): string[] => ['read-steps', hash];

export function useLiveSteps(hash: string): readonly ReadStep[] {
  return useQuery<ReadStep[]>({ queryKey: stepsKey(hash), queryFn: skipToken }).data ?? [];
}

/** Reads waiting documents oldest first, also those that were cut off when the app closed. */
export function BackgroundReading(): null {
  const [books, client, take] = [useBooks(), useQueryClient(), useTakeIn()];
  useDroppedFiles((files) => void take(files, 'files'));
  const { data: waiting } = useBooksQuery(['capture', 'reading'], (scope) => listDrafts(scope, ['reading']));
  const next = waiting?.[waiting.length - 1]?.id;
  const busy = useRef(new Set<string>());
  useEffect(() => {
    if (!next || busy.current.has(next)) return;
    busy.current.add(next);
    const onStep = (step: ReadStep): void =>
      void client.setQueryData<ReadStep[]>(stepsKey(next), (steps = []) => [...steps, step]);
    readDocument(books, reader, next, { onStep })
      .catch(logFailure)
      .finally(() => busy.current.delete(next));
  }, [books, client, next]);
  return null;
}
