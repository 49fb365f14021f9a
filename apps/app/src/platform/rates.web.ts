import { relayedRates } from '@bookkeeping/api/rates';
import type { RateSource } from '@bookkeeping/ledger/published-rates';

export const rateSource: RateSource = relayedRates(location.origin);
