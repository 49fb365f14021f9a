import type { Language } from '@bookkeeping/ledger/phrase';

// What only a browser's page needs. See the web twin.

export function declareLanguage(_language: Language): void {}

export function useWarningOnClose(_unsaved: boolean): void {}
