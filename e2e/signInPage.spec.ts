import type {Page} from '@playwright/test';

import {getButton} from './support/controls';
import {expect, test} from './support/fixtures';

const EMAIL = 'runner@example.com';

/** Opens the page on the API's own origin, and returns the messages that it posts to the app. */
async function openSignInPage(page: Page, apiUrl: string, query = '') {
  const messages: unknown[] = [];
  await page.exposeFunction('recordMessage', (json: string) =>
    messages.push(JSON.parse(json)),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = {postMessage: json => recordMessage(json)}',
  );
  await page.goto(`${apiUrl}/auth/sign-in${query}`);
  return messages;
}

async function submitEmail(page: Page, email = EMAIL) {
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
}

function getCodeInput(page: Page) {
  return page.getByLabel('Six-digit code');
}

async function requestCode(page: Page) {
  await submitEmail(page);
  await getCodeInput(page).waitFor();
}

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('a code pasted with other text hands the tokens to the app', async ({
  page,
  api,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const messages = await openSignInPage(page, api.url);
  await requestCode(page);
  const text = `${await api.getSignInCode(EMAIL)} is your Loopin code`;

  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+V');

  await expect
    .poll(() => messages)
    .toEqual([
      {
        type: 'signedIn',
        accessToken: expect.any(String),
        refreshToken: expect.any(String),
        userId: expect.any(String),
      },
    ]);
});

test('typing replaces a refused code', async ({page, api}) => {
  const messages = await openSignInPage(page, api.url);
  await requestCode(page);
  const code = await api.getSignInCode(EMAIL);
  await page.keyboard.type(createWrongCode(code));
  await page.getByText('That code is wrong').waitFor();

  await page.keyboard.type(code);

  await expect.poll(() => messages).toHaveLength(1);
});

test('five wrong codes lead to the wait message', async ({page, api}) => {
  await openSignInPage(page, api.url);
  await requestCode(page);
  const wrongCode = createWrongCode(await api.getSignInCode(EMAIL));

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await page.keyboard.type(wrongCode);
    await page.getByText('That code is wrong').waitFor();
  }
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Too many tries. Wait 15 minutes, then try again.',
  );
});

test('the code can be resent when the timer ends', async ({page, api}) => {
  await page.clock.install();
  await openSignInPage(page, api.url);
  await requestCode(page);
  await expect(getButton(page, /^Resend code in/)).toBeDisabled();

  await page.clock.fastForward(45_000);
  await getButton(page, 'Resend code').click();

  await expect(page.getByRole('status')).toContainText('We sent a new code');
});

test('"Change email" returns to the typed address', async ({page, api}) => {
  await openSignInPage(page, api.url);
  await requestCode(page);

  await getButton(page, 'Change email').click();

  await expect(page.getByLabel('Email')).toBeFocused();
  await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
});

test('an address that the server refuses is marked invalid', async ({
  page,
  api,
}) => {
  await openSignInPage(page, api.url);

  await submitEmail(page, 'runner@example');

  await expect(page.getByLabel('Email')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});

test('a slow request shows a spinner and times out after 15 s', async ({
  page,
  api,
}) => {
  await page.clock.install();
  await page.route('**/request-code', () => {});
  await openSignInPage(page, api.url);
  await submitEmail(page);
  await expect(getButton(page, 'Send code')).toHaveAttribute(
    'aria-busy',
    'true',
  );

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText('took too long');
  await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
});

for (const {status, body, expectedText} of [
  {
    status: 502,
    body: '{"code": "mail_failed"}',
    expectedText: 'couldn’t send the email',
  },
  {
    status: 504,
    body: '<h1>Gateway Timeout</h1>',
    expectedText: 'Something went wrong',
  },
]) {
  test(`a ${status} is explained and keeps the form`, async ({page, api}) => {
    await page.route('**/request-code', route => route.fulfill({status, body}));
    await openSignInPage(page, api.url);

    await submitEmail(page);

    await expect(page.getByRole('alert')).toContainText(expectedText);
    await expect(page.getByLabel('Email')).toHaveValue(EMAIL);
  });
}

test('a code entered offline can be sent again', async ({
  page,
  api,
  context,
}) => {
  const messages = await openSignInPage(page, api.url);
  await requestCode(page);
  await context.setOffline(true);
  await getCodeInput(page).fill(await api.getSignInCode(EMAIL));
  await page.getByText('We couldn’t reach Loopin').waitFor();

  await context.setOffline(false);
  await getButton(page, 'Sign in').click();

  await expect.poll(() => messages).toHaveLength(1);
});

for (const [query, expectedScheme] of [
  ['', 'dark'],
  ['?theme=light', 'light'],
]) {
  test(`the page is ${expectedScheme} on a dark system with query "${query}"`, async ({
    page,
    api,
  }) => {
    await page.emulateMedia({colorScheme: 'dark'});

    await openSignInPage(page, api.url, query);

    await expect(page.locator('html')).toHaveCSS(
      'color-scheme',
      expectedScheme,
    );
  });
}
