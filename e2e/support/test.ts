import { test as base, expect } from '@playwright/test';

export { expect };

export const TODAY = '2027-01-06';

interface Fixtures {
  /** Console errors that a test provokes on purpose. Push to it before they happen. */
  expectedErrors: RegExp[];
  watchdog: undefined;
}

/** Starts on `TODAY`, and fails on any page error, console error or request that leaves the app's origin. */
export const test = base.extend<Fixtures>({
  expectedErrors: async ({ context: _ }, use) => use([]),
  watchdog: [
    async ({ context, baseURL, expectedErrors }, use) => {
      const faults: string[] = [];
      context.on('weberror', (fault) => faults.push(`Page error: ${fault.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()} (${message.location().url})`);
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request left the app: ${request.url()}`);
      });
      await context.clock.setSystemTime(`${TODAY}T09:00:00Z`);
      await use(undefined);
      expect(faults.filter((fault) => !expectedErrors.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],
});
