import type { Feature } from '../../navigation/feature';

export const entries: Feature = {};
