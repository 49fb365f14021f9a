import type { Feature } from '../navigation/feature';
import { accounts } from './accounts/feature';
import { capture } from './capture/feature';
import { entries } from './entries/feature';
import { home } from './home/feature';
import { more } from './more/feature';
import { onboarding } from './onboarding/feature';
import { reports } from './reports/feature';
import { settings } from './settings/feature';
import { verifications } from './verifications/feature';
import { years } from './years/feature';

export const FEATURES: readonly Feature[] = [
  onboarding,
  home,
  capture,
  entries,
  verifications,
  accounts,
  years,
  reports,
  more,
  settings,
];
