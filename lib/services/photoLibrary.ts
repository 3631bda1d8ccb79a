import type { FilePath } from './fileSystem';

/** Add-only: the app cannot read, change or delete what it has added. */
export type PhotoLibrary = {
  addFile: (path: FilePath) => Promise<void>;
};
