import { swedishDate } from '@bookkeeping/ledger/dates';
import { SWEDISH_VAT_RATES } from '@bookkeeping/ledger/vat/rates';
import type { ReadOptions } from '../document-reader.ts';
import type { PageText, SecondLook } from '../page-text.ts';
import { chooseDates } from './dates/choose-dates.ts';
import { type FieldReading, Findings } from './findings.ts';
import { currencyOf, swedishNumbersIn, vendorOf } from './seller.ts';
import { addSums } from './sums/add-sums.ts';
import { doubtfulSpans, lookAgain } from './sums/second-look.ts';
import { sumsOf } from './sums/sums.ts';
import { toSheet } from './text/sheet.ts';

export type { FieldReading };

export interface FieldOptions {
  readonly look?: SecondLook;
  readonly onStep?: ReadOptions['onStep'];
}

const CREDIT_WORDS = /kreditfaktura|kreditnota|returkvitto|credit note/i;

/** Text with positions to fields. */
export async function readFields(pages: readonly PageText[], options: FieldOptions = {}): Promise<FieldReading> {
  const findings = new Findings(options.onStep);
  const sheet = toSheet(pages);
  const text = sheet.map((line) => line.text).join('\n');
  const currency = currencyOf(text);
  const inDollars = currency.value === 'USD';
  const numbers = swedishNumbersIn(text);
  const context = { usualRates: currency.value === 'SEK' ? SWEDISH_VAT_RATES : [], salesTax: inDollars };
  let sums = sumsOf(sheet, context);
  if (options.look && !(sums.totalIsSure && sums.vatIsSure) && pages.some(({ origin }) => origin === 'pixels')) {
    sums = await lookAgain({ pages, sums }, doubtfulSpans(sheet), options.look, context);
  }

  findings.add('vendor', await vendorOf(pages[0], options.look));
  // With two numbers, one is the buyer's, and nothing here tells which.
  if (numbers.length === 1) findings.state('orgNumber', numbers[0]);
  const dates = chooseDates(sheet, {
    country: inDollars ? 'US' : 'SE',
    today: swedishDate(new Date()),
    isReminder: false,
  });
  findings.add('date', dates.date);
  findings.add('dueDate', dates.dueDate);
  if (sums.total) findings.add('currency', currency);
  const isCredit = CREDIT_WORDS.test(text) || sums.total?.figures[0]?.negative === true;
  addSums(findings, sums, { isCredit, isSure: !isCredit }, currency.value, context.usualRates);
  return findings.finish();
}
