import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionContext } from '../data/books';
import type { Session } from '../data/session';
import { FEATURES } from '../features/all';
import { FailureBoundary } from '../navigation/failure-boundary';
import { loadTheRest } from '../navigation/later';
import { Navigator } from '../navigation/navigator';
import { Features } from '../navigation/registry';
import { ReaderHost } from '../platform/reader';
import { ConfirmDialog } from '../ui/confirm';
import { OverlayOutlet, Overlays } from '../ui/overlays';
import { ToastBar } from '../ui/toast';
import { Startup } from './startup';

/** Long enough for the first screen to have drawn itself. */
const SETTLE_MS = 1000;

const OVERLAYS = (
  <>
    <ToastBar />
    <ConfirmDialog />
  </>
);

function OpenApp({ session }: { readonly session: Session }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(loadTheRest, SETTLE_MS);
    // It may be another day, or month, when the app comes back.
    const returning = AppState.addEventListener('change', (state) => state === 'active' && session.refresh());
    return () => {
      clearTimeout(timer);
      returning.remove();
      session.queries.clear();
    };
  }, [session]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queries}>
        <Features value={FEATURES}>
          <Overlays value={OVERLAYS}>
            <Navigator />
            <OverlayOutlet />
          </Overlays>
        </Features>
      </QueryClientProvider>
    </SessionContext>
  );
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FailureBoundary>
        <Startup>{(session) => <OpenApp session={session} />}</Startup>
      </FailureBoundary>
      <ReaderHost />
    </SafeAreaProvider>
  );
}
