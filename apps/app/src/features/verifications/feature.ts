import type { VerificationFilter } from '@bookkeeping/books/queries/filter';
import type { Feature } from '../../navigation/feature';

declare module '../../navigation/routes' {
  interface Screens {
    Verification: { readonly id: string };
    VerificationsOf: { readonly title: string; readonly filter: VerificationFilter };
  }
}

export const verifications: Feature = {};
