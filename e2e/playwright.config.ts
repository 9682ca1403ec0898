import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_URL, PORTS, PREVIEW_URL } from './support/addresses';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --mode development --logLevel warn';

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  // Each deadline test is idle for a minute, so they run beside the others.
  workers: 7,
  projects: [
    { name: 'deadlines', testMatch: 'deadlines.spec.ts', workers: 4 },
    { name: 'flows', testIgnore: 'deadlines.spec.ts', workers: 3 },
  ],
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: '../test-results',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'node --import tsx test/support/end-to-end-server.ts',
      cwd: '../server',
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      env: {
        PORT: String(PORTS.api),
        PUBLIC_URL: API_URL,
        MAILBOX_WEB_PORT: String(PORTS.mailboxWeb),
        MAILBOX_SMTP_PORT: String(PORTS.mailboxSmtp),
      },
    },
    {
      // React and the libraries log their warnings only in a development build.
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
      cwd: '..',
      url: PREVIEW_URL,
      timeout: 300_000,
      env: {
        NODE_ENV: 'development',
        PREVIEW_PORT: String(PORTS.preview),
        API_PROXY_TARGET: API_URL,
      },
    },
  ],
});
