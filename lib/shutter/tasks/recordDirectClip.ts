import pTimeout, { TimeoutError } from 'p-timeout';

import type { CameraController } from '@/lib/camera/cameraController';
import { readClipInfo } from '@/lib/recording/readClipInfo';
import type { ExposureControl } from '@/lib/services/exposureControl';
import type { FilePath, FileSystem } from '@/lib/services/fileSystem';
import type { VideoRecorder } from '@/lib/services/videoRecorder';
import type { ClipPlan } from '@/lib/shutter/capturePlan';
import type { StopSignal } from '@/lib/shutter/stopSignal';

import { getExposureFields, saveMedia, type PendingSave, type SaveContext } from './saveMedia';

const RECORDER_TIMEOUT = { milliseconds: 10_000 };
const RECORDER_TIMEOUT_MESSAGE = 'The clip did not finish saving. Eyering will look for it the next time it opens.';

export type DirectClipDependencies = {
  videoRecorder: VideoRecorder;
  fileSystem: FileSystem;
  exposureControl: Pick<ExposureControl, 'getExposure'>;
  camera: Pick<CameraController, 'restartSession'>;
};

type Request = { plan: ClipPlan; stopSignal: StopSignal };

async function runRecorder(videoRecorder: VideoRecorder, path: FilePath, { plan, stopSignal }: Request): Promise<void> {
  const pendingRecording = videoRecorder.startRecording(path, (error) => {
    if (error !== null) console.warn(`The recorder failed while writing ${path}`, error);
    stopSignal.requestStop('cameraError');
  });
  const recording = await pTimeout(pendingRecording, RECORDER_TIMEOUT);
  await pTimeout(stopSignal.stopped, {
    milliseconds: Math.min(plan.postrollMs, plan.maxDurationMs),
    fallback: () => stopSignal.requestStop('durationCap'),
  });
  await pTimeout(recording.stopRecording(), RECORDER_TIMEOUT);
}

/** Records a clip without pre-roll, through the camera's own recorder. Calls must not overlap. */
export async function recordDirectClip(
  context: SaveContext & DirectClipDependencies,
  request: Request,
): Promise<PendingSave> {
  const { writer, videoRecorder, fileSystem, exposureControl, camera, notifier } = context;
  const file = writer.allocateFile(videoRecorder.fileExtension, Date.now());
  const recorded = runRecorder(videoRecorder, file.path, request);
  const exposureFields = getExposureFields(exposureControl.getExposure());
  const [result] = await Promise.allSettled([recorded]);
  if (result.status === 'rejected' && result.reason instanceof TimeoutError) {
    // The recorder would refuse the next clip too. It may still complete this file, which start-up recovery adopts.
    camera.restartSession();
    notifier.showError(RECORDER_TIMEOUT_MESSAGE, result.reason);
    return { saved: Promise.resolve([]) };
  }
  const pendingDetails = recorded.then(async () => {
    const { size, durationMs } = await readClipInfo(fileSystem, file.path);
    return { ...size, ...exposureFields, durationMs, prerollSeconds: 0 };
  });
  return { saved: saveMedia(context, file, pendingDetails) };
}
