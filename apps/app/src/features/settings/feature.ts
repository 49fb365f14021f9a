import type { Feature } from '../../navigation/feature';

export const settings: Feature = {};
