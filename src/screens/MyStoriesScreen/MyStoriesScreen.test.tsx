import {screen} from '@testing-library/react-native';

import {USER_ID, buildAuthor, buildStory} from '@test/builders';
import {pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderMyStories(fields = {}) {
  const story = buildStory({author: buildAuthor({id: USER_ID}), ...fields});
  await renderApp({
    isSignedIn: true,
    stories: [story],
    route: {name: 'MyStories'},
  });
  await screen.findByText(story.text);
}

test('deletes a story after a confirmation', async () => {
  await renderMyStories();

  await pressButton(/^Delete story posted/);
  await pressButton('Delete story');

  expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
});

test('marks a hidden story', async () => {
  await renderMyStories({status: 'hidden'});

  expect(screen.getByText('Hidden from others')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderMyStories();

  expectAccessibleControls();
});
