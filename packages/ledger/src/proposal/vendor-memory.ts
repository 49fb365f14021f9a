import { isBalanceAccount } from '../chart/account.ts';
import type { IsoDate } from '../dates.ts';
import type { Posting } from '../entry/posting.ts';
import type { Row } from '../entry/row.ts';
import { parseIdentityNumber } from '../identity.ts';
import { vendorKey } from '../text.ts';
import type { VatBox } from '../vat/boxes.ts';
import { cleanVatNumber } from './countries.ts';
import type { Choice, Direction, EventForm } from './form.ts';
import type { Chosen, Proposal } from './proposal.ts';
import type { Treatment } from './treatments.ts';

/** How a counterparty was last booked. */
export interface VendorMemory extends Choice {
  readonly name: string;
  readonly lastUsed: IsoDate;
  /** Used again only for a document that has VAT if this one had, and none if it had none. */
  readonly treatment?: Treatment;
  readonly hadVat?: boolean;
  readonly vatNumber?: string;
}

export interface Counterparty extends Pick<EventForm, 'counterparty' | 'orgNumber' | 'vatNumber'> {
  readonly direction: Direction;
}

/** The keys that a counterparty is remembered under, the surest first. Customers are kept apart from vendors. */
export function memoryKeys({ direction, counterparty, orgNumber, vatNumber = '' }: Counterparty): string[] {
  const vat = cleanVatNumber(vatNumber);
  const number = orgNumber ?? (vat.startsWith('SE') ? parseIdentityNumber(vat) : undefined) ?? vat;
  const name = vendorKey(counterparty);
  return [...(number ? [`${direction}/number/${number}`] : []), ...(name ? [`${direction}/name/${name}`] : [])];
}

export function hasVat({ vatLines }: Pick<EventForm, 'vatLines'>): boolean {
  return vatLines.some(({ rate, amount }) => Boolean(amount ?? rate));
}

const TREATMENT_OF_BOX: Partial<Record<VatBox, Treatment>> = {
  '20': 'eu-goods',
  '21': 'eu-service',
  '22': 'non-eu-service',
  '24': 'domestic-reverse-charge',
};

/** The largest cost among the rows. Wages, depreciation and exchange losses say nothing of a vendor. */
function mainCost(rows: readonly Row[]): Row | undefined {
  let main: Row | undefined;
  for (const row of rows) {
    const { account } = row;
    const isCost =
      (account >= 4000 && account < 4900) || (account >= 5000 && account < 7000) || (account >= 7600 && account < 7700);
    if (isCost && Math.abs(row.amount) > Math.abs(main?.amount ?? 0)) main = row;
  }
  return main;
}

/** An account that carries a box suits only that treatment, so the treatment is remembered in its place. */
function lessonOfRows(rows: readonly Row[]): Pick<VendorMemory, 'account' | 'treatment' | 'hadVat'> | undefined {
  const main = mainCost(rows);
  if (!main) return undefined;
  const treatment = main.vatBox && TREATMENT_OF_BOX[main.vatBox];
  const account = main.vatBox && main.account < 5000 ? undefined : main.account;
  return treatment ? { account, treatment, hadVat: false } : { account };
}

const FILLER =
  /\b(?:lev(?:erantörs)?\.?(?:fakt(?:ura)?|skuld)|faktura|fakt|inköp|kortköp|kvitto|betalning|autogiro|nr)\b\.?|[^\s,]*\d{3}[^\s,]*/gi;

/** Other programs have no counterparty, but its name is mostly what is left of the text. */
export function vendorInText(text: string): string {
  return text
    .slice(0, 100)
    .replace(FILLER, '')
    .replace(/^[\s,:;()-]+|[\s,:;()-]+$/g, '');
}

export function memoryOfPosting(posting: Posting): VendorMemory | undefined {
  const lesson = posting.kind === 'ordinary' && !posting.reverses ? lessonOfRows(posting.rows) : undefined;
  return lesson && { ...lesson, name: posting.counterparty || vendorInText(posting.text), lastUsed: posting.date };
}

/** A car, or an account in the balance sheet, is no guide to the vendor's next receipt. */
function isHabit({ origin, category }: Chosen): boolean {
  return (
    origin !== 'default' && category.id !== 'car' && (category.id === 'private' || !isBalanceAccount(category.account))
  );
}

export function memoryOfEvent(form: EventForm, proposal: Proposal): VendorMemory {
  const { chosen, treatment } = proposal;
  const edited = form.rows && form.direction === 'purchase' ? lessonOfRows(form.rows) : undefined;
  const choice = chosen && isHabit(chosen) ? { category: chosen.category.id, account: chosen.account } : {};
  return {
    name: proposal.counterparty,
    lastUsed: proposal.date ?? '',
    vatNumber: form.vatNumber,
    // A lost receipt or a card slip says nothing of how the vendor's next one will look.
    treatment: treatment === 'no-vat' && !form.treatment ? undefined : treatment,
    hadVat: hasVat(form),
    ...choice,
    ...(edited?.account !== undefined && edited.account !== chosen?.category.account && { account: edited.account }),
  };
}
