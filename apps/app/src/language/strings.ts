import type { Phrase } from '@bookkeeping/ledger/phrase';
import { useCallback } from 'react';
import { i18n, useLanguage } from './language';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

export type Translate<Key> = (key: Key, values?: Readonly<Record<string, string | number>>) => string;

/**
 * Registers a namespace and returns its typed hook. `{{name}}` takes a value, and keys that end in
 * `_zero`, `_one` and `_other` are chosen by `count`.
 */
export function defineStrings<Key extends string>(
  namespace: string,
  table: Readonly<Record<Key, Phrase>>,
): () => Translate<WithoutPlural<Key>> {
  for (const language of ['sv', 'en'] as const) {
    const entries = Object.entries<Phrase>(table).map(([key, phrase]) => [key, phrase[language]]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  return function useStrings() {
    const lng = useLanguage();
    return useCallback(
      (key, values) => i18n.t(String(key), { ns: namespace, lng, count: countOf(values), replace: values }),
      [lng, namespace],
    );
  };
}

function countOf(values: Parameters<Translate<string>>[1]): number | undefined {
  return typeof values?.count === 'number' ? values.count : undefined;
}
