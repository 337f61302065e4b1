import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {buildRestroom, getPositionAt} from '@test/builders';
import {pressButton} from '@test/controls';
import {renderApp} from '@test/renderApp';

async function openSheet() {
  const app = await renderApp({restrooms: [buildRestroom(getPositionAt(100))]});
  await pressButton(/^Go Now, .*\d/);
  await screen.findByLabelText(/^Go to /);
  return app;
}

test('takes the screen reader’s focus once it is open', async () => {
  await openSheet();

  fireEvent(
    screen.UNSAFE_getByProps({enablePanDownToClose: true}),
    'change',
    0,
  );

  const [view, eventType] =
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.role, eventType]).toEqual(['dialog', 'focus']);
});

test('closes when a notification opens another screen', async () => {
  const {services} = await openSheet();

  await act(async () => services.notifications.emitPress('loopin://profile'));

  expect(await screen.findByRole('heading', {name: 'Profile'})).toBeVisible();
});

test('closes when it is dragged away', async () => {
  await openSheet();

  fireEvent(screen.UNSAFE_getByProps({enablePanDownToClose: true}), 'close');

  expect(screen.queryByLabelText(/^Go to /)).toBeNull();
});

test('leaves the next sheet open when its closing animation ends late', async () => {
  const restroom = buildRestroom();
  await renderApp({
    isSignedIn: true,
    restrooms: [restroom],
    route: {name: 'RestroomDetail', params: {restroomId: restroom.id}},
  });
  await pressButton('Verify');
  const {onClose: endAnimation} = screen.UNSAFE_getByProps({
    enablePanDownToClose: true,
  }).props;
  await pressButton('Close');
  await pressButton('Rate');

  act(() => endAnimation());

  expect(screen.getByText('How was it?')).toBeOnTheScreen();
});
