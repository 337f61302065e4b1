import WearLink from './specs/NativeWearLink';
import {watchLink} from './watchLink.android';

jest.mock('./specs/NativeWearLink', () => ({
  hasConnectedWatch: jest.fn(),
  isWatchAppReachable: jest.fn(),
  sendPairingCode: jest.fn(),
  sendUnits: jest.fn(),
}));

const nativeModule = jest.mocked(WearLink);

beforeEach(() => jest.resetAllMocks());

test.each([
  [false, false, 'noWatch'],
  [true, false, 'appNotInstalled'],
  [true, true, 'ready'],
])('connected %s, app %s is %s', async (isConnected, hasApp, expected) => {
  nativeModule.hasConnectedWatch.mockResolvedValue(isConnected);
  nativeModule.isWatchAppReachable.mockResolvedValue(hasApp);

  expect(await watchLink.getStatus()).toBe(expected);
});

test('sends the code and the units', async () => {
  nativeModule.sendPairingCode.mockResolvedValue(true);

  await watchLink.sendPairingCode('code', 'imperial');

  expect(nativeModule.sendPairingCode).toHaveBeenCalledWith('code');
  expect(nativeModule.sendUnits).toHaveBeenCalledWith('imperial');
});

test('rejects when the watch does not redeem the code', async () => {
  nativeModule.sendPairingCode.mockResolvedValue(false);

  await expect(watchLink.sendPairingCode('code', 'metric')).rejects.toThrow(
    'did not redeem',
  );
});
