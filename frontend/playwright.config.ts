import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_URL, RUNNING_PREVIEW_URL } from './e2e/support/settings';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
/** In order of preference. The headless shell has no browser UI to render, so it is the fastest. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const previewServer = {
  name: 'preview',
  command: `npx expo export --platform web && npx expo serve --port ${new URL(PREVIEW_URL).port}`,
  cwd: 'dev',
  url: PREVIEW_URL,
  timeout: EXPORT_TIMEOUT_MS,
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  webServer: RUNNING_PREVIEW_URL ? undefined : previewServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts', timeout: 15 * 60_000 },
  ],
});
