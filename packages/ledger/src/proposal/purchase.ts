import { type Row, rowOn } from '../entry/row.ts';
import { yearOf } from '../fiscal-year.ts';
import { negate, type Ore, share, sum } from '../money.ts';
import { vatOnTop } from '../vat/rates.ts';
import { type Band, shareOut } from './bands.ts';
import { regionOf } from './choose.ts';
import type { EventFacts, Part } from './event-facts.ts';
import { equipmentLimit } from './limits.ts';
import { ownerAccount } from './payer.ts';
import { type ReverseCharge, reverseChargeOf } from './reverse-charge.ts';
import type { PurchaseTreatment } from './treatments.ts';

const INPUT_VAT = 2641;
/** Goods without a VAT box: an import until its customs bill comes, and the other side of a base. */
export const GOODS_WITHOUT_BOX = 4000;

/** The host and one guest: the fewest that representation can be, so the lowest deduction. */
const FEWEST_PERSONS = 2;

export function personsOf({ form }: Pick<EventFacts, 'form'>): number {
  return Math.max(1, Math.floor(form.persons || FEWEST_PERSONS));
}

function atMost(amount: Ore, limit: Ore): Ore {
  return Math.sign(amount) * Math.min(Math.abs(amount), Math.abs(limit)) + 0;
}

/** The limit is shared between the rates in proportion to what was bought at each. */
function representationVat(bands: readonly Band[], limit: Ore): Ore {
  const taxed = bands.filter(({ vat }) => vat !== 0);
  const nets = taxed.map(({ gross, vat }) => gross - vat);
  const [net, vat] = [sum(nets), sum(taxed.map((band) => band.vat))];
  if (Math.abs(net) <= limit) return vat;
  if (taxed.some(({ rate }) => !rate)) return share(vat, limit, Math.abs(net));
  const bases = shareOut(atMost(net, limit), nets);
  return atMost(sum(taxed.map(({ rate }, index) => vatOnTop(bases[index] ?? 0, rate ?? 0))), vat);
}

function deductibleVat(facts: EventFacts, { category, bands }: Part): Ore {
  const vat = sum(bands.map((band) => band.vat));
  if (!facts.registered || category.deduction === 'none') return 0;
  // ML 13:22-23
  if (category.deduction === 'half') return share(vat, 1, 2);
  const { representation } = category;
  return representation ? representationVat(bands, representation.vatBase * personsOf(facts)) : vat;
}

export function isAboveEquipmentLimit({ context, date }: EventFacts, cost: Ore): boolean {
  return Math.abs(cost) >= equipmentLimit(yearOf(date, context.years)?.end ?? date);
}

function naturalAccount(facts: EventFacts, { category, account }: Part, cost: Ore): number {
  const { form, context } = facts;
  if (category.id === 'private') return ownerAccount(context.company.form, 'out');
  const asset = !form.shortLived && isAboveEquipmentLimit(facts, cost) ? category.assetAccount : undefined;
  // Only an account chosen for this very purchase may keep costly equipment off the balance sheet.
  if (asset && (account === undefined || account !== form.account)) return asset;
  return account ?? (regionOf(form) === 'sweden' ? undefined : category.accountAbroad) ?? category.account;
}

/** A cost belongs in no box unless it is a base, whatever its account usually holds. */
function costRows(facts: EventFacts, part: Part, cost: Ore): Row[] {
  const account = naturalAccount(facts, part, cost);
  const { representation } = part.category;
  if (!representation) return [{ account, amount: cost }];
  // VAT that cannot be deducted comes on top of the limit.
  const net = sum(part.bands.map(({ gross, vat }) => gross - vat));
  const limit = representation.deductible * personsOf(facts);
  const allowed = Math.abs(net) <= limit ? cost : atMost(cost, limit);
  return [
    { account, amount: allowed },
    { account: representation.restAccount, amount: cost - allowed },
  ];
}

function reverseChargedRows(facts: EventFacts, part: Part, base: Ore, charge: ReverseCharge): Row[] {
  const { chart } = facts.context;
  const vat = vatOnTop(base, charge.rate);
  const taxedPart = { ...part, bands: [{ rate: charge.rate, gross: base + vat, vat }] };
  const deducted = deductibleVat(facts, taxedPart);
  const natural = naturalAccount(facts, part, base + vat - deducted);
  const vatRows = [rowOn(chart, charge.inputAccount, deducted), rowOn(chart, charge.outputAccount, negate(vat))];
  const baseRow = { account: charge.baseAccount, amount: base, vatBox: charge.box };
  if (natural < 3000 || part.category.representation) {
    const contra = { account: GOODS_WITHOUT_BOX, amount: negate(base) };
    return [...costRows(facts, taxedPart, base + vat - deducted), baseRow, contra, ...vatRows];
  }
  const notDeducted = { account: natural, amount: vat - deducted };
  return [{ ...baseRow, account: part.account ?? charge.baseAccount }, notDeducted, ...vatRows];
}

/** The debit side of one thing that was bought. The rows add up to its price. */
export function purchaseRows(facts: EventFacts, treatment: PurchaseTreatment, part: Part): Row[] {
  const price = sum(part.bands.map(({ gross }) => gross));
  const charge = reverseChargeOf(facts, treatment, part.category);
  if (charge) return reverseChargedRows(facts, part, price, charge);
  if (treatment === 'import' && part.category.resale) return [{ account: GOODS_WITHOUT_BOX, amount: price }];
  const deducted = treatment === 'swedish-vat' ? deductibleVat(facts, part) : 0;
  return [...costRows(facts, part, price - deducted), rowOn(facts.context.chart, INPUT_VAT, deducted)];
}
