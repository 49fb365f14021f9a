import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.E2E_PORT ?? 7431);
const baseURL = `http://localhost:${port}`;

/** Without one, Playwright looks for a browser of its own. */
function chromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // Each test has a new profile, and caching the reader's models in all of them would be slow.
    serviceWorkers: 'block',
    baseURL,
    actionTimeout: 30_000,
    locale: 'sv-SE',
    timezoneId: 'Europe/Stockholm',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM ?? chromiumOnPath() },
  },
  webServer: {
    // No test may reach the real Riksbank through the relay.
    env: { RIKSBANK_URL: `${baseURL}/api/none` },
    command: `npm run -s cli -- serve --port ${port}`,
    url: baseURL,
  },
});
