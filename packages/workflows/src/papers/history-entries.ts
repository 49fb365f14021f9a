import type { NumberBody, ReturnBody, WaitingBody } from '@bookkeeping/books/log/record';
import { type Entry, statedOpening } from '@bookkeeping/ledger/entry/entry';
import { postingAmount } from '@bookkeeping/ledger/entry/posting';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { formatMoney } from '@bookkeeping/ledger/money';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { Behind } from '@bookkeeping/ledger/report/report';

export interface Happening {
  readonly text: Phrase;
  readonly behind?: Behind;
}

function describeOpening({ act, year }: Entry): Phrase[] {
  const opening = statedOpening(act);
  if (!opening) return [];
  const name = yearName(year);
  if (!opening.balances) {
    return [
      {
        sv: `Ingående balanser för ${name} följer åter året före.`,
        en: `The opening balances of ${name} follow the year before again.`,
      },
    ];
  }
  const balances = Object.entries(opening.balances).map(([account, amount]) => `${account}: ${formatMoney(amount)}`);
  const list = balances.length > 0 ? ` (${balances.join('; ')})` : '';
  return [
    { sv: `Ingående balanser för ${name} angavs${list}.`, en: `Opening balances for ${name} were given${list}.` },
  ];
}

function describeAct({ firstNumber, entry: { act, year, postings } }: NumberBody): Phrase[] {
  if (act.kind === 'closing') {
    return [{ sv: `Räkenskapsåret ${yearName(year)} låstes.`, en: `The fiscal year ${yearName(year)} was locked.` }];
  }
  if (act.kind === 'filing') {
    const period = `${act.period.start} – ${act.period.end}`;
    return [{ sv: `Momsen för ${period} redovisades.`, en: `VAT for ${period} was filed.` }];
  }
  if (act.kind === 'undo') {
    return [
      {
        sv: 'En post som krockade med en annan enhets togs tillbaka.',
        en: 'An entry that clashed with another device’s was undone.',
      },
    ];
  }
  if (act.kind !== 'import') return [];
  const numbers = postings.length === 0 ? '' : `: ver. ${firstNumber}–${firstNumber + postings.length - 1}`;
  return [
    { sv: `Filen ”${act.fileName}” importerades${numbers}.`, en: `The file “${act.fileName}” was imported${numbers}.` },
  ];
}

export function describeEntry(body: NumberBody): Happening[] {
  const { entry, firstNumber } = body;
  const own = entry.act.kind === 'import' ? [] : entry.postings;
  const booked = own.map((posting, index): Happening => {
    const what = `${posting.date}, ${posting.text}, ${formatMoney(postingAmount(posting))}`;
    const number = firstNumber + index;
    return {
      text: { sv: `Ver. ${number} bokfördes: ${what}.`, en: `Ver. ${number} was booked: ${what}.` },
      behind: { verificationId: posting.id },
    };
  });
  return [...booked, ...[...describeAct(body), ...describeOpening(entry)].map((text) => ({ text }))];
}

/** An entry that waits for the numbering device, or that it turned down. */
export function describeUnnumbered(body: WaitingBody | ReturnBody): Happening {
  const [first] = body.entry.postings;
  const what = first ? ` (${first.date}, ${first.text})` : '';
  if (body.type === 'waiting') {
    return {
      text: { sv: `En post godkändes i väntan på nummer${what}.`, en: `An entry was approved, to be numbered${what}.` },
    };
  }
  const { sv, en } = body.phrase;
  return { text: { sv: `En post skickades tillbaka${what}. ${sv}`, en: `An entry was returned${what}. ${en}` } };
}
