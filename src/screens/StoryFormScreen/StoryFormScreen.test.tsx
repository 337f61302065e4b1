import {screen} from '@testing-library/react-native';

import {fillField, pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderForm(text) {
  await renderApp({
    isSignedIn: true,
    route: [{name: 'MyStories'}, {name: 'StoryForm'}],
  });
  await fillField('Your story', text);
}

test('says that stories are public', async () => {
  await renderForm('A');

  expect(screen.getByText(/Stories are public/)).toBeOnTheScreen();
});

test('refuses a story of 9 characters', async () => {
  await renderForm('Too short');

  await pressButton('Post');

  expect(
    await screen.findByText('Use at least 10 characters.'),
  ).toBeOnTheScreen();
});

test('posts a story without a restroom', async () => {
  await renderForm('Just in time, again.');

  await pressButton('Post');

  expect(await screen.findByText('Just in time, again.')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderForm('A');

  expectAccessibleControls();
});
