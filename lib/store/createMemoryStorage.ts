import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Storage for data that must never reach the disk, such as a member's records on a coach's phone. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
