import {createId} from '@test/builders';

import {getButton} from '../support/controls';
import {test} from '../support/fixtures';

test('skeletons while the server does not answer', async ({
  page,
  phone,
  api,
  capture,
}) => {
  const skeleton = page.getByRole('progressbar', {name: 'Loading'}).first();
  await page.route(
    url => url.pathname.includes('/restrooms'),
    async route => {
      if (route.request().isNavigationRequest()) {
        await route.continue();
      }
    },
  );

  await phone.launch({
    user: await api.createUser(),
    path: `/restrooms/${createId()}`,
  });
  await skeleton.waitFor();
  await capture('detail-loading');

  await phone.restart('/profile');
  await getButton(page, /^My pins/).click();
  await skeleton.waitFor();
  await capture('my-pins-loading');

  await phone.restart();
  await getButton(page, 'Show list').click();
  await capture('list-loading');
});
