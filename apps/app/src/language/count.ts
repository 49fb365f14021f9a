import { formatKronor } from '@bookkeeping/ledger/money';

/** "12 480": counts are grouped as amounts are, in both languages. */
export const formatCount: (count: number) => string = formatKronor;
