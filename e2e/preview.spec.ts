import {getPositionAt} from '@test/builders';

import {expect, test} from './support/fixtures';

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('the app runs at phone size beside the panel', async ({
    api,
    page,
    phone,
  }) => {
    await api.createRestroom({name: 'Market hall', ...getPositionAt(150)});

    await phone.launch();

    const app = page.frameLocator('iframe');
    await expect(
      app.getByTestId('map').getByRole('button', {name: /Market hall/}),
    ).toBeVisible();
    expect(await page.locator('iframe').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('a panel setting reaches the app', async ({page, phone}) => {
    await phone.launch({locationAccess: 'pending'});

    await page.getByLabel('Location permission').selectOption('Granted');

    await expect(
      page.frameLocator('iframe').getByText(/No restrooms known nearby/),
    ).toBeVisible();
  });

  test('a panel setting survives a reload', async ({page, phone}) => {
    await phone.launch();
    await page.getByLabel('Airplane mode').check();

    await page.reload();

    await expect(page.getByLabel('Airplane mode')).toBeChecked();
  });
});

test('a phone-sized window has no panel', async ({page, phone}) => {
  await phone.launch();

  await expect(page.getByTestId('map')).toBeVisible();
  await expect(page.getByLabel('Airplane mode')).toHaveCount(0);
});
