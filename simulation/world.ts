import { recordTexts } from '@bookkeeping/books/queries/history';
import { Random } from '../bench/receipts/random.ts';
import { Cloud } from './cloud.ts';
import { type Backup, Device } from './device.ts';
import { Witness } from './witness.ts';

/** Devices and a cloud whose every choice follows from one seed. */
export class World {
  readonly random: Random;
  readonly cloud: Cloud;
  readonly witness = new Witness();
  devices: Device[] = [];
  /** A device has been lost, so records may be gone for good. */
  hasLost = false;
  /** A device id has been copied, so a number may have been given twice. */
  hasCloned = false;
  #started = 0;
  #clock = 0;

  constructor(seed: number) {
    this.random = new Random(seed);
    this.cloud = new Cloud(this.random);
  }

  tick(): number {
    this.#clock += this.random.whole(0, 2);
    return this.#clock;
  }

  newId(): string {
    const word = (): string => this.random.whole(0, 0xffffffff).toString(16).padStart(8, '0');
    return word() + word();
  }

  async add(backup?: Backup): Promise<Device> {
    const device = await Device.start(this, `device ${++this.#started}`, backup);
    this.hasCloned ||= backup?.hostId !== undefined;
    this.devices.push(device);
    return device;
  }

  lose(device: Device): void {
    this.hasLost = true;
    this.devices = this.devices.filter((other) => other !== device);
    device.close();
  }

  /** The first is onboarded, and the others have joined it. */
  async found(count: number): Promise<Device[]> {
    await (await this.add()).onboard();
    while (this.devices.length < count) await this.add();
    await this.settle();
    return [...this.devices];
  }

  /** Calms the cloud and syncs every device until nothing more happens. */
  async settle(): Promise<void> {
    this.cloud.hostile = false;
    for (let round = 0, before = ''; round < 12; round++) {
      const sizes = [];
      for (const device of this.devices) {
        await device.sync();
        sizes.push((await recordTexts(device.books)).length);
      }
      const after = `${sizes} ${this.cloud.files.size}`;
      if (after === before) return;
      before = after;
    }
    throw new Error('The devices never stop writing');
  }

  close(): void {
    for (const device of this.devices) device.close();
  }
}
