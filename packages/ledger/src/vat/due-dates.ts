import type { CompanyForm } from '../company.ts';
import { addMonths, type IsoDate, type Period, startOfMonth } from '../dates.ts';
import { filingRound, nextAnnual } from '../tax/due-dates.ts';
import { workingDayFrom } from '../tax/working-days.ts';
import type { VatBox } from './boxes.ts';
import type { VatPeriod } from './periods.ts';
import type { BoxSums } from './return.ts';

/** One foreign subscription is enough (SFL 26:33 a). */
const EU_TRADE_BOXES: readonly VatBox[] = ['20', '21', '22', '35', '37', '38', '39'];
const AB_YEARLY_DAYS = { 1: '12-12', 2: '01-17', 3: '04-12', 4: '08-17' };

/** "2027-02" */
function monthAfter(period: Period, months: number): string {
  return addMonths(startOfMonth(period.end), months).slice(0, 7);
}

function statutoryDay(period: VatPeriod, form: CompanyForm, sums: BoxSums): IsoDate {
  const month = monthAfter(period, 2);
  if (period.length !== 'year') return `${month}-${/-(01|08)$/.test(month) ? 17 : 12}`;
  if (EU_TRADE_BOXES.some((box) => sums[box])) return `${month}-${month.endsWith('-12') ? 27 : 26}`;
  return nextAnnual(period.end, form === 'sole' ? '05-12' : AB_YEARLY_DAYS[filingRound(period)]);
}

/** The last day to file and to pay, for a taxable base of up to 40 million kronor (SFL 26:26, 26:33-33 b). */
export function vatDue(period: VatPeriod, form: CompanyForm, sums: BoxSums): IsoDate {
  return workingDayFrom(statutoryDay(period, form, sums));
}

/** SFL 35:9 */
export function ecSalesDue(period: Period): IsoDate {
  return workingDayFrom(`${monthAfter(period, 1)}-25`);
}
