import { createContext, type ReactNode, useContext, useEffect, useId } from 'react';
import { createStore, useStore } from './store';

/** Toasts and questions, which must stand above everything else. */
export const Overlays = createContext<ReactNode>(null);

const outlets = createStore<readonly string[]>([]);

/** Shows the overlays if it is the newest outlet. A sheet covers all outside it, so each has its own. */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const overlays = useContext(Overlays);
  useEffect(() => {
    outlets.set([...outlets.get(), id]);
    return () => outlets.set(outlets.get().filter((other) => other !== id));
  }, [id]);
  return useStore(outlets).at(-1) === id ? overlays : null;
}
