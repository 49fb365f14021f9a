import { expect, it } from 'vitest';
import { runSeed } from './mixed.ts';

// Seeds 27 and 58 hold a harmed file of the right size, and equal preliminary numbers in two years.
it.each([...Array.from({ length: 20 }, (_, index) => index + 1), 27, 58])('holds the promises under seed %i', (seed) =>
  expect(runSeed(seed)).resolves.toBeUndefined(),
);
