import {screen} from '@testing-library/react-native';

import {RANKS, buildRestroom} from '@test/builders';
import {changeAppState} from '@test/changeAppState';
import {renderApp} from '@test/renderApp';
import {submitContribution} from '@test/submitContribution';
import {buildNoteCreation} from '@test/sync/contributions';

const restroom = buildRestroom({name: 'Market hall'});

const renderSignedIn = options =>
  renderApp({isSignedIn: true, restrooms: [restroom], ...options});
const submitNote = ({dependencies}) =>
  submitContribution(dependencies, buildNoteCreation(restroom.id, 'Clean'));

describe('the queue is replayed', () => {
  test('on reconnect', async () => {
    const app = await renderSignedIn({isOnline: false});
    await submitNote(app);

    await app.setOnline(true);

    expect(app.server.notes).toHaveLength(1);
  });

  test('on foreground', async () => {
    const app = await renderSignedIn();
    app.server.disconnect('createNote', {times: 1});
    await submitNote(app);
    await changeAppState('background');

    await changeAppState('active');

    expect(app.server.notes).toHaveLength(1);
  });

  test('at launch', async () => {
    const app = await renderSignedIn();
    app.server.disconnect('createNote', {times: 1});
    await submitNote(app);

    await app.restartApp();

    expect(app.server.notes).toHaveLength(1);
  });
});

describe('points', () => {
  test('appear only once the server has credited them', async () => {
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

  test('open the celebration on a promotion', async () => {
    const app = await renderSignedIn();
    app.server.override('createNote', (_request, next) => ({
      ...next(),
      promotedRank: RANKS[1],
    }));

    await submitNote(app);

    expect(await screen.findByText(/You’re a Stall Scout/)).toBeOnTheScreen();
  });

  test('delay the celebration until an open form closes', async () => {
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
  test('show a pin that someone else adds', async () => {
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

  test('release the socket in the background', async () => {
    const {server} = await renderApp();

    await changeAppState('background');

    expect(server.sockets.filter(({isOpen}) => isOpen)).toEqual([]);
  });

  test('resume in the foreground', async () => {
    const {server} = await renderApp();
    await changeAppState('background');

    await changeAppState('active');

    expect(server.sockets.filter(({isOpen}) => isOpen)).toHaveLength(1);
  });
});
