import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';
import { BackgroundReading } from './background-reading';
import { CorrectButton, ScanButtons, useWaitingCount, WaitingRow } from './ways-in';

declare module '../../navigation/routes' {
  interface Screens {
    Capture: { readonly denied?: 'camera' | 'photos' } | undefined;
    Review: { readonly draftId: string };
    Correct: { readonly verificationId: string };
  }
}

export const capture: Feature = {
  screens: {
    Capture: { path: 'capture', Component: later(async () => (await import('./screens')).CaptureScreen) },
    Review: { path: 'review/:draftId', Component: later(async () => (await import('./screens')).ReviewScreen) },
    Correct: {
      path: 'correct/:verificationId',
      Component: later(async () => (await import('./screens')).CorrectScreen),
    },
  },
  tabs: { Inbox: { Component: later(async () => (await import('./screens')).InboxScreen), useBadge: useWaitingCount } },
  slots: {
    homeActions: [{ order: 10, Component: ScanButtons }],
    homeTodo: [{ order: 10, Component: WaitingRow }],
    verificationActions: [{ order: 10, Component: CorrectButton }],
    background: [{ order: 10, Component: BackgroundReading }],
  },
};
