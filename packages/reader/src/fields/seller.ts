import { type IdentityNumber, parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { foldAccents } from '@bookkeeping/ledger/text';
import type { PageText, SecondLook } from '../page-text.ts';
import type { Finding } from './findings.ts';

const NOT_A_NAME = /kvitto|faktura|receipt|invoice|rechnung|valkomm|welcome|kopia|^sida|^page/;
const ORGANISATION_NUMBER = /(?<!\d)([5789]\d{5}) ?- ?(\d{4})(?!\d)|SE ?(\d{6})-?(\d{4}) ?01/g;

/** The first line of words. It is often a slogan or the buyer, so it is always doubtful. */
export async function vendorOf(page: PageText | undefined, look?: SecondLook): Promise<Finding<string> | undefined> {
  const name = page?.spans
    .toSorted((one, other) => one.top - other.top)
    .find(({ text }) => /\p{L}{3}/u.test(text) && !NOT_A_NAME.test(foldAccents(text)));
  if (!name) return undefined;
  const [spelled = name.text] = (page?.origin === 'pixels' && (await look?.spell([name]))) || [];
  return { value: spelled, place: name.place, doubtful: true };
}

export function swedishNumbersIn(text: string): IdentityNumber[] {
  const found = [...text.matchAll(ORGANISATION_NUMBER)].flatMap(
    (match) => parseIdentityNumber(match.slice(1).join('')) ?? [],
  );
  return [...new Set(found)];
}

const CURRENCY_SIGNS: readonly [code: string, sign: RegExp][] = [
  ['EUR', /\bEUR\b|€|mwst/gi],
  ['USD', /\bUSD\b|\$/g],
  ['GBP', /\bGBP\b|£/g],
  ['NOK', /\bNOK\b/g],
  ['DKK', /\bDKK\b/g],
  ['CHF', /\bCHF\b/g],
  ['PLN', /\bPLN\b/g],
];

/** The currency that is named most. Kronor are sure only beside "SEK" or a Swedish organisation number. */
export function currencyOf(text: string): Finding<string> {
  const count = (sign: RegExp): number => text.match(sign)?.length ?? 0;
  const swedish = count(/\bSEK\b/g) + swedishNumbersIn(text).length;
  const [foreign] = CURRENCY_SIGNS.filter(([, sign]) => count(sign) > 0).sort(
    ([, one], [, other]) => count(other) - count(one),
  );
  if (foreign && count(foreign[1]) > swedish) return { value: foreign[0], doubtful: swedish > 0 };
  return { value: 'SEK', doubtful: swedish === 0 || foreign !== undefined };
}
