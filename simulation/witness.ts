import assert from 'node:assert/strict';
import type { Verification } from '@bookkeeping/ledger/entry/posting';

/** Remembers what each user has been shown, and objects as soon as a final number changes. */
export class Witness {
  /** By device: the ids of the entries that it acknowledged. */
  readonly approvals = new Map<string, string[]>();
  /** By device, then by verification: the final numbers that it has shown. */
  readonly #numbers = new Map<string, Map<string, number[]>>();

  approved(device: string, entryId: string): void {
    this.approvals.set(device, [...(this.approvals.get(device) ?? []), entryId]);
  }

  saw(device: string, verifications: readonly Verification[]): void {
    const now = new Map(
      verifications
        .filter(({ preliminary }) => !preliminary)
        .map(({ id, number, otherNumbers = [] }) => [id, [number, ...otherNumbers.map((other) => other.number)]]),
    );
    for (const [id, numbers] of this.#numbers.get(device) ?? []) {
      for (const number of numbers)
        assert(now.get(id)?.includes(number), `${device}: final number ${number} has changed`);
    }
    this.#numbers.set(device, now);
  }
}
