/** The subset of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};
