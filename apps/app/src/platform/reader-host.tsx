import { type Bridge, createBridge } from '@bookkeeping/reader/remote/bridge';
import type { Connect } from '@bookkeeping/reader/remote/messages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from '../ui/store.ts';
import ReaderPage from './reader-page.tsx';

interface Session {
  /** A new key gives a new web view. */
  readonly key: number;
  readonly bridge: Bridge;
  onKilled(): void;
}

const session = createStore<Session | undefined>(undefined);
let lastKey = 0;

export const connectWebView: Connect = (onReply) => {
  const bridge = createBridge(onReply);
  session.set({
    key: ++lastKey,
    bridge,
    onKilled: () => onReply({ type: 'crash', message: 'the system ended its web view' }),
  });
  return { send: bridge.send, close: () => session.set(undefined) };
};

/** Hermes has no WebAssembly, so the reader runs in a hidden web view that exists only while it is needed. */
export function ReaderHost(): ReactElement | null {
  const shown = useStore(session);
  if (!shown) return null;
  return (
    <View style={styles.hidden} aria-hidden>
      <ReaderPage
        key={shown.key}
        takeRequest={shown.bridge.takeRequest}
        sendReply={shown.bridge.sendReply}
        dom={{ onContentProcessDidTerminate: shown.onKilled, onRenderProcessGone: shown.onKilled }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not of zero size, since the system may suspend a web view that is not on the screen.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
