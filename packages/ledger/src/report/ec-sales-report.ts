import type { Period } from '../dates.ts';
import { formatMoney, sum, wholeKronor } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { EC_BOXES, EC_COLUMN_NAMES, type EcAmounts, type EcColumn, type EcSale, sumByBuyer } from '../vat/ec-sales.ts';
import type { Report, ReportNote } from './report.ts';
import { TITLES } from './titles.ts';

export interface EcSalesList {
  readonly report: Report;
  /** Whole kronor by VAT number. */
  readonly buyers: Readonly<Record<string, EcAmounts>>;
}

const HEADINGS: Record<EcColumn, Phrase> = {
  goods: { sv: 'Varor', en: 'Goods' },
  triangulation: { sv: 'Trepartshandel', en: 'Triangulation' },
  services: { sv: 'Tjänster', en: 'Services' },
};

function inKronor(amounts: EcAmounts): EcAmounts {
  return Object.fromEntries(Object.entries(amounts).map(([column, amount]) => [column, wholeKronor(amount)]));
}

export function missingBuyerNotes(sales: readonly EcSale[], level: ReportNote['level']): ReportNote[] {
  const ids = [...new Set(sales.filter(({ buyer }) => buyer === undefined).map((sale) => sale.verificationId))];
  if (ids.length === 0) return [];
  const text = {
    sv: `${ids.length === 1 ? 'En försäljning' : `${ids.length} försäljningar`} till företag i EU saknar köparens momsnummer.`,
    en: `${ids.length === 1 ? 'One sale to an EU business lacks' : `${ids.length} sales to EU businesses lack`} the buyer's VAT number.`,
  };
  return [{ level, text, remedy: 'buyerNumbers' }];
}

function unlistedNotes(sales: readonly EcSale[]): ReportNote[] {
  const unlisted = -sum(sales.filter(({ buyer }) => buyer === '').map(({ vatBase }) => vatBase));
  if (unlisted === 0) return [];
  const text = {
    sv: `${formatMoney(unlisted)} är sålt till köpare utan momsnummer. Det står i momsdeklarationen men inte här.`,
    en: `${formatMoney(unlisted)} was sold to buyers with no VAT number. It is in the VAT return but not here.`,
  };
  return [{ level: 'info', text, remedy: 'buyerNumbers' }];
}

export function ecSalesList(period: Period, sales: readonly EcSale[]): EcSalesList {
  const listed = [...sumByBuyer(sales.filter(({ buyer }) => buyer))].map(
    ([buyer, amounts]) => [buyer, inKronor(amounts)] as const,
  );
  const used = EC_COLUMN_NAMES.filter((column) => listed.some(([, amounts]) => column in amounts));
  const columns = used.length > 0 ? used : (['goods', 'services'] as const);
  const totals = columns.map((column) => sum(listed.map(([, amounts]) => amounts[column] ?? 0)));
  const behind = { period, vatBoxes: EC_BOXES };
  const lines = listed.map(([buyer, amounts]) => ({
    cells: [buyer, ...columns.map((column) => amounts[column] ?? null)],
    behind: { ...behind, buyer },
  }));
  return {
    buyers: Object.fromEntries(listed),
    report: {
      title: TITLES.ecSales,
      period,
      headline: { label: { sv: 'Sålt till företag i EU', en: 'Sold to EU businesses' }, amount: sum(totals) * 100 },
      columns: [
        { heading: { sv: 'Köparens momsnummer', en: "Buyer's VAT number" }, kind: 'text' },
        ...columns.map((column) => ({ heading: HEADINGS[column], kind: 'kronor' as const })),
      ],
      sections: [
        {
          heading: { sv: 'Köpare', en: 'Buyers' },
          lines: [...lines, { cells: [{ sv: 'Summa', en: 'Total' }, ...totals], emphasis: 'total', behind }],
        },
      ],
      notes: [...missingBuyerNotes(sales, 'fault'), ...unlistedNotes(sales)],
    },
  };
}
