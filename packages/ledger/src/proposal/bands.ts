import { type Ore, share, sum } from '../money.ts';
import type { Refusal } from '../refusal.ts';
import { SWEDISH_VAT_RATES, vatInside, vatOnTop } from '../vat/rates.ts';
import type { EventForm, FormVatLine } from './form.ts';
import { refuse } from './refusals.ts';

/** The part of a document that has one VAT rate. What has no VAT is the band with rate 0. */
export interface Band {
  readonly rate: number | null;
  readonly gross: Ore;
  readonly vat: Ore;
}

export interface Breakdown {
  /** With the rounding they add up to the total. */
  readonly bands: readonly Band[];
  readonly rounding: Ore;
}

const ONE_KRONA = 100;

/** The Swedish rate that gives about this VAT, where the document prints none. */
function impliedRate(vat: Ore, gross: Ore): number | null {
  return SWEDISH_VAT_RATES.find((rate) => Math.abs(vatInside(gross, rate) - vat) <= 10 + Math.abs(vat) / 200) ?? null;
}

function bandOf({ rate, amount, net }: FormVatLine, taxed: Ore): Band {
  const vat = amount ?? (net === undefined ? vatInside(taxed, rate ?? 0) : vatOnTop(net, rate ?? 0));
  if (net !== undefined) return { rate: rate ?? impliedRate(vat, net + vat), vat, gross: net + vat };
  if (amount === null || !rate) return { rate: rate ?? impliedRate(vat, taxed), vat, gross: taxed };
  return { rate, vat, gross: vat + share(vat, 100, rate) };
}

/** A till's own rounding of each item is no öre rounding, so it takes a printed net, or an invoice of our own. */
function impliedRounding(form: EventForm, lines: readonly FormVatLine[], left: Ore): Ore {
  if (lines.length === 0 || Math.abs(left) >= ONE_KRONA || (form.total ?? 0) % ONE_KRONA !== 0) return 0;
  if (lines.every(({ net }) => net !== undefined)) return left;
  const uncertainty = sum(lines.map(({ rate }) => Math.ceil(50 / (rate || 6))));
  return form.direction === 'sale' && Math.abs(left) > uncertainty ? left : 0;
}

/** Gives what is left to the largest band, as a net worked out from its VAT is never exact. */
export function withRest(bands: readonly Band[], rest: Ore): Band[] {
  const largest = Math.max(...bands.map(({ gross }) => Math.abs(gross)));
  const taker = bands.findIndex(({ gross }) => Math.abs(gross) === largest);
  return bands.map((band, index) => (index === taker ? { ...band, gross: band.gross + rest } : band));
}

/** A return is often printed with its VAT unsigned. */
function signedLike(total: Ore, lines: readonly FormVatLine[]): readonly FormVatLine[] {
  if (total > 0 || lines.some(({ amount }) => (amount ?? 0) < 0)) return lines;
  return lines.map(({ rate, amount, net }) => ({ rate, amount: amount && -amount, net: net && -Math.abs(net) }));
}

/** A document's total by VAT rate, in its own currency. The printed VAT is never changed. */
export function breakDown(form: EventForm, total: Ore): Breakdown | Refusal {
  const lines = signedLike(
    total,
    form.vatLines.filter(({ rate, amount }) => amount ?? rate),
  );
  if (lines.length > 1 && lines.some(({ amount, net }) => amount === null && net === undefined)) {
    return refuse.vatIncomplete();
  }
  const tip = form.tip ?? 0;
  const taxed = total - tip - (form.rounding ?? 0);
  const printed = lines.map((line) => bandOf(line, lines.length > 1 && !line.rate ? (line.amount ?? 0) : taxed));
  const vat = sum(printed.map((band) => band.vat));
  if (Math.abs(vat) >= Math.abs(total) || vat * total < 0) return refuse.vatTooLarge();

  const left = taxed - sum(printed.map(({ gross }) => gross));
  const found = form.rounding === undefined ? impliedRounding(form, lines, left) : 0;
  const rest = left - found;
  const untaxed = printed.length === 0 || rest * Math.sign(total) >= ONE_KRONA ? rest : 0;
  const bands = [...withRest(printed, rest - untaxed), { rate: 0, vat: 0, gross: untaxed + tip }];
  return { bands: bands.filter(({ gross, vat }) => gross !== 0 || vat !== 0), rounding: (form.rounding ?? 0) + found };
}

/** Shares out an amount by weight, so that the shares add up to it exactly. */
export function shareOut(amount: Ore, weights: readonly Ore[]): Ore[] {
  const whole = sum(weights);
  let [weighed, given] = [0, 0];
  return weights.map((weight, index) => {
    weighed += weight;
    const upTo = whole === 0 ? (index === 0 ? amount : given) : share(amount, weighed, whole);
    const part = upTo - given;
    given = upTo;
    return part;
  });
}

/** The bands in SEK, adding up to `gross` and holding `vat`. */
export function inSek(bands: readonly Band[], gross: Ore, vat: Ore): Band[] {
  const grosses = shareOut(
    gross,
    bands.map((band) => band.gross),
  );
  const vats = shareOut(
    vat,
    bands.map((band) => band.vat),
  );
  return bands.map(({ rate }, index) => ({ rate, gross: grosses[index] ?? 0, vat: vats[index] ?? 0 }));
}

/** Takes a part out of the bands, with its share of the printed VAT. Nothing if they do not hold that much. */
export function takeFrom(
  bands: readonly Band[],
  amount: Ore,
  rate?: number,
): { taken: Band[]; left: Band[] } | undefined {
  const wanted = bands.some((band) => band.rate === rate) ? rate : undefined;
  const weights = bands.map((band) => (wanted === undefined || band.rate === wanted ? band.gross : 0));
  const available = sum(weights);
  if (Math.abs(amount) > Math.abs(available) + ONE_KRONA) return undefined;
  const grosses = shareOut(Math.sign(available) * Math.min(Math.abs(amount), Math.abs(available)), weights);
  const taken = bands.map((band, index) => {
    const gross = grosses[index] ?? 0;
    return { rate: band.rate, gross, vat: band.gross === 0 ? 0 : share(band.vat, gross, band.gross) };
  });
  const left = bands.map(({ rate, gross, vat }, index) => ({
    rate,
    gross: gross - (taken[index]?.gross ?? 0),
    vat: vat - (taken[index]?.vat ?? 0),
  }));
  return { taken, left };
}
