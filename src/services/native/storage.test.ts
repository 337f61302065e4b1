import {createStorage} from './storage';

// Under Jest, react-native-mmkv stores in memory but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads what was written', () => {
  const storage = createStorage();

  storage.setItem('filters', '{}');

  expect(storage.getItem('filters')).toBe('{}');
});

test('reads a removed key as null', () => {
  const storage = createStorage();
  storage.setItem('filters', '{}');

  storage.removeItem('filters');

  expect(storage.getItem('filters')).toBeNull();
});
