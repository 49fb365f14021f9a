import type { EventForm, TemplateValues } from '@bookkeeping/ledger/proposal/form';
import type { WorkedYearName } from './worked-years.ts';

// What a user would choose and type for each event, beyond its date, name, total, printed VAT and who paid.
// Every amount stands in the event's own text or on its document. No account is named.

export type Answer =
  { readonly event: Partial<EventForm> } | { readonly template: string; readonly values?: TemplateValues };

const bought = (category: string, more: Partial<EventForm> = {}): Answer => ({ event: { category, ...more } });
const template = (id: string, values?: TemplateValues): Answer => ({ template: id, values });

/** A web shop's monthly report: the sales before VAT at 25, 12 and 6 %, and the fee. */
const report = (net25: number, net12: number, net6: number, fee: number): Answer =>
  template('salesReport', { net25, net12, net6, fee });

/** By verification number. An event without a line needs no answer: a known vendor, a plain sale, a payment. */
// biome-ignore format: one line per event
export const ANSWERS: Record<WorkedYearName, Readonly<Record<string, Answer>>> = {
  'sole-2026': {
    2: template('payOldInvoice'),
    3: template('oldInvoicePaid'),
    5: bought('software', { country: 'IE' }),
    7: bought('software', { country: 'US' }),
    8: template('taxPayment', { vat: 31240_00 }),
    9: bought('computer'),
    10: bought('computer'),
    11: template('withdrawal'),
    15: bought('meal', { persons: 2 }),
    16: template('withdrawal'),
    19: bought('refreshments', { persons: 6 }),
    21: bought('refreshments', { persons: 6, rounding: -30, splits: [{ category: 'consumables', amount: 24_90, vatRate: 25 }] }),
    22: bought('phone'),
    26: bought('tickets'),
    27: template('taxPayment', { vat: 29691_00 }),
    29: bought('hotel', { country: 'DE', vatLines: [{ rate: 7, amount: 26_95 }] }),
    31: template('withdrawal'),
    36: template('withdrawal'),
    40: bought('private'),
    42: template('taxPayment', { vat: 35807_00 }),
    43: bought('office', { vatLines: [{ rate: 25, amount: null }] }),
    44: template('withdrawal'),
    46: bought('books'),
    49: bought('hosting', { country: 'US' }),
    50: { event: { treatment: 'sale-non-eu-service' } },
    54: bought('meal', { persons: 3 }),
    55: bought('parking'),
    56: template('withdrawal'),
    57: bought('fine'),
    59: template('taxPayment', { vat: 31014_00 }),
    62: template('withdrawal'),
    63: template('bankFee'),
    64: template('interestEarned'),
  },
  'ab-2025-26': {
    3: bought('rent'),
    4: template('servicePayout'),
    5: template('payOldInvoice'),
    6: template('oldInvoicePaid'),
    7: report(41230_40, 14210_71, 3105_66, 1229_48),
    8: bought('resale', { rounding: 22 }),
    9: template('taxAccount', { vat: 27914_00, earlierTax: 2200_00, preliminary: 2400_00 }),
    11: report(47894_40, 15882_14, 3820_75, 1419_54),
    12: bought('resale', { country: 'DE' }),
    14: { event: { category: 'soldGoods' } },
    15: bought('resale', { country: 'JP' }),
    16: report(56312_80, 19403_57, 4716_04, 1689_08),
    21: bought('resaleFood', { country: 'NL' }),
    23: template('customsBill', { value: 73476_00, duty: 6245_00 }),
    24: bought('accounting', { splits: [{ category: 'reservedFee', amount: 15000_00 }] }),
    25: report(63108_00, 22951_79, 5339_62, 1919_39),
    28: template('taxAccount', { vat: 20362_00, preliminary: 7200_00 }),
    30: template('generalMeeting', { result: 118406_20, dividend: 60000_00 }),
    32: template('dividendPayout', { expenses: 3686_25 }),
    33: report(118466_40, 38120_54, 12408_49, 3548_90),
    34: bought('advertising', { country: 'IE' }),
    35: { event: { category: 'soldGoods', treatment: 'sale-export' } },
    36: bought('meal', { persons: 3 }),
    37: template('ownerSalary', { amount: 120000_00, tax: 36000_00 }),
    38: bought('freight'),
    39: report(142790_40, 51266_96, 18773_58, 4469_45),
    44: bought('software', { country: 'CA' }),
    45: template('taxAccount', { withheld: 36000_00, employerFees: 37704_00, preliminary: 4800_00 }),
    46: report(44518_40, 17045_54, 3386_79, 1363_97),
    47: { event: { category: 'soldGoods' } },
    48: template('taxAccount', { vat: 81471_00, preliminary: 2400_00 }),
    49: report(46903_20, 16330_36, 2954_72, 1389_95),
    52: { event: { vatLines: [{ rate: 25, amount: 2103_10, net: 8412_40 }, { rate: 12, amount: 628_38, net: 5236_50 }, { rate: 6, amount: 131_40, net: 2190_00 }] } },
    53: report(54271_20, 20118_75, 4122_64, 1648_76),
    56: bought('fuel'),
    58: report(52664_00, 0, 21437_74 + 3971_70, 1639_54),
    59: template('taxAccount', { vat: 44878_00, preliminary: 7200_00 }),
    61: report(61385_60, 0, 22806_60 + 5081_13, 1874_74),
    63: template('taxAccount', { earlierTax: 3920_00, preliminary: 2400_00 }),
    65: template('ownerSalary', { amount: 110000_00, tax: 33000_00 }),
    67: template('salesReport', { net25: 57120_80, net6: 19564_15 + 4254_72, fee: 1699_73, to: 'service' }),
    68: template('bankFee'),
    69: template('taxInterest', { earned: 94_00 }),
  },
};
