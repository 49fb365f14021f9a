import type { Feature } from '../../navigation/feature';

export const bank: Feature = {};
