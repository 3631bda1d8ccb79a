import type { Capture } from '@/lib/captures/capture';
import type { CaptureWriter, MediaFile } from '@/lib/captures/captureWriter';
import type { MediaDetails } from '@/lib/captures/readMediaDetails';
import type { Notifier } from '@/lib/notices/notifier';
import type { Exposure } from '@/lib/services/exposureControl';

/** The result of a task that no longer needs the camera. `saved` follows later, and never rejects. */
export type PendingSave = { saved: Promise<Capture[]> };

export type SaveContext = { writer: CaptureWriter; notifier: Notifier };

export function getExposureFields(exposure: Exposure | null): Pick<MediaDetails, 'iso' | 'shutterS'> {
  return exposure ?? { iso: null, shutterS: null };
}

/** Stores the record of `file` once it is complete. After a failure it keeps what is readable, and tells the user. */
export async function saveMedia(
  { writer, notifier }: SaveContext,
  file: MediaFile,
  pendingDetails: MediaDetails | Promise<MediaDetails>,
): Promise<Capture[]> {
  try {
    return [await writer.saveRecord(file, await pendingDetails)];
  } catch (error) {
    const capture = await writer.abandonFile(file);
    const noun = file.path.endsWith('.jpg') ? 'photo' : 'clip';
    if (capture === null) notifier.showError(`The ${noun} could not be saved.`, error);
    else notifier.showError(`Saving was interrupted. Eyering kept what it could of the ${noun}.`, error);
    return capture === null ? [] : [capture];
  }
}

export async function collectCaptures(saves: Promise<Capture[]>[]): Promise<Capture[]> {
  return (await Promise.all(saves)).flat();
}
