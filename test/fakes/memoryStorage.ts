import type {KeyValueStorage, SecureStorage} from '@/services/Storage';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
  };
  return {...storage, items};
}

export function createMemorySecureStorage() {
  const {getItem, setItem, removeItem, items} = createMemoryStorage();
  const secureStorage: SecureStorage = {
    getItem: async key => getItem(key),
    setItem: async (key, value) => void setItem(key, value),
    removeItem: async key => void removeItem(key),
  };
  return {...secureStorage, items};
}
