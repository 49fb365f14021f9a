import type { Account } from '../chart/account.ts';
import { foldAccents } from '../text.ts';
import type { VatBox } from '../vat/boxes.ts';
import { between, type Incoming } from './verification.ts';

// A dot stands for å, ä or ö, which some files have lost.
const OUTSIDE_EU = /\b(utanf.r|utom|ej|icke)[ -](eu|eg)\b|export/;
const INSIDE_EU = /\b(eu|eg)\b/;
const SERVICES = /tj.nst|\btj\b|arvode|konsult/;
const EXEMPT = /momsfri|ej moms|utan moms|\b0 ?%/;
const TAXED = /momspl|\b(25|12|6) ?%/;

function salesBoxByName(name: string): VatBox | undefined {
  if (OUTSIDE_EU.test(name)) return SERVICES.test(name) ? '40' : '36';
  if (TAXED.test(name)) return '05';
  if (INSIDE_EU.test(name)) return /trepart|3-part/.test(name) ? '38' : SERVICES.test(name) ? '39' : '35';
  if (/omv.nd/.test(name)) return '41';
  return EXEMPT.test(name) ? '42' : undefined;
}

function purchaseBoxByName(name: string): VatBox | undefined {
  if (!INSIDE_EU.test(name) || OUTSIDE_EU.test(name) || EXEMPT.test(name) || /motkonto/.test(name)) return undefined;
  return SERVICES.test(name) ? '21' : '20';
}

/** The boxes of the groups 261x to 264x: for sales or purchases at home, and for reverse charge. */
const VAT_GROUP_BOXES: Readonly<Record<number, readonly [VatBox, VatBox]>> = {
  261: ['10', '30'],
  262: ['11', '31'],
  263: ['12', '32'],
  264: ['48', '48'],
};

function vatBoxByName(number: number, name: string): VatBox | undefined {
  if (/vilande|redovis|motkonto/.test(name)) return undefined;
  return VAT_GROUP_BOXES[Math.floor(number / 10)]?.[/omv.nd|f.rv.rv|ber.knad/.test(name) ? 1 : 0];
}

/** The sales accounts whose rows mostly stand beside Swedish output VAT. */
export function accountsSoldWithVat(verifications: readonly Incoming[]): Set<number> {
  const votes = new Map<number, number>();
  for (const { rows } of verifications) {
    const taxed = rows.some(({ account }) => between(account, 2610, 2639) && account % 10 < 4);
    for (const { account } of rows) {
      if (between(account, 3000, 3699)) votes.set(account, (votes.get(account) ?? 0) + (taxed ? 1 : -1));
    }
  }
  return new Set([...votes].filter(([, vote]) => vote > 0).map(([account]) => account));
}

/**
 * The box to propose for an account that BAS does not have, or has under another meaning.
 * It comes from the name and the use, never from a neighbour: 3010 lies next to the exempt sales.
 */
export function proposeVatBox(account: Account, fileName: string, soldWithVat: boolean): VatBox | undefined {
  const name = foldAccents(fileName);
  if (between(account.number, 3000, 3699)) {
    const named = salesBoxByName(name);
    // BAS names some accounts by country, so only a name that denies VAT outweighs the box that BAS gives.
    if (!account.custom && account.vatBox)
      return account.vatBox === '05' && !soldWithVat && named ? named : account.vatBox;
    return named ?? (soldWithVat ? '05' : account.vatBox);
  }
  if (!account.custom) return account.vatBox;
  return between(account.number, 4000, 4599) ? purchaseBoxByName(name) : vatBoxByName(account.number, name);
}

/** Whether two names of an account share the start of a word, as "Utg. moms" and "Utgående moms" do. */
export function namesAgree(one: string, other: string): boolean {
  const stems = foldAccents(one).match(/[a-z]{4}/g) ?? [];
  return stems.length === 0 || stems.some((stem) => foldAccents(other).includes(stem));
}
