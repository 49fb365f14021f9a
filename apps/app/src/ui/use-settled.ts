import { useEffect, useState } from 'react';

const PAUSE_MS = 80;

/** The value once it has stopped changing, so that a search does not queue one query per letter. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
