import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '@/dev/fakes/memoryKeyValueStore';
import { createCapturesController } from '@/lib/captures/capturesController';
import { createExportController } from '@/lib/export/exportController';
import { createNotifier } from '@/lib/notices/notifier';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createFakeShareSheet } from '@/test/fakes/fakeShareSheet';
import { createFakeThumbnailGenerator } from '@/test/fakes/fakeThumbnailGenerator';

/** The captures and export controllers on fakes. Fringe correction is off unless `imageProcessor` is given. */
export function createCapturesFixture(options = {}) {
  const {
    fileSystem = createMemoryFileSystem(),
    keyValueStore = createMemoryKeyValueStore(),
    imageProcessor,
  } = options;
  const notifier = createNotifier();
  const notices = [];
  notifier.addNoticeListener((notice) => notices.push(notice));
  const settings = { ...DEFAULT_SETTINGS, fringeCorrection: imageProcessor !== undefined, ...options.settings };
  const dependencies = {
    fileSystem,
    keyValueStore,
    imageProcessor,
    notifier,
    createUuid: randomUUID,
    locationProvider: createFakeLocationProvider(),
    photoLibrary: createFakePhotoLibrary(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    thumbnailGenerator: createFakeThumbnailGenerator(fileSystem),
    settings: { store: createStore(() => settings) },
    permissions: {
      store: createStore(() => ({ photoLibrary: 'granted', location: 'granted', ...options.permissions })),
    },
  };
  const captures = createCapturesController(dependencies);
  return { ...dependencies, captures, exporter: createExportController({ ...dependencies, captures }), notices };
}

/** Launches again on a copy of the stored data, and waits for recovery and the processing that it resumes. */
export async function restartFixture({ fileSystem, keyValueStore, imageProcessor }) {
  const fixture = createCapturesFixture({
    fileSystem: createMemoryFileSystem(new Map(fileSystem.files)),
    keyValueStore: createMemoryKeyValueStore(new Map(keyValueStore.values)),
    imageProcessor,
  });
  await fixture.captures.recoverCaptures();
  await flushPromises();
  return fixture;
}

/** The fakes use no timers, so one turn of the event loop completes all work that can complete. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createPendingPromise() {
  return new Promise(() => {});
}
