// Runs before the app, so that the reader's models are on their way while the first screen is filled in.
navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
