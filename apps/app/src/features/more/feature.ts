import type { Feature } from '../../navigation/feature';
import { MoreScreen } from './more-screen';

export const more: Feature = { tabs: { More: { Component: MoreScreen } } };
