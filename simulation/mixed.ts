import assert from 'node:assert/strict';
import { ACCOUNTS, COMPANY, ONLY } from '@bookkeeping/books/collections';
import { change } from '@bookkeeping/books/items';
import { listClashes } from '@bookkeeping/books/queries/clashes';
import { listSeries } from '@bookkeeping/books/queries/series';
import { listYears } from '@bookkeeping/books/queries/years';
import { YEAR_2026 } from '../test-support/books.ts';
import type { Backup, Device } from './device.ts';
import { checkPromises } from './promises.ts';
import { World } from './world.ts';

const FIRST_QUARTER = { start: '2026-01-01', end: '2026-03-31' };
const LATER_YEARS = [
  { start: '2027-01-01', end: '2027-12-31' },
  { start: '2027-01-01', end: '2027-06-30' },
  { start: '2027-03-01', end: '2028-02-29' },
];
const DATES = ['2026-03-04', '2026-03-04', '2026-11-30', '2027-05-05'];
const MOST_DEVICES = 5;

type Step = (device: Device, world: World, backups: Backup[]) => Promise<unknown> | undefined;
type Weighted = readonly [weight: number, step: Step];

const someYear = async (device: Device, { random }: World): Promise<typeof YEAR_2026> =>
  random.pick((await listYears(device.books)).filter(({ superseded }) => !superseded)) ?? YEAR_2026;

const EVERYDAY: readonly Weighted[] = [
  [12, (device) => device.sync()],
  [8, (device, { random }) => device.approve(`receipt ${random.whole(1, 8)}`, random.pick(DATES))],
  [4, async (device, { random }) => device.correct(random.pick(await device.verifications())?.id, random.chance(0.5))],
  [1, async (device, world) => device.closeYear(await someYear(device, world))],
  [1, (device) => device.file(FIRST_QUARTER)],
  [1, async (device, world) => device.stateOpening(await someYear(device, world))],
  [1, (device) => device.import('books.se')],
  [2, (device, { random }) => device.addYear(random.pick(LATER_YEARS))],
  [1, (device, { random }) => device.set(change(COMPANY, ONLY, { town: random.pick(['Umeå', 'Lund', undefined]) }))],
  [1, (device, { random }) => device.set(change(ACCOUNTS, '3010', { name: device.name, hidden: random.chance(0.5) }))],
  [1, async (_, { cloud }) => cloud.decay()],
];

const UPHEAVALS: readonly Weighted[] = [
  [3, (device, world) => device.giveNumberingTo(world.random.chance(0.6) ? device : world.random.pick(world.devices))],
  [3, (device) => device.mend()],
  [1, async (device, { random }, backups) => backups.push(device.backup(random.chance(0.5)))],
  [1, (_, world, backups) => (world.devices.length < MOST_DEVICES ? world.add(world.random.pick(backups)) : undefined)],
  [1, async (_, world) => world.devices.length < MOST_DEVICES && (await world.add()).onboard()],
  [1, async (device, world) => world.devices.length > 1 && world.lose(device)],
  [1, async (_, { cloud, random }) => random.chance(0.3) && cloud.files.clear()],
];

/** One random history. In a quarter of them one device numbers throughout, and then nothing may clash. */
export async function runSeed(seed: number): Promise<void> {
  const world = new World(seed);
  const { random } = world;
  const steady = random.chance(0.25);
  const steps = [...EVERYDAY, ...(steady ? [] : UPHEAVALS)].flatMap(([weight, step]) => Array<Step>(weight).fill(step));
  const backups: Backup[] = [];
  try {
    await world.found(random.whole(2, 4));
    world.cloud.hostile = true;
    for (let left = random.whole(15, 70); left > 0; left--) {
      const device = random.pick(world.devices);
      await ((await device.hasCompany()) ? random.pick(steps)(device, world, backups) : device.sync());
    }
    if (steady) {
      await world.settle();
      const { books } = random.pick(world.devices);
      assert.deepEqual(await listClashes(books), [], 'one numbering device passed a clash');
      assert(new Set((await listSeries(books)).map(({ device }) => device)).size <= 1, 'a second series appeared');
    }
    await checkPromises(world);
  } catch (cause) {
    throw new Error(`Seed ${seed} breaks a promise`, { cause });
  } finally {
    world.close();
  }
}
