import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import type { PhotoLibrary } from '@/lib/services/photoLibrary';

export type FakePhotoLibraryState = { addedPaths: FilePath[]; isFailing: boolean };

export type FakePhotoLibrary = PhotoLibrary & { store: StoreApi<FakePhotoLibraryState> };

export function createFakePhotoLibrary(fileSystem: FileSystem): FakePhotoLibrary {
  const store = createStore<FakePhotoLibraryState>(() => ({ addedPaths: [], isFailing: false }));
  return {
    store,
    async addFile(path) {
      if (store.getState().isFailing) throw new Error('Simulated photo library failure');
      if ((await fileSystem.getFileInfo(path)) === null) throw new Error(`file does not exist: ${path}`);
      store.setState((state) => ({ addedPaths: [...state.addedPaths, path] }));
    },
  };
}
