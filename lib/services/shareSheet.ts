import type { FilePath } from './fileSystem';

export type ShareSheet = {
  /** Opens the system share sheet. Also resolves when the user cancels it. */
  shareFile: (path: FilePath) => Promise<void>;
};
