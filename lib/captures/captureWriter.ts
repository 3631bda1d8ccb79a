import { formatLocalTimestamp } from '@/lib/format/timestamp';
import type { StoredLocation } from '@/lib/location/requestLocation';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import type { Capture } from './capture';
import {
  createCaptureKey,
  createGroupKey,
  getGroupKey,
  type CaptureKey,
  type GroupKey,
  type MediaExtension,
} from './captureKey';
import { getMediaPath } from './capturePaths';
import type { CaptureRepository } from './captureRepository';
import { createDefaultCapture } from './createDefaultCapture';
import { readMediaDetails, type MediaDetails } from './readMediaDetails';

export type CaptureContext = Pick<
  Capture,
  'source' | 'trapSessionId' | 'detectionUsed' | 'focusMode' | 'lens' | 'zoom' | 'thermalReduced'
> & {
  isBurst: boolean;
  /** Epoch time of touch-down. Defaults to the time of the `beginCapture` call. */
  pressedAtMs?: number;
};

export type MediaFile = { path: FilePath; key: CaptureKey; capturedAtMs: number };

/** Stores the photos or the clip of one press. */
export type CaptureWriter = {
  /** Names a file without creating it. Allocate the frames of a burst in chronological order. */
  allocateFile: (extension: MediaExtension, capturedAtMs: number) => MediaFile;
  /** Call once the file is complete. After a rejection the file remains, and the next start adopts it. */
  saveRecord: (file: MediaFile, details: MediaDetails) => Promise<Capture>;
  /** Call after a failed write: saves a record if the file is readable media, else deletes it. Never rejects. */
  abandonFile: (file: MediaFile) => Promise<Capture | null>;
};

type Dependencies = {
  repository: CaptureRepository;
  fileSystem: FileSystem;
  createUuid: () => string;
  pendingLocation: Promise<StoredLocation | null>;
  onFileAllocated: (key: CaptureKey) => void;
};

function roundNullable(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

export function createCaptureWriter(dependencies: Dependencies, context: CaptureContext): CaptureWriter {
  const { repository, fileSystem, createUuid, pendingLocation, onFileAllocated } = dependencies;
  const { isBurst, pressedAtMs = Date.now(), ...cameraFields } = context;
  const burstId = createUuid();
  let burstGroupKey: GroupKey | null = null;
  let frameCount = 0;
  let savedKeys: CaptureKey[] = [];
  let location: StoredLocation | null = null;

  // A record never waits for the fix: those saved before it arrives are updated.
  pendingLocation
    .then(async (fix) => {
      location = fix;
      if (fix !== null) await repository.updateCaptures(savedKeys, fix);
    })
    .catch((error) => console.warn(`Storing the location of ${savedKeys} failed`, error));

  function createKey(extension: MediaExtension, capturedAtMs: number): CaptureKey {
    const groupKey = createGroupKey(capturedAtMs, createUuid(), context.trapSessionId);
    // A burst holds only photos. The clip that they are extracted from is a capture of its own if it is kept.
    if (!isBurst || extension !== 'jpg') return createCaptureKey(groupKey, 1, extension);
    burstGroupKey ??= groupKey;
    frameCount += 1;
    return createCaptureKey(burstGroupKey, frameCount, extension);
  }

  function allocateFile(extension: MediaExtension, capturedAtMs: number): MediaFile {
    const key = createKey(extension, capturedAtMs);
    onFileAllocated(key);
    return { path: getMediaPath(key), key, capturedAtMs };
  }

  function saveRecord({ key, capturedAtMs }: MediaFile, details: MediaDetails): Promise<Capture> {
    const capture = {
      ...createDefaultCapture(key, createUuid()),
      ...cameraFields,
      ...details,
      ...location,
      iso: roundNullable(details.iso),
      durationMs: roundNullable(details.durationMs),
      createdAt: formatLocalTimestamp(capturedAtMs),
      pressOffsetMs: context.source === 'trap' ? null : Math.round(capturedAtMs - pressedAtMs),
      burstId: getGroupKey(key) === burstGroupKey ? burstId : null,
    };
    const siblingKeys = savedKeys.filter((savedKey) => getGroupKey(savedKey) === getGroupKey(key));
    savedKeys = [...savedKeys, key];
    return repository.insertCapture(key, capture, siblingKeys);
  }

  async function abandonFile(file: MediaFile): Promise<Capture | null> {
    const details = await readMediaDetails(fileSystem, file.path).catch(() => null);
    try {
      if (details !== null) return await saveRecord(file, details);
      await fileSystem.deleteFile(file.path);
    } catch (error) {
      console.warn(`abandonFile left ${file.path} to start-up recovery`, error);
    }
    return null;
  }

  return { allocateFile, saveRecord, abandonFile };
}
