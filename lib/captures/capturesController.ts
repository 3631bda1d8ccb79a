import type { ReadonlyStore } from '@/lib/events/store';
import { NO_LOCATION, requestLocation } from '@/lib/location/requestLocation';
import type { LocationProvider } from '@/lib/services/locationProvider';
import { PRECISION_OFF } from '@/lib/settings/settings';

import { MAX_NOTE_LENGTH, type Capture } from './capture';
import type { CaptureKey, GroupKey } from './captureKey';
import { createCaptureRepository, type CaptureRepository } from './captureRepository';
import { createCaptureWriter, type CaptureContext, type CaptureWriter } from './captureWriter';
import { createProcessingQueue, type ProcessingDependencies, type ProcessingState } from './processingQueue';
import { readGroup, type CaptureEntry } from './readGroup';
import { recoverCaptures } from './recoverCaptures';
import { createStorageEntry } from './storageKeys';

type RepositoryMethods = Pick<CaptureRepository, 'loadIndex' | 'readCaptures' | 'deleteCaptures' | 'addChangeListener'>;

export type CapturesController = RepositoryMethods & {
  store: ReadonlyStore<ProcessingState>;
  /** Finishes the work that the previous launch left incomplete. Never rejects. */
  recoverCaptures: () => Promise<void>;
  /** Call at the press: it starts the capture's one location fix. */
  beginCapture: (context: CaptureContext) => CaptureWriter;
  readGroup: (groupKey: GroupKey) => Promise<CaptureEntry[]>;
  saveNote: (groupKey: GroupKey, note: string) => Promise<void>;
  /** The text of the last `saveNote` call if it failed, kept in memory for another attempt. */
  getUnsavedNote: (groupKey: GroupKey) => string | null;
  removeLocation: (groupKey: GroupKey) => Promise<void>;
  /** Queues a capture again after its photo library save was denied or failed. */
  saveToLibrary: (key: CaptureKey) => Promise<void>;
};

type Dependencies = ProcessingDependencies & { createUuid: () => string; locationProvider: LocationProvider };

export function createCapturesController(dependencies: Dependencies): CapturesController {
  const { fileSystem, keyValueStore, createUuid, locationProvider, settings, permissions, notifier } = dependencies;
  const repository = createCaptureRepository(dependencies);
  const queue = createProcessingQueue(dependencies, repository);
  const allocatedKeys = new Set<CaptureKey>();
  const unsavedNotes = new Map<GroupKey, string>();

  repository.addChangeListener(({ type, keys }) => {
    if (type === 'inserted') keys.forEach(queue.enqueueCapture);
  });

  function beginCapture(context: CaptureContext): CaptureWriter {
    const isLocationGranted = permissions.store.getState().location === 'granted';
    const precisionM = isLocationGranted ? settings.store.getState().precisionM : PRECISION_OFF;
    const pendingLocation = requestLocation(locationProvider, precisionM);
    return createCaptureWriter(
      { repository, fileSystem, createUuid, pendingLocation, onFileAllocated: (key) => allocatedKeys.add(key) },
      context,
    );
  }

  async function updateGroup(groupKey: GroupKey, changes: Partial<Capture>): Promise<void> {
    const keys = (await repository.loadIndex()).listKeysInGroup(groupKey);
    const updatedCount = await repository.updateCaptures(keys, changes);
    if (keys.length > 0 && updatedCount === 0) throw new Error(`groupKey ${groupKey} has no readable record`);
  }

  async function saveNote(groupKey: GroupKey, note: string): Promise<void> {
    try {
      if (note.length > MAX_NOTE_LENGTH) {
        throw new Error(`note length must be at most ${MAX_NOTE_LENGTH}, received ${note.length}`);
      }
      await updateGroup(groupKey, { note });
      unsavedNotes.delete(groupKey);
    } catch (error) {
      unsavedNotes.set(groupKey, note);
      throw error;
    }
  }

  return {
    store: queue.store,
    loadIndex: repository.loadIndex,
    readCaptures: repository.readCaptures,
    deleteCaptures: repository.deleteCaptures,
    addChangeListener: repository.addChangeListener,
    recoverCaptures: () =>
      recoverCaptures({ ...dependencies, repository, queue, allocatedKeys }).catch((error) =>
        notifier.showError('Eyering could not check for unfinished captures. It will try again next time.', error),
      ),
    beginCapture,
    readGroup: (groupKey) => readGroup({ repository, fileSystem }, groupKey),
    saveNote,
    getUnsavedNote: (groupKey) => unsavedNotes.get(groupKey) ?? null,
    removeLocation: (groupKey) => updateGroup(groupKey, NO_LOCATION),
    async saveToLibrary(key) {
      await keyValueStore.setItem(...createStorageEntry('captureProcessing', key));
      queue.enqueueCapture(key);
    },
  };
}
