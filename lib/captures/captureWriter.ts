import { formatLocalTimestamp } from '@/lib/format/timestamp';
import type { StoredLocation } from '@/lib/location/requestLocation';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';

import type { Capture } from './capture';
import { createCaptureKey, createGroupKey, type CaptureKey, type GroupKey, type MediaExtension } from './captureKey';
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
  const burstId = isBurst ? createUuid() : null;
  let groupKey: GroupKey | null = null;
  let fileCount = 0;
  let savedKeys: CaptureKey[] = [];
  let location: StoredLocation | null = null;

  // A record never waits for the fix: those saved before it arrives are updated.
  pendingLocation
    .then(async (fix) => {
      location = fix;
      if (fix !== null) await repository.updateCaptures(savedKeys, fix);
    })
    .catch((error) => console.warn(`Storing the location of ${groupKey} failed`, error));

  function allocateFile(extension: MediaExtension, capturedAtMs: number): MediaFile {
    if (groupKey === null || !isBurst) groupKey = createGroupKey(capturedAtMs, createUuid(), context.trapSessionId);
    fileCount += 1;
    const key = createCaptureKey(groupKey, fileCount, extension);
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
      burstId,
    };
    const siblingKeys = isBurst ? savedKeys : [];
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
