import { z } from 'zod';

import { correctFringe } from '@/lib/fringe/correctFringe';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { ImageProcessor } from '@/lib/services/imageProcessor';
import type { KeyValueStore } from '@/lib/services/keyValueStore';
import type { Settings } from '@/lib/settings/settings';
import { decodeRecord, encodeRecord } from '@/lib/storage/recordCodec';

import type { Capture } from './capture';
import type { CaptureKey } from './captureKey';
import { getCorrectedFileName, getMediaPath } from './capturePaths';
import { getStorageKey } from './storageKeys';

/** Bounds restarts, because a photo that exhausts memory would otherwise end the app at every launch. */
const MAX_CORRECTION_ATTEMPTS = 2;

const markerSchema = z.object({ correctionAttemptCount: z.number() });

export type CorrectionDependencies = {
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
};

export function isCorrectionDue(capture: Capture, settings: Settings): boolean {
  return settings.fringeCorrection && capture.kind === 'photo' && capture.correctionState === 'off';
}

/** Corrects the colour fringe of the original of `key`, and returns the changes to its record. */
export async function correctCapture(dependencies: CorrectionDependencies, key: CaptureKey): Promise<Partial<Capture>> {
  const { keyValueStore } = dependencies;
  const markerKey = getStorageKey('captureProcessing', key);
  const attemptCount = decodeRecord(await keyValueStore.getItem(markerKey), markerSchema)?.correctionAttemptCount ?? 0;
  if (attemptCount >= MAX_CORRECTION_ATTEMPTS) return { correctionState: 'skipped' };
  await keyValueStore.setItem(markerKey, encodeRecord({ correctionAttemptCount: attemptCount + 1 }));

  const mediaPath = getCorrectedFileName(key);
  const correctionState = await correctFringe(dependencies, {
    sourcePath: getMediaPath(key),
    targetPath: getMediaPath(mediaPath),
  });
  return correctionState === 'applied' ? { correctionState, mediaPath, originalPath: key } : { correctionState };
}
