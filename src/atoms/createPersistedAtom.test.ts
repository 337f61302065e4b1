import {createStore} from 'jotai';

import {createMemoryStorage} from '@test/fakes/memoryStorage';

import {createPersistedAtom, storageAtom} from './createPersistedAtom';

const countAtom = createPersistedAtom('count', 0);

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function launchStore() {
  const store = createStore();
  store.set(storageAtom, storage);
  return store;
}

test('has the stored value on its first read', () => {
  launchStore().set(countAtom, count => count + 3);

  expect(launchStore().get(countAtom)).toBe(3);
});

test('neither reads nor overwrites another format version', () => {
  const nextCountAtom = createPersistedAtom('count', 'none', 2);
  launchStore().set(countAtom, 3);

  launchStore().set(nextCountAtom, value => `${value}!`);

  expect(Object.fromEntries(storage.items)).toEqual({
    'count.v1': '3',
    'count.v2': '"none!"',
  });
});

test('falls back to the initial value when the stored text is not JSON', () => {
  storage.setItem('count.v1', '{"trunc');

  expect(launchStore().get(countAtom)).toBe(0);
});

test('does not publish a value that could not be stored', () => {
  const store = launchStore();
  jest.spyOn(storage, 'setItem').mockImplementation(() => {
    throw new Error('disk full');
  });

  expect(() => store.set(countAtom, 3)).toThrow('disk full');
  expect(store.get(countAtom)).toBe(0);
});
