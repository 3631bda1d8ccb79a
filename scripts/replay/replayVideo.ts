import { setImmediate } from 'node:timers/promises';

import { createFocusController } from '@/lib/focus/focusController';
import type { Circle } from '@/lib/geometry/circle';
import type { Rect, Size } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';
import type { Detector } from '@/lib/services/detector';
import type { FocusControl } from '@/lib/services/focusControl';
import { createTrackingController, type TrackingController } from '@/lib/tracking/trackingController';
import type { Sensitivity } from '@/lib/trap/sensitivity';
import type { TrapSession } from '@/lib/trap/trapSession';

import { createDelayedDetector } from './delayedDetector';
import { createReplayServices, type ReplayServices } from './replayServices';
import { armReplayTrap } from './replayTrap';
import { probeVideo, readVideoFrames } from './videoFrames';

/** `zone` arms Trap, at sensitivity 3 unless `sensitivity` is given. */
export type ReplayOptions = { detector: Detector; circle?: Circle; zone?: Rect; sensitivity?: Sensitivity };

/** `box` is what the screen shows at the frame. Counts are cumulative. */
export type ReplayRecord = {
  timestampMs: number;
  box: Rect | null;
  inferenceCount: number;
  focusRequestCount: number;
  trapState?: TrapSession['state'];
};

export type Replay = {
  services: ReplayServices;
  tracking: TrackingController;
  replayFrame: (frame: CameraFrame) => Promise<ReplayRecord>;
};

/** Runs the production tracking, focus and Trap controllers in frame time, so that every run gives the same records. */
export function createReplay(frameSize: Size, options: ReplayOptions): Replay {
  const services = createReplayServices(frameSize, options.circle);
  const detector = createDelayedDetector(options.detector);
  let focusRequestCount = 0;
  const focusControl: FocusControl = {
    async focusAtPoint() {
      focusRequestCount += 1;
    },
    holdFocus: async () => {},
    setLensPosition: async () => {},
    getLensPosition: () => null,
  };
  const tracking = createTrackingController({ ...services, loadDetector: async () => detector });
  const focus = createFocusController({ ...services, focusControl, tracking });
  const trap = options.zone && armReplayTrap({ ...services, tracking, focus }, options.zone, options.sensitivity ?? 3);

  async function replayFrame(frame: CameraFrame): Promise<ReplayRecord> {
    await detector.advanceTime(frame.timestampMs);
    // Lets the controllers handle every settled promise before the frame.
    await setImmediate();
    services.processFrame(frame);
    return {
      timestampMs: frame.timestampMs,
      box: tracking.getTrack()?.box ?? null,
      inferenceCount: detector.getInferenceCount(),
      focusRequestCount,
      trapState: trap?.store.getState().session?.state,
    };
  }

  return { services, tracking, replayFrame };
}

export async function* replayVideo(videoPath: string, options: ReplayOptions): AsyncGenerator<ReplayRecord> {
  const { replayFrame } = createReplay(probeVideo(videoPath).size, options);
  for await (const frame of readVideoFrames(videoPath)) yield await replayFrame(frame);
}
