import type { Scope } from '@bookkeeping/books/books';
import type { HashedRecord } from '@bookkeeping/books/log/record';
import { history } from '@bookkeeping/books/queries/history';
import { seriesCode } from '@bookkeeping/books/queries/series';
import { overlaps, type Period } from '@bookkeeping/ledger/dates';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { swedishTime } from '@bookkeeping/ledger/report/records/time';
import type { Report, ReportLine } from '@bookkeeping/ledger/report/report';
import { describeChanges } from './history-changes.ts';
import { describeEntry, describeUnnumbered, type Happening } from './history-entries.ts';

function entryOf({ body }: HashedRecord): Entry | undefined {
  return 'entry' in body ? body.entry : undefined;
}

function describe({ body }: HashedRecord): Happening[] {
  const type: string = body.type;
  if (body.type === 'fields') return describeChanges(body.changes).map((text) => ({ text }));
  if (body.type === 'number') return describeEntry(body);
  if (body.type === 'waiting' || body.type === 'return') return [describeUnnumbered(body)];
  return [{ text: { sv: `En post av slaget ”${type}” lades till.`, en: `A record of the kind “${type}” was added.` } }];
}

/** The period's own entries, and all other changes from its first day until its books were locked. */
function concerning(records: readonly HashedRecord[], period: Period): HashedRecord[] {
  const isOwn = (entry: Entry | undefined): boolean => entry !== undefined && overlaps(entry.year, period);
  const last = records.filter((record) => isOwn(entryOf(record))).pop();
  const lockedAt = last && entryOf(last)?.act.kind === 'closing' ? last.stamp : Number.POSITIVE_INFINITY;
  return records.filter((record) => {
    const entry = entryOf(record);
    if (entry) return isOwn(entry);
    const day = swedishTime(new Date(record.time)).slice(0, 10);
    return day >= period.start && (day <= period.end || record.stamp <= lockedAt);
  });
}

/** Behandlingshistorik (BFL 5:11): what was added to the books or changed how they are kept, and when. */
export async function processingHistory(scope: Scope, period: Period): Promise<Report> {
  const lines = concerning(await history(scope), period).flatMap((record): ReportLine[] => {
    const time = swedishTime(new Date(record.time));
    const who = entryOf(record)?.registeredBy ?? null;
    return describe(record).map(({ text, behind }) => ({
      cells: [time, text, who, seriesCode(record.device)],
      behind,
    }));
  });
  return {
    title: { sv: 'Behandlingshistorik', en: 'Processing history' },
    period,
    columns: [
      { heading: { sv: 'Tid', en: 'Time' }, kind: 'date' },
      { heading: { sv: 'Händelse', en: 'Event' }, kind: 'text' },
      { heading: { sv: 'Av', en: 'By' }, kind: 'code' },
      { heading: { sv: 'Enhet', en: 'Device' }, kind: 'code' },
    ],
    sections: [{ lines }],
    notes: [],
  };
}
