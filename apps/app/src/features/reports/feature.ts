import type { Feature } from '../../navigation/feature';

export const reports: Feature = {};
