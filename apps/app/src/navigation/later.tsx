import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code is fetched when it is first shown. Unlike `React.lazy`, it can try again
 * after a failure and never pauses once the code is there.
 */
export function later<Props extends object>(fetchComponent: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  async function load(): Promise<void> {
    Loaded ??= await fetchComponent();
  }
  loaders.push(load);
  return function Later(props: Props): ReactElement | null {
    const [outcome, setOutcome] = useState<{ readonly failure?: unknown } | undefined>(Loaded && {});
    useEffect(() => {
      if (!outcome)
        load().then(
          () => setOutcome({}),
          (failure: unknown) => setOutcome({ failure }),
        );
    }, [outcome]);
    if (outcome?.failure) throw outcome.failure;
    return outcome && Loaded ? <Loaded {...props} /> : null;
  };
}

/** Fetches the rest, one at a time, so that every screen opens at once and with no network. */
export async function loadTheRest(): Promise<void> {
  // A failure shows when the screen is opened, and is tried again then.
  for (const load of loaders) await load().catch(() => undefined);
}
