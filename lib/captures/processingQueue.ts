import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/events/store';
import type { Notifier } from '@/lib/notices/notifier';
import type { PermissionsController } from '@/lib/permissions/permissionsController';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';
import type { ThumbnailGenerator } from '@/lib/services/thumbnailGenerator';
import type { SettingsController } from '@/lib/settings/settingsController';

import type { CaptureKey } from './captureKey';
import { getMediaPath, getThumbnailPath, listDerivedPaths } from './capturePaths';
import type { CaptureRepository } from './captureRepository';
import { correctCapture, isCorrectionDue, type CorrectionDependencies } from './correctCapture';
import { getStorageKey } from './storageKeys';

const THUMBNAIL_TIMEOUT_MS = 20_000;
const LIBRARY_TIMEOUT_MS = 300_000;

export type ProcessingState = { processingKeys: readonly CaptureKey[] };

export type ProcessingQueue = {
  store: ReadonlyStore<ProcessingState>;
  /** The capture's processing marker must already be stored. Each step is safe to repeat after a restart. */
  enqueueCapture: (key: CaptureKey) => void;
};

export type ProcessingDependencies = CorrectionDependencies & {
  photoLibrary: PhotoLibrary;
  thumbnailGenerator: ThumbnailGenerator;
  settings: SettingsController;
  permissions: PermissionsController;
  notifier: Notifier;
};

/** Does what follows a saved record: the thumbnail, fringe correction and the photo library copy. */
export function createProcessingQueue(
  dependencies: ProcessingDependencies,
  repository: CaptureRepository,
): ProcessingQueue {
  const { fileSystem, keyValueStore, photoLibrary, thumbnailGenerator, settings, permissions, notifier } = dependencies;
  const store = createStore<ProcessingState>(() => ({ processingKeys: [] }));
  // Two serial queues, so that a thumbnail never waits behind a slow correction.
  const runThumbnailTask = pLimit(1);
  const runLibraryTask = pLimit(1);

  function removeMarker(key: CaptureKey): Promise<void> {
    return keyValueStore.removeItem(getStorageKey('captureProcessing', key));
  }

  async function writeThumbnail(key: CaptureKey): Promise<void> {
    const [capture] = await repository.readCaptures([key]);
    if (capture === null) return;
    const request = { kind: capture.kind, sourcePath: getMediaPath(key), targetPath: getThumbnailPath(key) };
    await pTimeout(thumbnailGenerator.writeThumbnail(request), { milliseconds: THUMBNAIL_TIMEOUT_MS });
    repository.emitChange({ type: 'updated', keys: [key] });
  }

  async function addToLibrary(key: CaptureKey): Promise<void> {
    const [capture] = await repository.readCaptures([key]);
    if (capture === null) return;
    try {
      await pTimeout(photoLibrary.addFile(getMediaPath(capture.mediaPath)), { milliseconds: LIBRARY_TIMEOUT_MS });
    } catch (error) {
      notifier.showError('Could not save to your photo library. The capture is safe in Eyering.', error);
      // Only the user retries, or a damaged file would repeat this message at every start.
      return removeMarker(key);
    }
    await repository.updateCaptures([key], { savedToLibrary: true });
  }

  async function correctAndAddToLibrary(key: CaptureKey): Promise<void> {
    const [capture] = await repository.readCaptures([key]);
    if (capture === null || capture.savedToLibrary || permissions.store.getState().photoLibrary !== 'granted') return;
    if (isCorrectionDue(capture, settings.store.getState())) {
      await repository.updateCaptures([key], await correctCapture(dependencies, key));
    }
    await addToLibrary(key);
  }

  /** A rejection leaves the marker, so that the next start tries again. */
  async function processCapture(key: CaptureKey): Promise<void> {
    const tasks = [runThumbnailTask(writeThumbnail, key), runLibraryTask(correctAndAddToLibrary, key)];
    const failure = (await Promise.allSettled(tasks)).find((result) => result.status === 'rejected');

    const wasDeleted = (await keyValueStore.getItem(getStorageKey('capture', key))) === null;
    if (wasDeleted) await Promise.all(listDerivedPaths(key).map((path) => fileSystem.deleteFile(path)));
    else if (failure) throw failure.reason;
    await removeMarker(key);
  }

  function enqueueCapture(key: CaptureKey): void {
    if (store.getState().processingKeys.includes(key)) return;
    store.setState((state) => ({ processingKeys: [...state.processingKeys, key] }));
    processCapture(key)
      .catch((error) => console.warn(`Processing ${key} failed`, error))
      .finally(() =>
        store.setState((state) => ({ processingKeys: state.processingKeys.filter((other) => other !== key) })),
      );
  }

  return { store, enqueueCapture };
}
