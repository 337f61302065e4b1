import {type ConsoleMessage, test as baseTest, expect} from '@playwright/test';

import {Api, type Seed} from './Api';
import {Phone} from './Phone';
import {captureScreenshot} from './captureScreenshot';
import {type Servers, startServers} from './startServers';

export {expect};

export interface TestOptions {
  /** What the database holds when the test starts. */
  seed: Seed;
  fontScale: number;
}

interface TestFixtures {
  api: Api;
  phone: Phone;
  /** Writes screenshots/{variant}/{name}.png. */
  capture: (name: string) => Promise<void>;
}

// Chromium logs every 4xx or failed request, also those that the app handles.
function isFailedApiRequest(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    !/\/(preview|assets)\//.test(message.location().url)
  );
}

export const test = baseTest.extend<
  TestOptions & TestFixtures,
  {servers: Servers}
>({
  seed: ['none', {option: true}],
  fontScale: [1, {option: true}],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const servers = await startServers();
      await use(servers);
      await servers.stop();
    },
    {scope: 'worker', timeout: 240_000},
  ],

  baseURL: ({servers}, use) => use(servers.previewUrl),

  api: [
    async ({servers, seed}, use) => {
      const api = new Api(servers.apiUrl);
      await api.reset(seed);
      await use(api);
    },
    {auto: true},
  ],

  page: async ({page}, use) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', error =>
      consoleErrors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (message.type() === 'error' && !isFailedApiRequest(message)) {
        consoleErrors.push(`${message.text()} (${message.location().url})`);
      }
    });
    await use(page);
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  phone: ({page, fontScale}, use) => use(new Phone(page, fontScale)),

  capture: ({page}, use, {project}) =>
    use(name =>
      captureScreenshot(page, `screenshots/${project.name}/${name}.png`),
    ),
});
