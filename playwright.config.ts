import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the test organizations' zones, so that any use of the phone's zone fails a test.
    timezoneId: 'Pacific/Marquesas',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.bench.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
  ],
});
