import {act, screen} from '@testing-library/react-native';

import {FormSubmission} from '@/offline/FormSubmission';

import {RANKS, buildRestroom, createId, formatTimestamp} from '@test/builders';
import {changeAppState} from '@test/changeAppState';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {FakePushService} from '@test/fakes/FakePushService';
import {renderApp} from '@test/renderApp';
import {buildNoteCreation, buildPinCreation} from '@test/sync/contributions';

const restroom = buildRestroom({name: 'Market hall'});

const renderSignedIn = options =>
  renderApp({isSignedIn: true, restrooms: [restroom], ...options});
const submit = ({dependencies}, contribution) =>
  act(() => new FormSubmission(dependencies.actionQueue).submit(contribution));
const submitNote = app => submit(app, buildNoteCreation(restroom.id, 'Clean'));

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

describe('the queue is replayed', () => {
  it('on reconnect', async () => {
    const app = await renderSignedIn({isOnline: false});
    await submitNote(app);

    await app.setOnline(true);

    expect(app.server.notes).toHaveLength(1);
  });

  it('on foreground', async () => {
    const app = await renderSignedIn();
    app.server.disconnect('createNote', {times: 1});
    await submitNote(app);
    await changeAppState('background');

    await changeAppState('active');

    expect(app.server.notes).toHaveLength(1);
  });

  it('at launch', async () => {
    const app = await renderSignedIn();
    app.server.disconnect('createNote', {times: 1});
    await submitNote(app);

    await app.restartApp();

    expect(app.server.notes).toHaveLength(1);
  });
});

describe('points', () => {
  it('appear only once the server has credited them', async () => {
    const app = await renderSignedIn({isOnline: false});
    app.server.override('createNote', (_request, next) => ({
      ...next(),
      pointsAwarded: 2,
    }));
    await submitNote(app);
    expect(screen.queryByText(/\+2 points/)).toBeNull();

    await app.setOnline(true);

    expect(
      await screen.findByText('1 change sent · +2 points'),
    ).toBeOnTheScreen();
  });

  it('open the celebration on a promotion', async () => {
    const app = await renderSignedIn();
    app.server.override('createNote', (_request, next) => ({
      ...next(),
      promotedRank: RANKS[1],
    }));

    await submitNote(app);

    expect(await screen.findByText(/You’re a Stall Scout/)).toBeOnTheScreen();
  });

  it('delay the celebration until an open form closes', async () => {
    const app = await renderSignedIn({
      route: {name: 'NoteForm', params: {restroomId: restroom.id}},
    });
    app.server.override('createNote', (_request, next) => ({
      ...next(),
      promotedRank: RANKS[1],
    }));
    await submitNote(app);
    expect(screen.queryByText(/You’re a Stall Scout/)).toBeNull();

    await app.user.press(screen.getByRole('button', {name: 'Close'}));

    expect(await screen.findByText(/You’re a Stall Scout/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('show a pin that someone else adds', async () => {
    const {server} = await renderApp({restrooms: [restroom]});
    await screen.findAllByRole('button', {name: /Market hall/});
    const added = buildRestroom({name: 'Harbour kiosk'});

    server.restrooms.push(added);
    server.emit({
      type: 'restroomChanged',
      restroomId: added.id,
      change: 'added',
    });

    expect(
      await screen.findAllByRole('button', {name: /Harbour kiosk/}),
    ).not.toHaveLength(0);
  });

  it('release the socket in the background', async () => {
    const {server} = await renderApp();

    await changeAppState('background');

    expect(server.sockets.filter(({isOpen}) => isOpen)).toEqual([]);
  });

  it('resume in the foreground', async () => {
    const {server} = await renderApp();
    await changeAppState('background');

    await changeAppState('active');

    expect(server.sockets.filter(({isOpen}) => isOpen)).toHaveLength(1);
  });
});

describe('push', () => {
  it('asks for no permission at launch', async () => {
    const {services} = await renderSignedIn();

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['asks for permission', true, 1],
    ['does not ask with notifications off', false, 0],
  ])('%s after a pin is added', async (_name, pushEnabled, expectedCount) => {
    const app = await renderSignedIn({me: {pushEnabled}});

    await submit(app, buildPinCreation());

    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  });

  it('displays a repeated message once, also after a restart', async () => {
    const {server, services, restartApp} = await renderSignedIn();
    const notification = buildNotification();
    await emitNotification(server, notification);

    await restartApp();
    await emitNotification(server, notification);

    expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('displays a promotion that was earned elsewhere', async () => {
    const {server, services} = await renderSignedIn();

    await emitNotification(server, {...buildNotification(), kind: 'promotion'});

    expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('skips a promotion that the app celebrates, even when the message comes first', async () => {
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
    expect(
      app.services.notifications.displayNotification,
    ).not.toHaveBeenCalled();
  });

  it('acknowledges a message', async () => {
    const {server} = await renderSignedIn();
    const notification = buildNotification();

    await emitNotification(server, notification);

    expect(server.sockets.at(-1).sentMessages).toContainEqual({
      type: 'acknowledge',
      notificationId: notification.id,
    });
  });

  it('shows a message in the app when permission is denied', async () => {
    const environment = createTestEnvironment({isSignedIn: true});
    environment.services.notifications.requestPermission.mockResolvedValue(
      false,
    );
    await renderApp({environment});

    await emitNotification(environment.server, buildNotification());

    expect(await screen.findByText(/You got a high-five/)).toBeOnTheScreen();
  });

  it('shows a message in the app when the device fails to display it', async () => {
    const {server, services} = await renderSignedIn();
    services.notifications.displayNotification.mockRejectedValue(
      new Error('display failed'),
    );

    await emitNotification(server, buildNotification());

    expect(await screen.findByText(/You got a high-five/)).toBeOnTheScreen();
  });

  it('displays a message from a push service that the entry point hands in', async () => {
    const environment = createTestEnvironment({isSignedIn: true});
    const push = new FakePushService();
    environment.services.push = push;
    const {services} = await renderApp({environment});

    await act(async () => push.send(buildNotification()));

    expect(services.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('opens the restroom when its notification is tapped', async () => {
    const {server, services} = await renderSignedIn();
    await emitNotification(server, buildNotification());
    const [{url}] = services.notifications.displayNotification.mock.lastCall;

    await act(async () => services.notifications.emitPress(url));

    expect(
      await screen.findByRole('heading', {name: 'Market hall'}),
    ).toBeOnTheScreen();
  });
});
