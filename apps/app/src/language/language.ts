import type { Language, Phrase } from '@bookkeeping/ledger/phrase';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'sv',
  fallbackLng: 'sv',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React never reads a string as markup, and escaping would garble names such as "H&M".
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** For code outside a component. */
export function currentLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'sv';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'sv';
}

/** Says a package's words in the user's language. */
export function usePhrase(): (phrase: Phrase) => string {
  const language = useLanguage();
  return useCallback((phrase) => phrase[language], [language]);
}
