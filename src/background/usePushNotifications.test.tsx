import {act, screen} from '@testing-library/react-native';

import {RANKS, buildRestroom, createId, formatTimestamp} from '@test/builders';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {FakePushService} from '@test/fakes/FakePushService';
import {renderApp} from '@test/renderApp';
import {submitContribution} from '@test/submitContribution';
import {buildNoteCreation, buildPinCreation} from '@test/sync/contributions';

const restroom = buildRestroom({name: 'Market hall'});

const renderSignedIn = options =>
  renderApp({isSignedIn: true, restrooms: [restroom], ...options});
const submitNote = ({dependencies}) =>
  submitContribution(dependencies, buildNoteCreation(restroom.id, 'Clean'));

function buildNotification() {
  return {
    id: createId(),
    kind: 'highFiveReceived',
    title: 'You got a high-five',
    body: 'sam says thanks.',
    restroomId: restroom.id,
    createdAt: formatTimestamp(),
  };
}

const emitNotification = (server, notification) =>
  act(async () => server.emit({type: 'notification', notification}));

test('asks for no permission at launch', async () => {
  const {services} = await renderSignedIn();

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['asks for permission', true, 1],
  ['does not ask with notifications off', false, 0],
])('%s after a pin is added', async (_name, pushEnabled, expectedCount) => {
  const app = await renderSignedIn({me: {pushEnabled}});

  await submitContribution(app.dependencies, buildPinCreation());

  expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(
    expectedCount,
  );
});

test('displays a repeated message once, also after a restart', async () => {
  const {server, services, restartApp} = await renderSignedIn();
  const notification = buildNotification();
  await emitNotification(server, notification);

  await restartApp();
  await emitNotification(server, notification);

  expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
});

test('displays a promotion that was earned elsewhere', async () => {
  const {server, services} = await renderSignedIn();

  await emitNotification(server, {...buildNotification(), kind: 'promotion'});

  expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
});

test('skips a promotion that the app celebrates, even when the message comes first', async () => {
  const app = await renderSignedIn();
  app.server.override('createNote', (_request, next) => {
    app.server.emit({
      type: 'notification',
      notification: {...buildNotification(), kind: 'promotion'},
    });
    return {...next(), promotedRank: RANKS[1]};
  });

  await submitNote(app);

  await screen.findByText(/You’re a Stall Scout/);
  expect(app.services.notifications.displayNotification).not.toHaveBeenCalled();
});

test('acknowledges a message', async () => {
  const {server} = await renderSignedIn();
  const notification = buildNotification();

  await emitNotification(server, notification);

  expect(server.sockets.at(-1).sentMessages).toContainEqual({
    type: 'acknowledge',
    notificationId: notification.id,
  });
});

test('shows a message in the app when permission is denied', async () => {
  const environment = createTestEnvironment({isSignedIn: true});
  environment.services.notifications.requestPermission.mockResolvedValue(false);
  await renderApp({environment});

  await emitNotification(environment.server, buildNotification());

  expect(await screen.findByText(/You got a high-five/)).toBeOnTheScreen();
});

test('shows a message in the app when the device fails to display it', async () => {
  const {server, services} = await renderSignedIn();
  services.notifications.displayNotification.mockRejectedValue(
    new Error('display failed'),
  );

  await emitNotification(server, buildNotification());

  expect(await screen.findByText(/You got a high-five/)).toBeOnTheScreen();
});

test('displays a message from a push service that the entry point hands in', async () => {
  const environment = createTestEnvironment({isSignedIn: true});
  const push = new FakePushService();
  environment.services.push = push;
  const {services} = await renderApp({environment});

  await act(async () => push.send(buildNotification()));

  expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
});

test('opens the restroom when its notification is tapped', async () => {
  const {server, services} = await renderSignedIn();
  await emitNotification(server, buildNotification());
  const [{url}] = services.notifications.displayNotification.mock.lastCall;

  await act(async () => services.notifications.emitPress(url));

  expect(
    await screen.findByRole('heading', {name: 'Market hall'}),
  ).toBeOnTheScreen();
});
