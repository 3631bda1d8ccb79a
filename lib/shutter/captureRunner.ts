import pLimit from 'p-limit';

import type { CameraController } from '@/lib/camera/cameraController';
import type { Capture } from '@/lib/captures/capture';
import type { Notifier } from '@/lib/notices/notifier';
import type { FrameHistory } from '@/lib/recording/frameHistory';
import type { EncodedStream } from '@/lib/recording/packetStream';
import type { AppLifecycle } from '@/lib/services/appLifecycle';
import type { StillCamera } from '@/lib/services/stillCamera';
import type { VideoFrameExtractor } from '@/lib/services/videoFrameExtractor';

import { beginCapture, type CaptureContextDependencies } from './beginCapture';
import { TRAP_PHOTO_COUNT, type CaptureTrigger, type ClipPlan } from './capturePlan';
import type { StopReason } from './captureRequest';
import type { CaptureScheduler } from './captureScheduler';
import type { StopSignal } from './stopSignal';
import type { PrerollRequest } from './tasks/prerollRequest';
import { recordDirectClip, type DirectClipDependencies } from './tasks/recordDirectClip';
import { recordPrerollClip } from './tasks/recordPrerollClip';
import { collectCaptures, type PendingSave } from './tasks/saveMedia';
import { takePrerollPhotos } from './tasks/takePrerollPhotos';
import { takeStills } from './tasks/takeStills';

/** A clip with less than this left to record is not continued after a reconfiguration. */
const MIN_CONTINUATION_MS = 1000;

/** Neither function rejects: a failure is shown to the user, and yields no records. */
export type CaptureRunner = {
  capturePhotos: (trigger: CaptureTrigger) => Promise<Capture[]>;
  /** Records until `stopSignal` fires, and fires it when the clip ends for another reason. */
  captureClip: (trigger: CaptureTrigger, plan: ClipPlan, stopSignal: StopSignal) => Promise<Capture[]>;
};

export type CaptureRunnerDependencies = CaptureContextDependencies &
  DirectClipDependencies & {
    appLifecycle: AppLifecycle;
    stillCamera: StillCamera;
    videoFrameExtractor: VideoFrameExtractor;
    camera: CameraController;
    notifier: Notifier;
  };

type Segment = PendingSave & { stopReason: StopReason };

/** Runs each capture as the task that suits the camera's profile at the time it starts. */
export function createCaptureRunner(
  dependencies: CaptureRunnerDependencies & { scheduler: CaptureScheduler; frameHistory: FrameHistory },
): CaptureRunner {
  const { scheduler, camera, thermal, notifier } = dependencies;
  const runRecorder = pLimit(1);
  const runExtraction = pLimit(1);

  function createPrerollRequest(
    trigger: CaptureTrigger,
    stream: EncodedStream,
    stopSignal: StopSignal,
  ): PrerollRequest {
    const prerollMs = thermal.store.getState().prerollSeconds * 1000;
    return { trigger, stream, stopSignal, prerollMs, mountRotation: camera.store.getState().rotation };
  }

  function reportFailure(error: unknown): Segment {
    notifier.showError('The camera was not ready, so nothing was captured.', error);
    return { saved: Promise.resolve([]), stopReason: 'cameraError' };
  }

  function takePhotos(trigger: CaptureTrigger): Promise<PendingSave> {
    return scheduler.runTask('photos', (stream, stopSignal) => {
      const isTrap = trigger.source === 'trap';
      const hasPreroll = stream !== null;
      const writer = beginCapture(dependencies, trigger, { hasPreroll, isBurst: isTrap || hasPreroll });
      const context = { ...dependencies, writer, runExtraction };
      return hasPreroll
        ? takePrerollPhotos(context, createPrerollRequest(trigger, stream, stopSignal))
        : takeStills(context, isTrap ? TRAP_PHOTO_COUNT : 1);
    });
  }

  /** Records the part of a clip that falls within one camera session. */
  function recordSegment(trigger: CaptureTrigger, plan: ClipPlan, clipStopSignal: StopSignal): Promise<Segment> {
    return scheduler.runTask('clip', async (stream, stopSignal) => {
      void clipStopSignal.stopped.then(stopSignal.requestStop);
      const hasPreroll = stream !== null;
      const context = { ...dependencies, writer: beginCapture(dependencies, trigger, { hasPreroll, isBurst: false }) };
      const { saved } = hasPreroll
        ? await recordPrerollClip(context, createPrerollRequest(trigger, stream, stopSignal), plan)
        : await runRecorder(() => recordDirectClip(context, { plan, stopSignal }));
      return { saved, stopReason: stopSignal.getStopReason() ?? 'cameraError' };
    });
  }

  async function captureClip(trigger: CaptureTrigger, plan: ClipPlan, stopSignal: StopSignal): Promise<Capture[]> {
    const { saved, stopReason } = await recordSegment(trigger, plan, stopSignal).catch(reportFailure);
    const remainingMs = plan.maxDurationMs - (Date.now() - trigger.pressedAtMs);
    const isOpenEnded = plan.postrollMs === Infinity && stopSignal.getStopReason() === null;
    if (stopReason === 'reconfiguration' && isOpenEnded && remainingMs >= MIN_CONTINUATION_MS) {
      const nextPlan = { ...plan, maxDurationMs: remainingMs };
      return collectCaptures([saved, captureClip({ ...trigger, pressedAtMs: Date.now() }, nextPlan, stopSignal)]);
    }
    stopSignal.requestStop(stopReason);
    return saved;
  }

  return { captureClip, capturePhotos: async (trigger) => (await takePhotos(trigger).catch(reportFailure)).saved };
}
