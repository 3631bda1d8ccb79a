/** `media` is permanent and excluded from cloud backup. The system may empty `cache`. Neither has subdirectories. */
export type DirectoryName = 'media' | 'cache';

/** A path that does not depend on the app container's location, which can change between launches. */
export type FilePath = `${DirectoryName}/${string}`;

export type FileInfo = { sizeBytes: number };

/** Random access for files too large to hold in memory. `writeBytes` blocks the JS thread. */
export type FileHandle = {
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  writeBytes: (offset: number, bytes: Uint8Array) => void;
  closeFile: () => Promise<void>;
};

export type FileSystem = {
  /** Returns a URI for image views, video players and native modules. */
  getUri: (path: FilePath) => string;
  listFileNames: (directoryName: DirectoryName) => Promise<string[]>;
  /** Resolves with `null` when the file does not exist. */
  getFileInfo: (path: FilePath) => Promise<FileInfo | null>;
  readFile: (path: FilePath) => Promise<Uint8Array>;
  writeFile: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  /** Creates an empty file when none exists. */
  openFile: (path: FilePath) => Promise<FileHandle>;
  /** Replaces any file at `targetPath`. */
  moveFile: (sourcePath: FilePath, targetPath: FilePath) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: FilePath) => Promise<void>;
  getFreeBytes: () => number;
};
