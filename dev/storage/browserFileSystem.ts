import { createStore as createDatabase, del, entries, set } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileHandle, FilePath, FileSystem } from '@/lib/services/fileSystem';

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', mp4: 'video/mp4' };
const FLUSH_DELAY_MS = 500;

/** At a `freeBytes` of 0, every write fails. */
export type BrowserFileSystem = FileSystem & { store: StoreApi<{ freeBytes: number }> };

/** Keeps files as blobs in IndexedDB, so that they survive a reload. An open file is flushed FLUSH_DELAY_MS after a write. */
export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const store = createStore(() => ({ freeBytes: 18e9 }));
  const database = createDatabase('eyering', 'files');
  const files = new Map(await entries<FilePath, File>(database));
  const objectUrls = new Map<FilePath, string>();

  function getFile(path: FilePath): File {
    const file = files.get(path);
    if (!file) throw new Error(`file does not exist: ${path}`);
    return file;
  }

  function revokeUri(path: FilePath): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  function setContent(path: FilePath, parts: (Blob | Uint8Array)[]): void {
    if (store.getState().freeBytes === 0) throw new Error(`no space left to write ${path}`);
    revokeUri(path);
    files.set(path, new File(parts as BlobPart[], path, { type: MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)] }));
  }

  async function saveContent(path: FilePath, content: Blob | Uint8Array): Promise<void> {
    setContent(path, [content]);
    await set(path, getFile(path), database);
  }

  async function deleteFile(path: FilePath): Promise<void> {
    revokeUri(path);
    files.delete(path);
    await del(path, database);
  }

  async function openFile(path: FilePath): Promise<FileHandle> {
    if (!files.has(path)) setContent(path, []);
    const initialFile = getFile(path);
    // Each blob read queues behind the simulated camera, so the content is read once until it changes.
    let cachedRead: { file: File; buffer: Promise<ArrayBuffer> } | undefined;
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    async function flushFile(): Promise<void> {
      clearTimeout(flushTimer);
      flushTimer = undefined;
      if (files.has(path) && getFile(path) !== initialFile) await set(path, getFile(path), database);
    }

    return {
      async readBytes(offset, length) {
        const file = getFile(path);
        if (cachedRead?.file !== file) cachedRead = { file, buffer: file.arrayBuffer() };
        return new Uint8Array((await cachedRead.buffer).slice(offset, offset + length));
      },
      writeBytes(offset, bytes) {
        // Blob slices are references, so a write copies only `bytes`.
        const file = getFile(path);
        const gap = new Uint8Array(Math.max(0, offset - file.size));
        setContent(path, [file.slice(0, offset), gap, bytes, file.slice(offset + bytes.length)]);
        flushTimer ??= setTimeout(flushFile, FLUSH_DELAY_MS);
      },
      closeFile: flushFile,
    };
  }

  return {
    store,
    getUri(path) {
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(files.get(path) ?? new Blob());
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    listFileNames: async (directoryName) =>
      [...files.keys()].filter((path) => path.startsWith(`${directoryName}/`)).map((path) => path.split('/')[1]),
    async getFileInfo(path) {
      const file = files.get(path);
      return file ? { sizeBytes: file.size } : null;
    },
    readFile: async (path) => new Uint8Array(await getFile(path).arrayBuffer()),
    writeFile: saveContent,
    openFile,
    async moveFile(sourcePath, targetPath) {
      await saveContent(targetPath, getFile(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    getFreeBytes: () => store.getState().freeBytes,
  };
}
