import {type SetStateAction, type WritableAtom, atom} from 'jotai';

import type {KeyValueStorage} from '@/services/Storage';

export const storageAtom = atom<KeyValueStorage | null>(null);

function requireStorage(storage: KeyValueStorage | null): KeyValueStorage {
  if (storage === null) {
    throw new Error('storageAtom must be set before a persisted atom is used');
  }
  return storage;
}

function parseStoredValue<Value>(json: string | null, fallback: Value): Value {
  try {
    return json === null ? fallback : (JSON.parse(json) as Value);
  } catch {
    return fallback;
  }
}

/**
 * Creates an atom that reads its value from storage on first use and stores
 * every update before publishing it.
 *
 * `formatVersion` is part of the storage key, so a release never misreads or
 * overwrites data in another release's format.
 */
export function createPersistedAtom<Value>(
  key: string,
  initialValue: Value,
  formatVersion = 1,
): WritableAtom<Value, [SetStateAction<Value>], void> {
  const storageKey = `${key}.v${formatVersion}`;

  const valueAtomAtom = atom(get => {
    const json = requireStorage(get(storageAtom)).getItem(storageKey);
    return atom(parseStoredValue(json, initialValue));
  });

  return atom(
    get => get(get(valueAtomAtom)),
    (get, set, update: SetStateAction<Value>) => {
      const valueAtom = get(valueAtomAtom);
      const previousValue = get(valueAtom);
      const value =
        typeof update === 'function'
          ? (update as (previous: Value) => Value)(previousValue)
          : update;
      if (value !== previousValue) {
        const storage = requireStorage(get(storageAtom));
        storage.setItem(storageKey, JSON.stringify(value));
        set(valueAtom, value);
      }
    },
  );
}
