import { shallow } from 'zustand/vanilla/shallow';

import { createEmitter, type AddListener } from '@/lib/events/emitter';
import type { FocusController } from '@/lib/focus/focusController';
import type { FramePipeline } from '@/lib/frames/framePipeline';
import type { Circle } from '@/lib/geometry/circle';
import { getRectCenter, type Rect } from '@/lib/geometry/rect';
import type { TrackingController, TrackingState } from '@/lib/tracking/trackingController';

import { THRESHOLDS_BY_SENSITIVITY, type Sensitivity } from './sensitivity';
import { updateSettling, type Settling } from './settling';
import { observeZone, type ZoneObservation } from './zoneObservation';

type MonitorTarget = { region: Rect; circle: Circle; sensitivity: Sensitivity };

export type ZoneMonitor = {
  /** `null` stops monitoring. An unchanged target keeps its background model. */
  setTarget: (target: MonitorTarget | null) => void;
  /** An empty zone is learned again after a restart. An occupied one keeps its model, or the bird becomes background. */
  handleCameraStop: () => void;
  addObservationListener: AddListener<ZoneObservation>;
};

export type ZoneMonitorDependencies = {
  frames: FramePipeline;
  tracking: Pick<TrackingController, 'store' | 'getTrack' | 'setWatchZone'>;
  focus: Pick<FocusController, 'setRestPoint'>;
};

/** Motion alone triggers when detection is switched off or its model failed to load. */
export function isDetectionUsed({ isEnabled, modelStatus }: TrackingState): boolean {
  return isEnabled && modelStatus !== 'failed';
}

/** Points the motion analysis, the detector and the focus at the zone, and emits an observation for each frame. */
export function createZoneMonitor({ frames, tracking, focus }: ZoneMonitorDependencies): ZoneMonitor {
  const observations = createEmitter<ZoneObservation>();
  let target: MonitorTarget | null = null;
  let settling: Settling | null = null;
  let modelId = 0;
  let hadForeground = false;

  function restartModel(): void {
    modelId += 1;
    frames.updateRequest({ zoneMotion: target && { modelId, region: target.region, circle: target.circle } });
  }

  function setTarget(nextTarget: MonitorTarget | null): void {
    const isSameView = shallow(target?.region, nextTarget?.region) && shallow(target?.circle, nextTarget?.circle);
    target = nextTarget;
    if (isSameView) return;
    settling = null;
    hadForeground = false;
    restartModel();
    tracking.setWatchZone(target && { region: target.region, hasMotion: false, motionBounds: null });
    focus.setRestPoint(target && getRectCenter(target.region));
  }

  function handleCameraStop(): void {
    if (!hadForeground) setTarget(null);
  }

  frames.addAnalysisListener(({ timestampMs, zoneMotion: motion }) => {
    if (target === null || motion === null) return;
    const usesDetection = isDetectionUsed(tracking.store.getState());
    const measurements = { timestampMs, motion, track: tracking.getTrack(), usesDetection };
    const observation = observeZone(measurements, THRESHOLDS_BY_SENSITIVITY[target.sensitivity]);
    // Foreground in a single frame is a glint or an insect, and is not worth an inference.
    const hasMotion = observation.hasForeground && hadForeground;
    hadForeground = observation.hasForeground;
    tracking.setWatchZone({ region: target.region, hasMotion, motionBounds: hasMotion ? motion.bounds : null });
    settling = updateSettling(settling, observation);
    if (settling.status === 'invalid') restartModel();
    observations.emitEvent({ ...observation, hasSubject: observation.hasSubject && settling.status === 'settled' });
  });

  return { setTarget, handleCameraStop, addObservationListener: observations.addListener };
}
