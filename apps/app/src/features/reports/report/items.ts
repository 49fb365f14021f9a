import type { Report, ReportColumn, ReportLine, Wording } from '@bookkeeping/ledger/report/report';

export interface HeadingItem {
  readonly kind: 'heading';
  readonly heading?: Wording;
  /** Given when the section has lines to head. */
  readonly columns?: readonly ReportColumn[];
}

export interface LineItem {
  readonly kind: 'line';
  readonly line: ReportLine;
  readonly columns: readonly ReportColumn[];
  /** One of the accounts that make up the line above. */
  readonly part?: boolean;
}

type Unkeyed = HeadingItem | LineItem | { readonly kind: 'paragraph'; readonly text: Wording };
export type Item = Unkeyed & { readonly key: string };

/** A report as one flat list, so that a long one can be drawn a screenful at a time. */
export function itemsOf(report: Report, withParts: boolean): Item[] {
  const items = report.sections.flatMap(
    ({ heading, paragraphs = [], columns = report.columns, lines }, index): Unkeyed[] => [
      ...(heading !== undefined || index === 0
        ? [{ kind: 'heading' as const, heading, columns: lines.length > 0 ? columns : undefined }]
        : []),
      ...paragraphs.map((text) => ({ kind: 'paragraph' as const, text })),
      ...lines.flatMap((line): LineItem[] => [
        { kind: 'line', line, columns },
        ...((withParts && line.parts) || []).map((part) => ({
          kind: 'line' as const,
          line: part,
          columns,
          part: true,
        })),
      ]),
    ],
  );
  return items.map((item, index) => ({ ...item, key: String(index) }));
}

export function isAmount({ kind }: ReportColumn): boolean {
  return kind === 'ore' || kind === 'kronor';
}

/** Last year's column: its figures have verifications of their own. */
export function comparedColumn(columns: readonly ReportColumn[]): number {
  const own = columns.findIndex(({ period }) => period);
  return own === -1 ? -1 : columns.findIndex(({ period }, index) => period && index > own);
}
