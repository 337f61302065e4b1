import * as connectivity from 'react-native-watch-connectivity';

import {watchLink} from './watchLink.ios';

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
}));

const library = jest.mocked(connectivity);

beforeEach(() => jest.resetAllMocks());

function replyWith(reply) {
  library.sendMessage.mockImplementation((_, onReply) => onReply(reply));
}

test.each([
  [false, false, 'noWatch'],
  [true, false, 'appNotInstalled'],
  [true, true, 'ready'],
])('paired %s, installed %s is %s', async (isPaired, isInstalled, expected) => {
  library.getIsPaired.mockResolvedValue(isPaired);
  library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

  expect(await watchLink.getStatus()).toBe(expected);
});

test('sends the code as a message and the units as context', async () => {
  replyWith({isPaired: true});

  await watchLink.sendPairingCode('code', 'imperial');

  expect(library.sendMessage.mock.calls[0][0]).toEqual({pairingCode: 'code'});
  expect(library.updateApplicationContext.mock.calls).toEqual([
    [{units: 'imperial'}],
  ]);
});

test('rejects when the watch does not redeem the code', async () => {
  replyWith({isPaired: false});

  await expect(watchLink.sendPairingCode('code', 'metric')).rejects.toThrow(
    'did not redeem',
  );
});

test('rejects when the watch is unreachable', async () => {
  library.sendMessage.mockImplementation((_message, _onReply, onError) =>
    onError(new Error('not reachable')),
  );

  await expect(watchLink.sendPairingCode('code', 'metric')).rejects.toThrow(
    'not reachable',
  );
});

test.each([
  [true, [[{units: 'metric'}]]],
  [false, []],
])('sends units only to an installed app (%s)', async (isInstalled, calls) => {
  library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

  await watchLink.sendUnits('metric');

  expect(library.updateApplicationContext.mock.calls).toEqual(calls);
});
