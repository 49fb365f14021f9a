'use dom';

import type { Bridge } from '@bookkeeping/reader/remote/bridge';
import { runInWebView } from '@bookkeeping/reader/web/web-view';
import type { DOMProps } from 'expo/dom';
import { useEffect } from 'react';

interface Props extends Bridge {
  readonly dom?: DOMProps;
}

/** A page has one worker for its whole life, however often the app sends it new props. */
let started = false;

export default function ReaderPage({ takeRequest, sendReply }: Props): null {
  useEffect(() => {
    if (started) return;
    started = true;
    void runInWebView(`${process.env.EXPO_BASE_URL ?? ''}reader`, { takeRequest, sendReply });
  }, [takeRequest, sendReply]);
  return null;
}
