import { type Attributes, createContext, type ReactElement, useContext } from 'react';
import { FailureBoundary } from './failure-boundary';
import type { Feature, Part, Slots } from './feature';

export const Features = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return useContext(Features);
}

export function useParts<Name extends keyof Slots>(name: Name): Part<Slots[Name]>[] {
  return useFeatures()
    .flatMap((feature): readonly Part<Slots[Name]>[] => feature.slots?.[name] ?? [])
    .sort((one, other) => one.order - other.order);
}

/** Every feature's parts for one place, in order. One that fails leaves the others standing. */
export function Slot<Name extends keyof Slots>(props: { readonly name: Name } & Slots[Name]): ReactElement {
  return (
    <>
      {useParts(props.name).map(({ Component }, index) => (
        <FailureBoundary key={index} inline>
          <Component {...(props as Slots[Name] & Attributes)} />
        </FailureBoundary>
      ))}
    </>
  );
}
