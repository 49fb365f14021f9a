/** A browser has no toast of its own, so the app draws every one. */
export const systemToast = undefined;
