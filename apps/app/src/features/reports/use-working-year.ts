import type { BookYear } from '@bookkeeping/books/queries/years';
import { useCurrentYear, useYears } from '../../data/books';

/** Today's year, or the last one with figures while that is still empty. */
export function useWorkingYear(): BookYear | undefined {
  const current = useCurrentYear();
  const booked = useYears().findLast(({ verifications }) => verifications > 0);
  return current?.verifications ? current : (booked ?? current);
}
