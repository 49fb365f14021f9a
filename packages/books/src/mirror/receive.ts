import { sql } from 'drizzle-orm';
import type { Scope, Writing } from '../books.ts';
import { DEVICES, NUMBERING, ONLY } from '../collections.ts';
import { devicesOf } from '../device.ts';
import { change, getItem, setFields } from '../items.ts';
import { takeNewDeviceId } from '../log/own-device.ts';
import type { StoredRecord } from '../log/record.ts';
import { storeRecords } from '../log/store.ts';
import { placeWaiting, withdrawPreliminary } from '../numbering.ts';
import { anyOf } from '../storage/bulk.ts';
import { records } from '../storage/schema.ts';

/** Where each of the known ones lies in the log. */
export async function positionsOf({ db }: Scope, hashes: readonly string[]): Promise<Map<string, number>> {
  return new Map(
    await db.values<[string, number]>(sql`select hash, position from ${records} where hash in ${anyOf(hashes)}`),
  );
}

/** Those that belong to these books and are not in them yet, once each. */
export async function unknownAmong(scope: Scope, offered: readonly StoredRecord[]): Promise<StoredRecord[]> {
  const own = new Map(offered.filter(({ company }) => company === scope.companyId).map((one) => [one.hash, one]));
  const known = await positionsOf(scope, [...own.keys()]);
  return [...own.values()].filter(({ hash }) => !known.has(hash));
}

/** Someone else writes under this device's id, so it moves to a new one with its name and its role. */
async function becomeNewDevice(tx: Writing, oldId: string): Promise<void> {
  const { numbering } = await devicesOf(tx);
  const name = (await getItem(tx, DEVICES, oldId))?.value.name;
  const device = await takeNewDeviceId(tx);
  await setFields(tx, [
    ...(name === undefined ? [] : [change(DEVICES, device, { name })]),
    ...(numbering === oldId ? [change(NUMBERING, ONLY, { device })] : []),
  ]);
}

/** Applies other devices' records, in any order and any number of times. It decides nothing. */
export async function receive(tx: Writing, offered: readonly StoredRecord[]): Promise<number> {
  const fresh = await unknownAmong(tx, offered);
  if (fresh.length === 0) return 0;
  const { own } = await devicesOf(tx);
  await withdrawPreliminary(tx);
  await storeRecords(tx, fresh);
  if (fresh.some(({ device }) => device === own)) await becomeNewDevice(tx, own);
  await placeWaiting(tx);
  return fresh.length;
}
