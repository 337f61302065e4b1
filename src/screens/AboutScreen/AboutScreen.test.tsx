import {pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

test('links to the OpenStreetMap licence', async () => {
  const {services} = await renderApp({route: {name: 'About'}});

  await pressButton('OpenStreetMap');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

test('labels every control', async () => {
  await renderApp({route: {name: 'About'}});

  expectAccessibleControls();
});
