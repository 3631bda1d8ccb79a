import pTimeout from 'p-timeout';

import type { Capture } from '@/lib/captures/capture';
import type { MediaDetails } from '@/lib/captures/readMediaDetails';
import type { FilePath } from '@/lib/services/fileSystem';
import type { StillCamera } from '@/lib/services/stillCamera';

import { collectCaptures, getExposureFields, saveMedia, type PendingSave, type SaveContext } from './saveMedia';

const PHOTO_TIMEOUT_MS = 15_000;

async function takeStill(stillCamera: StillCamera, path: FilePath): Promise<MediaDetails> {
  const { size, exposure } = await pTimeout(stillCamera.takePhoto(path), { milliseconds: PHOTO_TIMEOUT_MS });
  return { ...size, ...getExposureFields(exposure), durationMs: null, prerollSeconds: 0 };
}

/** Takes `photoCount` full-resolution photos in a row, and ends at the first that fails. */
export async function takeStills(
  context: SaveContext & { stillCamera: StillCamera },
  photoCount: number,
): Promise<PendingSave> {
  const saves: Promise<Capture[]>[] = [];
  while (saves.length < photoCount) {
    const file = context.writer.allocateFile('jpg', Date.now());
    const pendingDetails = takeStill(context.stillCamera, file.path);
    saves.push(saveMedia(context, file, pendingDetails));
    const [{ status }] = await Promise.allSettled([pendingDetails]);
    if (status === 'rejected') break;
  }
  return { saved: collectCaptures(saves) };
}
