import type { Language } from '@bookkeeping/ledger/phrase';
import { useEffect } from 'react';

/** Gives a screen reader the right voice. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** Has the browser ask before the window closes or reloads. */
export function useWarningOnClose(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
