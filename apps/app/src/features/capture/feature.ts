import type { Feature } from '../../navigation/feature';

export const capture: Feature = {};
