import type { VerificationFilter } from '@bookkeeping/books/queries/filter';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';

declare module '../../navigation/routes' {
  interface Screens {
    Verification: { readonly id: string };
    VerificationsOf: { readonly title: string; readonly filter: VerificationFilter };
  }
}

export const verifications: Feature = {
  tabs: { Verifications: { Component: later(async () => (await import('./list-screens')).VerificationsScreen) } },
  screens: {
    Verification: {
      path: 'verifications/:id',
      Component: later(async () => (await import('./verification-screen')).VerificationScreen),
    },
    VerificationsOf: {
      path: 'selection',
      json: ['filter'],
      Component: later(async () => (await import('./list-screens')).VerificationsOfScreen),
    },
  },
};
