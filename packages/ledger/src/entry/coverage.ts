/**
 * Stands for a set of verifications in two numbers that add up in any order. A filing or a closing
 * carries that of its period, and holds only while the books still give the same.
 */
export interface Coverage {
  readonly count: number;
  readonly checksum: number;
}

/** FNV-1a cut to 28 bits, so that the sum over 30 million ids stays exact. */
export function idChecksum(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 4;
}

export function coverAlso(coverage: Coverage, added: readonly { readonly id: string }[]): Coverage {
  return {
    count: coverage.count + added.length,
    checksum: added.reduce((total, { id }) => total + idChecksum(id), coverage.checksum),
  };
}

export function sameCoverage(one: Coverage, other: Coverage): boolean {
  return one.count === other.count && one.checksum === other.checksum;
}
