import type { Scope, Writing } from '../books.ts';
import { getLocal, setLocal } from '../local.ts';

interface NewId {
  /** A restored backup has the stored id but another host id, and is then a new device. */
  readonly hostId: string;
  readonly id: string;
}

const KEY = 'device';

export async function ownDeviceId(scope: Scope): Promise<string> {
  const taken = await getLocal<NewId>(scope, KEY);
  return taken?.hostId === scope.host.deviceId ? taken.id : scope.host.deviceId;
}

/** For a device that has met a copy of itself. */
export async function takeNewDeviceId(tx: Writing): Promise<string> {
  const id = tx.host.randomId();
  await setLocal(tx, KEY, { hostId: tx.host.deviceId, id } satisfies NewId);
  return id;
}
