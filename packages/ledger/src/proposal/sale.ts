import type { Chart } from '../chart/chart.ts';
import { type Row, rowOn } from '../entry/row.ts';
import { negate, sum } from '../money.ts';
import type { Refusal } from '../refusal.ts';
import type { VatBox } from '../vat/boxes.ts';
import { parseBuyerNumber } from '../vat/buyer-number.ts';
import { isSwedishVatRate } from '../vat/rates.ts';
import type { Band } from './bands.ts';
import type { EventFacts, Part } from './event-facts.ts';
import { refuse } from './refusals.ts';
import { OUTPUT_VAT, RATE_STEP } from './rows.ts';
import { needsBuyerVatNumber, type SaleTreatment } from './treatments.ts';

const EXEMPT_SALES = 3004;
const OSS_VAT = 2670;

const WITHOUT_VAT: Record<Exclude<SaleTreatment, 'sale-domestic' | 'sale-oss'>, [account: number, box: VatBox]> = {
  'sale-exempt': [EXEMPT_SALES, '42'],
  'sale-eu-service': [3308, '39'],
  'sale-eu-goods': [3108, '35'],
  'sale-non-eu-service': [3305, '40'],
  'sale-export': [3105, '36'],
  'sale-reverse-charge': [3231, '41'],
};

/** The credit side of a sale in Sweden at one rate. */
export function domesticSaleRows(chart: Chart, { rate, gross, vat }: Band, account?: number): Row[] {
  if (!isSwedishVatRate(rate)) return [{ account: EXEMPT_SALES, amount: negate(gross), vatBox: '42' }];
  const standard = account === undefined || (account >= 3001 && account <= EXEMPT_SALES);
  return [
    { account: standard ? 3001 + RATE_STEP[rate] : account, amount: vat - gross, vatBox: '05' },
    rowOn(chart, OUTPUT_VAT[rate], negate(vat)),
  ];
}

/** The credit side of a sale. The rows add up to its price. */
export function saleRows(
  facts: EventFacts,
  treatment: SaleTreatment,
  { bands, account, category }: Part,
): Row[] | Refusal {
  const { form, context, registered } = facts;
  const [price, vat] = [sum(bands.map(({ gross }) => gross)), sum(bands.map((band) => band.vat))];
  if (treatment === 'sale-domestic') {
    if (vat === 0 || bands.some((band) => band.vat !== 0 && !isSwedishVatRate(band.rate)))
      return refuse.vatRateUnknown();
    return bands.flatMap((band) => domesticSaleRows(context.chart, band, account));
  }
  if (treatment === 'sale-oss') {
    // Reported in the OSS return, so in no box of the Swedish one.
    return [
      { account: account ?? (category.supply === 'goods' ? 3100 : 3300), amount: vat - price },
      { account: OSS_VAT, amount: negate(vat) },
    ];
  }
  const [standard, vatBox] = WITHOUT_VAT[treatment];
  const euCustomerVat = needsBuyerVatNumber(treatment) && parseBuyerNumber(form.vatNumber ?? '');
  const own = account !== undefined && account === form.account ? account : standard;
  return [
    {
      account: own,
      amount: negate(price),
      ...((registered || treatment !== 'sale-exempt') && { vatBox }),
      ...(euCustomerVat && { euCustomerVat }),
    },
  ];
}
