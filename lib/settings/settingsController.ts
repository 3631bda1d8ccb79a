import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import { decodeRecord, encodeRecord } from '@/lib/storage/recordCodec';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

export type SettingsController = {
  store: ReadonlyStore<Settings>;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once and stores them in the background. */
  updateSettings: (changes: Partial<Settings>) => void;
};

type Dependencies = { keyValueStore: KeyValueStore; notifier: Notifier };

/** Each field has its own key, so saving one field never overwrites another that could not be read. */
function getFieldKey(fieldName: string): string {
  return `settings:${fieldName}`;
}

export function createSettingsController({ keyValueStore, notifier }: Dependencies): SettingsController {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  async function loadSettings(): Promise<void> {
    const fields = Object.entries(settingsSchema.shape);
    try {
      const textByKey = new Map(await keyValueStore.multiGet(fields.map(([fieldName]) => getFieldKey(fieldName))));
      const storedEntries = fields
        .map(([fieldName, schema]) => [
          fieldName,
          decodeRecord<unknown>(textByKey.get(getFieldKey(fieldName)) ?? null, schema),
        ])
        .filter(([, value]) => value !== null);
      store.setState(Object.fromEntries(storedEntries));
    } catch (error) {
      notifier.showError('Your settings could not be read. Using the defaults for now.', error);
    }
  }

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    keyValueStore
      .multiSet(Object.entries(changes).map(([fieldName, value]) => [getFieldKey(fieldName), encodeRecord(value)]))
      .catch((error) =>
        notifier.showError('That setting could not be saved. It lasts until you close Eyering.', error),
      );
  }

  return { store, loadSettings, updateSettings };
}
