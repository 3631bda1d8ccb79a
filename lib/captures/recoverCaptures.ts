import type { FileSystem } from '@/lib/services/fileSystem';
import type { KeyValueStore } from '@/lib/services/keyValueStore';

import { getGroupKey, isCaptureKey, type CaptureKey } from './captureKey';
import { getMediaPath } from './capturePaths';
import type { CaptureRepository } from './captureRepository';
import { createDefaultCapture } from './createDefaultCapture';
import type { ProcessingQueue } from './processingQueue';
import { readMediaDetails } from './readMediaDetails';
import { extractCaptureKeys } from './storageKeys';

type Dependencies = {
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  createUuid: () => string;
  repository: CaptureRepository;
  queue: ProcessingQueue;
  /** Files named since launch, which their writers may still have open. */
  allocatedKeys: ReadonlySet<CaptureKey>;
};

/** A damaged file is adopted too, with no size, so that the user can share or delete it. Only an empty one is deleted. */
async function adoptFile(dependencies: Dependencies, key: CaptureKey, groupFileKeys: CaptureKey[]): Promise<void> {
  const { fileSystem, createUuid, repository } = dependencies;
  const path = getMediaPath(key);
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo === null || fileInfo.sizeBytes === 0) return fileSystem.deleteFile(path);

  const details = await readMediaDetails(fileSystem, path).catch(() => null);
  const siblingKeys = groupFileKeys.filter((other) => other !== key);
  const draft = { ...createDefaultCapture(key, createUuid()), burstId: siblingKeys.length > 0 ? createUuid() : null };
  const sibling = (await repository.readCaptures(siblingKeys)).find((capture) => capture !== null);
  const { burstId, source, trapSessionId } = sibling ?? draft;
  await repository.insertCapture(key, { ...draft, ...details, burstId, source, trapSessionId }, siblingKeys);
}

/** Completes interrupted deletions, adopts media files whose record key is absent, and resumes processing. */
export async function recoverCaptures(dependencies: Dependencies): Promise<void> {
  const { fileSystem, keyValueStore, repository, queue, allocatedKeys } = dependencies;
  const storageKeys = await keyValueStore.getAllKeys();
  const recordKeys = new Set(extractCaptureKeys('capture', storageKeys));

  await repository.deleteCaptures(extractCaptureKeys('captureDeletion', storageKeys));

  const fileKeys = (await fileSystem.listFileNames('media')).filter(isCaptureKey);
  const orphanKeys = fileKeys.filter((key) => !recordKeys.has(key) && !allocatedKeys.has(key));
  for (const key of orphanKeys.sort()) {
    const groupFileKeys = fileKeys.filter((other) => getGroupKey(other) === getGroupKey(key));
    await adoptFile(dependencies, key, groupFileKeys);
  }

  for (const key of extractCaptureKeys('captureProcessing', storageKeys).sort()) queue.enqueueCapture(key);
}
