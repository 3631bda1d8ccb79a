import type { CameraController } from '@/lib/camera/cameraController';
import type { ClipStorage } from '@/lib/recording/clipOutput';
import { getClipExtension } from '@/lib/recording/decoderConfig';
import { defragmentClip } from '@/lib/recording/defragmentClip';
import { FRAME_DURATION_US } from '@/lib/recording/packetReader';
import { findClipStartUs, writeClip } from '@/lib/recording/writeClip';
import type { ExposureControl } from '@/lib/services/exposureControl';
import { computePrerollSeconds, type ClipPlan } from '@/lib/shutter/capturePlan';

import type { PrerollRequest } from './prerollRequest';
import { getExposureFields, saveMedia, type PendingSave, type SaveContext } from './saveMedia';

const AUDIO_LOSS_MESSAGE = 'The microphone is not available, so sound is missing from this clip.';

type Context = SaveContext &
  ClipStorage & { camera: Pick<CameraController, 'store'>; exposureControl: Pick<ExposureControl, 'getExposure'> };

/** Records a clip that starts in the ring buffer. It is fragmented while open, so that a crash does not lose it. */
export async function recordPrerollClip(
  context: Context,
  request: PrerollRequest,
  plan: ClipPlan,
): Promise<PendingSave> {
  const { trigger, stream, stopSignal, prerollMs, mountRotation } = request;
  const pressUs = stream.getTimestampUs(trigger.pressedAtMs);
  const startUs = findClipStartUs(stream, pressUs - Math.min(prerollMs, plan.maxPrerollMs) * 1000);
  const endUs = Math.min(pressUs + plan.postrollMs * 1000, startUs + plan.maxDurationMs * 1000);
  const lastUs = endUs - FRAME_DURATION_US / 2;
  const file = context.writer.allocateFile(getClipExtension(stream.audioFormat), stream.getEpochMs(startUs));
  const exposureFields = getExposureFields(context.exposureControl.getExposure());

  const reportAudioLoss = (): void => context.notifier.showNotice('warning', AUDIO_LOSS_MESSAGE);
  const { output } = context.camera.store.getState();
  if (output.profile === 'preroll' && output.isAudioEnabled && stream.audioFormat === null) reportAudioLoss();

  const written = writeClip(context, {
    path: file.path,
    isFragmented: true,
    stream,
    mountRotation,
    startUs,
    lastUs,
    stopped: stopSignal.stopped,
    onAudioLoss: reportAudioLoss,
  });
  await Promise.allSettled([written]);
  if (stream.getTimestampUs(Date.now()) >= lastUs) stopSignal.requestStop('durationCap');

  const pendingDetails = written.then(async ({ size, durationMs }) => {
    await defragmentClip(context, file.path);
    return { ...size, ...exposureFields, durationMs, prerollSeconds: computePrerollSeconds(startUs, pressUs) };
  });
  return { saved: saveMedia(context, file, pendingDetails) };
}
