import pTimeout from 'p-timeout';

import type { Capture } from '@/lib/captures/capture';
import type { MediaFile } from '@/lib/captures/captureWriter';
import type { MediaDetails } from '@/lib/captures/readMediaDetails';
import { waitForEvent } from '@/lib/events/waitForEvent';
import { writeCaptureExif } from '@/lib/jpeg/writeCaptureExif';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { Exposure } from '@/lib/services/exposureControl';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { VideoFrameExtractor, VideoFrameReader } from '@/lib/services/videoFrameExtractor';

import { getExposureFields, saveMedia, type SaveContext } from './saveMedia';

const EXTRACTOR_TIMEOUT = { milliseconds: 15_000 };

export type ExtractionContext = SaveContext & {
  appLifecycle: AppLifecycle;
  fileSystem: FileSystem;
  videoFrameExtractor: VideoFrameExtractor;
};

/** `timeS` is a time in the source clip at which the frame is shown. */
export type PhotoFrame = { timeS: number; capturedAtMs: number; exposure: Exposure | null };

export type SourceClip = { file: MediaFile; details: MediaDetails };

async function savePhoto(
  context: ExtractionContext,
  reader: VideoFrameReader,
  { timeS, capturedAtMs, exposure }: PhotoFrame,
  clipDetails: MediaDetails,
): Promise<Capture[]> {
  const jpeg = await pTimeout(reader.readFrameJpeg(timeS), EXTRACTOR_TIMEOUT);
  const exposureFields = getExposureFields(exposure);
  const file = context.writer.allocateFile('jpg', capturedAtMs);
  const pendingDetails = context.fileSystem
    .writeFile(file.path, writeCaptureExif(jpeg, { capturedAtMs, ...exposureFields }))
    .then(() => ({ ...clipDetails, ...exposureFields, durationMs: null }));
  return saveMedia(context, file, pendingDetails);
}

/** Saves `frames` of `clip` as photos and deletes the clip. If any photo fails, the clip is kept. Never rejects. */
export async function extractPhotos(
  context: ExtractionContext,
  clip: SourceClip,
  frames: PhotoFrame[],
): Promise<Capture[]> {
  const { appLifecycle, fileSystem, videoFrameExtractor, notifier } = context;
  const captures: Capture[] = [];
  let frameIndex = 0;

  async function saveRemainingPhotos(): Promise<void> {
    const reader = await pTimeout(videoFrameExtractor.openVideo(clip.file.path), EXTRACTOR_TIMEOUT);
    try {
      for (; frameIndex < frames.length; frameIndex++) {
        captures.push(...(await savePhoto(context, reader, frames[frameIndex], clip.details)));
      }
    } finally {
      reader.closeVideo();
    }
  }

  /** iOS can take the video decoder away from an app in the background. */
  async function retryInForeground(error: unknown): Promise<void> {
    if (appLifecycle.isForeground()) throw error;
    await waitForEvent(appLifecycle.addForegroundListener);
    await saveRemainingPhotos();
  }

  try {
    await saveRemainingPhotos().catch(retryInForeground);
    if (captures.length < frames.length) throw new Error(`Saved ${captures.length} of ${frames.length} photos`);
    await fileSystem.deleteFile(clip.file.path);
  } catch (error) {
    notifier.showError('Not every photo could be made, so the moment is kept as a clip.', error);
    captures.push(...(await saveMedia(context, clip.file, clip.details)));
  }
  return captures;
}
