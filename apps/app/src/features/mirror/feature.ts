import type { Feature } from '../../navigation/feature';

export const mirror: Feature = {};
