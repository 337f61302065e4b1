import {NativeModules} from 'react-native';

const keychain = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = keychain;
const {secureStorage} = require('./secureStorage');

test('stores a value for this device only, without a biometric prompt', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({service: 'tokens'});

  await secureStorage.setItem('tokens', 'secret');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'tokens',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'tokens',
    'secret',
  );
});

test('rejects when the keychain does not store the value', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secureStorage.setItem('tokens', 'secret')).rejects.toThrow(
    'did not store',
  );
});

test('reads a stored value', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue({password: 'secret'});

  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

test('reads a missing value as null', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('removes only the given key', async () => {
  await secureStorage.removeItem('tokens');

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'tokens',
  });
});
