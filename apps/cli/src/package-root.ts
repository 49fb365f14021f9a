import { fileURLToPath } from 'node:url';

/** The bundle in apps/cli/dist lies as deep as this file, so the path holds for both. */
export const PACKAGE_ROOT = fileURLToPath(new URL('../../../', import.meta.url));
