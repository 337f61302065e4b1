import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createNotificationService} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: async channel => channel.id,
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const MESSAGE = {id: '1', title: 'Hi', body: 'Hello', url: 'loopin://profile'};
const NOTIFICATION = {id: '1', data: {url: 'loopin://profile'}};

async function listenForPresses({initialNotification = null} = {}) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const listener = jest.fn();
  createNotificationService().onPress(listener);
  await Promise.resolve();
  return listener;
}

function emitEvent(registration, type) {
  return registration.mock.lastCall[0]({
    type,
    detail: {notification: NOTIFICATION},
  });
}

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('permission %s resolves to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createNotificationService().requestPermission()).toBe(expected);
});

test('displays on the channel, with a link and an action that opens the app', async () => {
  await createNotificationService().displayNotification(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...NOTIFICATION,
    android: {channelId: 'community', pressAction: {id: 'default'}},
  });
});

test('markup in a name stays text', async () => {
  const body = '<b>Sam & co';

  await createNotificationService().displayNotification({...MESSAGE, body});

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ios: body, android: '&lt;b>Sam &amp; co'}),
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  async registration => {
    const listener = await listenForPresses();

    await emitEvent(notifee[registration], EventType.PRESS);

    expect(listener).toHaveBeenCalledWith('loopin://profile');
  },
);

test('ignores a dismissal', async () => {
  const listener = await listenForPresses();

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the tap that launched the app', async () => {
  const listener = await listenForPresses({
    initialNotification: {notification: NOTIFICATION},
  });

  expect(listener).toHaveBeenCalledWith('loopin://profile');
});

test('does not repeat the launch tap when its event follows', async () => {
  const listener = await listenForPresses({
    initialNotification: {notification: NOTIFICATION},
  });

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});
