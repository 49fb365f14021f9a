import type { Feature } from '../../navigation/feature';

export const yearEnd: Feature = {};
