import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';

declare module '../../navigation/routes' {
  interface Screens {
    Onboarding: undefined;
  }
}

export const onboarding: Feature = {
  screens: {
    Onboarding: {
      path: 'start',
      withoutBooks: true,
      Component: later(async () => (await import('./onboarding-screen')).OnboardingScreen),
    },
  },
};
