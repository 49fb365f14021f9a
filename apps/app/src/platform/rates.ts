import { riksbankRates } from '@bookkeeping/api/riksbank';
import type { RateSource } from '@bookkeeping/ledger/published-rates';

/** A phone asks the Riksbank itself, so no server of ours learns of it. */
export const rateSource: RateSource = riksbankRates({ url: process.env.EXPO_PUBLIC_RIKSBANK_URL });
