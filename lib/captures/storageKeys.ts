import { encodeRecord } from '@/lib/storage/recordCodec';

import type { CaptureKey } from './captureKey';

/**
 * `capture` holds the record. The other two are markers that exist only while work is unfinished, so that start-up can
 * resume it without reading every record.
 */
type Namespace = 'capture' | 'captureProcessing' | 'captureDeletion';

export function getStorageKey(namespace: Namespace, key: CaptureKey): string {
  return `${namespace}:${key}`;
}

export function createStorageEntry(namespace: Namespace, key: CaptureKey, data: object = {}): [string, string] {
  return [getStorageKey(namespace, key), encodeRecord(data)];
}

/** Returns the capture keys that have an entry in `namespace`. */
export function extractCaptureKeys(namespace: Namespace, storageKeys: readonly string[]): CaptureKey[] {
  const prefix = getStorageKey(namespace, '');
  return storageKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
