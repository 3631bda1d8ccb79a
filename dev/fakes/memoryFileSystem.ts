import type { FileSystem } from '@/lib/services/fileSystem';

/** Assign `freeBytes` or `rootUri` to simulate a full disk or a moved app container. */
export type MemoryFileSystem = FileSystem & { files: Map<string, Uint8Array>; freeBytes: number; rootUri: string };

export function createMemoryFileSystem(files = new Map<string, Uint8Array>()): MemoryFileSystem {
  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`file does not exist: ${path}`);
    return bytes;
  }

  function writeAtOffset(path: string, offset: number, bytes: Uint8Array): void {
    const existingBytes = getBytes(path);
    const updatedBytes = new Uint8Array(Math.max(existingBytes.length, offset + bytes.length));
    updatedBytes.set(existingBytes);
    updatedBytes.set(bytes, offset);
    files.set(path, updatedBytes);
  }

  const fileSystem: MemoryFileSystem = {
    files,
    freeBytes: 18e9,
    rootUri: 'file:///container/',
    getUri: (path) => fileSystem.rootUri + path,
    getFreeBytes: () => fileSystem.freeBytes,
    listFileNames: async (directoryName) =>
      [...files.keys()].filter((path) => path.startsWith(`${directoryName}/`)).map((path) => path.split('/')[1]),
    getFileInfo: async (path) => (files.has(path) ? { sizeBytes: getBytes(path).length } : null),
    readFile: async (path) => getBytes(path),
    writeFile: async (path, bytes) => void files.set(path, bytes),
    async openFile(path) {
      if (!files.has(path)) files.set(path, new Uint8Array());
      return {
        readBytes: async (offset, length) => getBytes(path).slice(offset, offset + length),
        writeBytes: (offset, bytes) => writeAtOffset(path, offset, bytes),
        closeFile: async () => {},
      };
    },
    async moveFile(sourcePath, targetPath) {
      files.set(targetPath, getBytes(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: async (path) => void files.delete(path),
  };
  return fileSystem;
}
