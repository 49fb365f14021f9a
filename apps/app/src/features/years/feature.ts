import type { Feature } from '../../navigation/feature';

export const years: Feature = {};
