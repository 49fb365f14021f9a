const NAME = 'books';

/** After a reload, the page before may hold the lock for a moment. */
const GRACE_MS = 700;

/** The window that had the books lets go of the database's files a little after its lock. */
const HANDOVER_MS = 500;

let held: Promise<void> | undefined;

/** Resolves once this window alone has the books, and keeps them until it closes or is asked to give way. */
export function holdBooksLock(onWaiting: (takeOver: () => void) => void): Promise<void> {
  held ??= new Promise((resolve) => {
    const channel = new BroadcastChannel(NAME);
    let waited = false;
    const timer = setTimeout(() => {
      waited = true;
      onWaiting(() => channel.postMessage('give way'));
    }, GRACE_MS);
    void navigator.locks.request(NAME, () => {
      clearTimeout(timer);
      channel.onmessage = () => location.reload();
      if (waited) setTimeout(resolve, HANDOVER_MS);
      else resolve();
      return new Promise<never>(() => undefined);
    });
  });
  return held;
}
