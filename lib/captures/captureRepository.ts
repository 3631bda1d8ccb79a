import pLimit from 'p-limit';

import { createEmitter, type AddListener } from '@/lib/events/emitter';
import { formatLocalTimestamp } from '@/lib/format/timestamp';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import { decodeRecord } from '@/lib/storage/recordCodec';

import { captureSchema, type Capture } from './capture';
import { createCaptureIndex, type CaptureIndex } from './captureIndex';
import type { CaptureKey } from './captureKey';
import { getMediaPath, listDerivedPaths } from './capturePaths';
import { createStorageEntry, extractCaptureKeys, getStorageKey } from './storageKeys';

export type CaptureChange = { type: 'inserted' | 'updated' | 'deleted'; keys: CaptureKey[] };

export type CaptureRepository = {
  loadIndex: () => Promise<CaptureIndex>;
  /** One element per key, `null` where the record is absent or unreadable. */
  readCaptures: (keys: CaptureKey[]) => Promise<(Capture | null)[]>;
  /** Stores `capture` with its processing marker. It inherits the note and location of its burst from `siblingKeys`. */
  insertCapture: (key: CaptureKey, capture: Capture, siblingKeys: CaptureKey[]) => Promise<Capture>;
  /** Skips absent and unreadable records, and resolves with the number updated. */
  updateCaptures: (keys: CaptureKey[], changes: Partial<Capture>) => Promise<number>;
  /** Removes the records and their files. */
  deleteCaptures: (keys: CaptureKey[]) => Promise<void>;
  emitChange: (change: CaptureChange) => void;
  addChangeListener: AddListener<CaptureChange>;
};

type Dependencies = { keyValueStore: KeyValueStore; fileSystem: FileSystem };

export function createCaptureRepository({ keyValueStore, fileSystem }: Dependencies): CaptureRepository {
  const { emitEvent: emitChange, addListener: addChangeListener } = createEmitter<CaptureChange>();
  // Record writes are read-modify-write, and the user, the location fix and the queue all make them.
  const runSerially = pLimit(1);
  let pendingIndex: Promise<CaptureIndex> | null = null;

  async function buildIndex(): Promise<CaptureIndex> {
    const storageKeys = await keyValueStore.getAllKeys();
    const index = createCaptureIndex(extractCaptureKeys('capture', storageKeys));
    index.removeKeys(extractCaptureKeys('captureDeletion', storageKeys));
    return index;
  }

  function loadIndex(): Promise<CaptureIndex> {
    pendingIndex ??= buildIndex().catch((error) => {
      pendingIndex = null;
      throw error;
    });
    return pendingIndex;
  }

  /** A write never waits for the index. One that is not built yet, or fails to build, gets the change from storage. */
  function updateIndex(applyChange: (index: CaptureIndex) => void): void {
    pendingIndex?.then(applyChange, () => {});
  }

  async function readCaptures(keys: CaptureKey[]): Promise<(Capture | null)[]> {
    if (keys.length === 0) return [];
    const entries = await keyValueStore.multiGet(keys.map((key) => getStorageKey('capture', key)));
    return entries.map(([, text]) => decodeRecord(text, captureSchema));
  }

  async function insertCapture(key: CaptureKey, draft: Capture, siblingKeys: CaptureKey[]): Promise<Capture> {
    const sibling = (await readCaptures(siblingKeys)).find((capture) => capture !== null);
    const { note, lat, lon, precisionM } = sibling ?? draft;
    const capture = captureSchema.parse({ ...draft, note, lat, lon, precisionM });
    await keyValueStore.multiSet([
      createStorageEntry('captureProcessing', key),
      createStorageEntry('capture', key, capture),
    ]);
    updateIndex((index) => index.addKey(key));
    emitChange({ type: 'inserted', keys: [key] });
    return capture;
  }

  async function updateCaptures(keys: CaptureKey[], changes: Partial<Capture>): Promise<number> {
    const updatedAt = formatLocalTimestamp(Date.now());
    const entries = (await readCaptures(keys)).flatMap((capture, index) =>
      capture === null ? [] : [createStorageEntry('capture', keys[index], { ...capture, ...changes, updatedAt })],
    );
    if (entries.length === 0) return 0;
    await keyValueStore.multiSet(entries);
    emitChange({ type: 'updated', keys });
    return entries.length;
  }

  async function deleteCaptures(keys: CaptureKey[]): Promise<void> {
    if (keys.length === 0) return;
    // Without the marker, an interruption would leave a record with no file, or a file that start-up adopts again.
    await keyValueStore.multiSet(keys.map((key) => createStorageEntry('captureDeletion', key)));
    updateIndex((index) => index.removeKeys(keys));
    emitChange({ type: 'deleted', keys });
    await runSerially(() => keyValueStore.multiRemove(keys.map((key) => getStorageKey('capture', key))));
    for (const path of keys.flatMap((key) => [...listDerivedPaths(key), getMediaPath(key)])) {
      await fileSystem.deleteFile(path);
    }
    await keyValueStore.multiRemove(keys.map((key) => getStorageKey('captureDeletion', key)));
  }

  return {
    loadIndex,
    readCaptures,
    insertCapture: (...parameters) => runSerially(insertCapture, ...parameters),
    updateCaptures: (...parameters) => runSerially(updateCaptures, ...parameters),
    deleteCaptures,
    emitChange,
    addChangeListener,
  };
}
