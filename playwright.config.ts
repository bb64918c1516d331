import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/findChromium';

const PORT = 8790;

// PREVIEW_URL points the tests at a preview that is already running, such as `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'line',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'timings', testDir: 'e2e/timings' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        // With ETags, `serve` leaks a file descriptor on each 304 reply and crashes during a long run.
        command: `npm run export --workspace dev && serve dev/dist --single --no-etag --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
        env: { NO_UPDATE_CHECK: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PORT,
        timeout: 600_000,
      },
});
