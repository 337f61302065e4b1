import type {Locator, Page} from '@playwright/test';

import type {Api} from './Api';
import type {Phone} from './Phone';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', {name, exact: true});
}

export function getSheetButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog').getByRole('button', {name, exact: true});
}

/** Fills in the hosted page, which must be open. */
export async function signInWithCode(page: Page, api: Api, email: string) {
  const hostedPage = page.frameLocator('iframe');
  await hostedPage.getByLabel('Email', {exact: true}).fill(email);
  await hostedPage.getByRole('button', {name: 'Send code'}).click();
  const codeInput = hostedPage.getByLabel('Six-digit code');
  await codeInput.waitFor();
  await codeInput.fill(await api.getSignInCode(email));
}

/** Opens a pin of the sample data, as a guest unless `email` is given. */
export async function openSampleRestroom(
  {api, phone}: {api: Api; phone: Phone},
  name: string,
  email?: string,
) {
  const restroom = (await api.listRestrooms()).find(item => item.name === name);
  await phone.launch({
    user: email === undefined ? undefined : await api.signIn({email}),
    path: `/restrooms/${restroom?.id}`,
  });
}
