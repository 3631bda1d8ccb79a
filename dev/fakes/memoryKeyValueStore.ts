import type { KeyValueStore } from '@/lib/services/keyValueStore';

const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export type MemoryKeyValueStore = KeyValueStore & { values: Map<string, string> };

/** Rejects values over 2 MB, as AsyncStorage does on Android. */
export function createMemoryKeyValueStore(values = new Map<string, string>()): MemoryKeyValueStore {
  function storeValue(key: string, value: string): void {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`value length for ${key} must be at most ${MAX_VALUE_LENGTH}, received ${value.length}`);
    }
    values.set(key, value);
  }

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => storeValue(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => storeValue(key, value)),
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
