import type {PlaywrightTestConfig} from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: require.resolve('./buildPreview.mjs'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because the browser, the API and PostgreSQL may share two cores.
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
};
