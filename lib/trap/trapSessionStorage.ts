import pLimit from 'p-limit';

import type { Notifier } from '@/lib/notices/notifier';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import { decodeRecord, encodeRecord } from '@/lib/storage/recordCodec';

import { trapSessionSchema, type TrapSession } from './trapSession';

const KEY_PREFIX = 'trapSession:';

export type TrapSessionStorage = {
  /** Writes in call order. A failure is reported and does not reject. */
  saveSession: (session: TrapSession) => Promise<void>;
  /** Lists the sessions with no `endedAt`. A record that cannot be read is skipped and left as it is. */
  listOpenSessions: () => Promise<TrapSession[]>;
};

type Dependencies = { keyValueStore: Pick<KeyValueStore, 'getAllKeys' | 'multiGet' | 'setItem'>; notifier: Notifier };

export function createTrapSessionStorage({ keyValueStore, notifier }: Dependencies): TrapSessionStorage {
  const runSerially = pLimit(1);
  return {
    saveSession: (session) =>
      runSerially(() => keyValueStore.setItem(KEY_PREFIX + session.id, encodeRecord(session))).catch((error) =>
        notifier.showError('The Trap summary could not be saved. Captures are saved separately.', error),
      ),
    async listOpenSessions() {
      try {
        const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        return (await keyValueStore.multiGet(keys))
          .flatMap(([, text]) => decodeRecord(text, trapSessionSchema) ?? [])
          .filter((session) => session.endedAt === null);
      } catch (error) {
        notifier.showError('The last Trap summary could not be read.', error);
        return [];
      }
    },
  };
}
