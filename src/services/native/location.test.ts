import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;

let grantedPermissions;

beforeEach(() => {
  jest.clearAllMocks();
  grantedPermissions = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => grantedPermissions.includes(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

function buildError(code, message = '') {
  return {code, message, PERMISSION_DENIED: 1, TIMEOUT: 3};
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startWatch(service = createLocationService()) {
  const listener = {onFix: jest.fn(), onFailure: jest.fn()};
  const unsubscribe = service.watchPosition(listener);
  await flushPromises();
  return {...listener, unsubscribe};
}

test('reports a fix with its accuracy and time', async () => {
  const {onFix} = await startWatch();

  Geolocation.watchPosition.mock.lastCall[0]({
    coords: {latitude: 60.17, longitude: 24.94, accuracy: 2000},
    timestamp: 5,
  });

  expect(onFix).toHaveBeenCalledWith({
    lat: 60.17,
    lng: 24.94,
    accuracyMeters: 2000,
    timestamp: 5,
  });
});

test.each([
  ['denied', 1, 'User denied access to location services.'],
  [
    'servicesOff',
    2,
    'Location not available (FusedLocationProvider/settings).',
  ],
  ['servicesOff', 2, 'No location provider available.'],
  ['unavailable', 2, 'Location not available (FusedLocationProvider).'],
])('reports %s for code %d, "%s"', async (expected, code, message) => {
  const {onFailure} = await startWatch();

  Geolocation.watchPosition.mock.lastCall[1](buildError(code, message));

  expect(onFailure).toHaveBeenCalledWith(expected);
});

test('releases the watch when unsubscribed', async () => {
  const {unsubscribe} = await startWatch();

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

describe(`${Platform.OS} permission`, () => {
  Platform.select({ios: defineIosTests, android: defineAndroidTests})();
});

function defineIosTests() {
  function failSingleRequest(error) {
    Geolocation.getCurrentPosition.mock.lastCall[1](error);
  }

  test('reports a denial from before the watch started', async () => {
    const {onFailure} = await startWatch();

    failSingleRequest(buildError(1));

    expect(onFailure).toHaveBeenCalledWith('denied');
  });

  test('ignores a timeout while the prompt is open', async () => {
    const {onFailure} = await startWatch();

    failSingleRequest(buildError(3));

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('reports nothing once unsubscribed', async () => {
    const {onFailure, unsubscribe} = await startWatch();
    unsubscribe();

    failSingleRequest(buildError(1));

    expect(onFailure).not.toHaveBeenCalled();
  });
}

function defineAndroidTests() {
  function focusWindow() {
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'focus')
      .forEach(([, listener]) => listener());
  }

  test('restarts on focus after location was switched off', async () => {
    await startWatch();
    Geolocation.watchPosition.mock.lastCall[1](
      buildError(2, 'No location provider available.'),
    );

    focusWindow();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('keeps a working watch on focus', async () => {
    await startWatch();

    focusWindow();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('watches once the prompt is accepted', async () => {
    grantedPermissions = [];
    PermissionsAndroid.requestMultiple.mockImplementation(async names => {
      grantedPermissions = names;
    });

    await startWatch();

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('accepts approximate location without another prompt', async () => {
    grantedPermissions = [ACCESS_COARSE_LOCATION];

    await startWatch();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test.each(['denied', 'never_ask_again'])(
    'reports the result %s as denied',
    async result => {
      grantedPermissions = [];
      PermissionsAndroid.requestMultiple.mockResolvedValue({
        [ACCESS_COARSE_LOCATION]: result,
      });

      const {onFailure} = await startWatch();

      expect(onFailure).toHaveBeenCalledWith('denied');
    },
  );

  test('prompts once per launch', async () => {
    grantedPermissions = [];
    const service = createLocationService();
    await startWatch(service);

    await startWatch(service);

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('picks up a permission granted in Settings', async () => {
    grantedPermissions = [];
    const service = createLocationService();
    await startWatch(service);
    grantedPermissions = [ACCESS_COARSE_LOCATION];

    await startWatch(service);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('starts no watch when unsubscribed during the check', async () => {
    const unsubscribe = createLocationService().watchPosition({});

    unsubscribe();
    await flushPromises();

    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });
}
