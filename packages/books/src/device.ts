import type { Scope } from './books.ts';
import { NUMBERING, ONLY } from './collections.ts';
import { getItem } from './items.ts';
import { ownDeviceId } from './log/own-device.ts';

export interface Devices {
  readonly own: string;
  /** Unknown while the record that names it has not arrived. */
  readonly numbering: string | undefined;
}

export async function devicesOf(scope: Scope): Promise<Devices> {
  return { own: await ownDeviceId(scope), numbering: (await getItem(scope, NUMBERING, ONLY))?.value.device };
}
