import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Other people's documents and SIE files lie beside the checkout, never in it. */
export const SHARED = fileURLToPath(new URL('../../shared', import.meta.url));

/** For `describe.skipIf(samplesMissing)`, so that the run says what it skipped. */
export const samplesMissing = !existsSync(join(SHARED, 'samples'));

export const samplePath = (...parts: string[]): string => join(SHARED, 'samples', ...parts);
