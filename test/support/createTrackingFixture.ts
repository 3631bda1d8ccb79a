import { setImmediate } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { waitForState } from '@/lib/events/store';
import { createFocusController } from '@/lib/focus/focusController';
import { WHOLE_FRAME_CIRCLE } from '@/lib/geometry/circle';
import { computeIntersectionOverUnion } from '@/lib/geometry/rect';
import { createTrackingController } from '@/lib/tracking/trackingController';
import { loadBundledScene } from '@/scripts/replay/bundledScene';
import { createScriptedDetector } from '@/test/fakes/scriptedDetector';

import { createCameraFixture } from './createCameraFixture';

const FRAME_SIZE = { width: 270, height: 360 };
const sceneLoading = loadBundledScene(FRAME_SIZE);

export const CENTER_BIRD = { x: 0.4, y: 0.4, width: 0.2, height: 0.2 };
export const RIGHT_BIRD = { x: 0.66, y: 0.4, width: 0.2, height: 0.2 };

/** The tracking and focus controllers on rendered frames of the bundled scene, with the scripted detector. */
export async function createTrackingFixture({
  circle = WHOLE_FRAME_CIRCLE,
  loadDetector,
  capabilities,
  settings,
} = {}) {
  const fixture = await createCameraFixture({ settings, capabilities: { frameSize: FRAME_SIZE, ...capabilities } });
  const renderScene = await sceneLoading;
  const detector = createScriptedDetector(fixture.frameSource);
  const tracking = createTrackingController({
    ...fixture,
    eyepiece: { store: createStore(() => ({ circle })) },
    loadDetector: loadDetector ?? (async () => detector),
  });
  const focus = createFocusController({ ...fixture, tracking });
  await waitForState(tracking.store, (state) => state.modelStatus !== 'loading');
  let timestampMs = 0;

  /**
   * `scene` is an object, or a function of the frame index that returns one. Its `birds` are drawn, and reported by the
   * detector unless `detections` is given.
   */
  async function playFrames(frameCount, scene, frameRate = 30) {
    let frame = null;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const isAnimated = typeof scene === 'function';
      const { birds = [], detections, ...options } = isAnimated ? scene(frameIndex) : scene;
      if (isAnimated || frame === null) frame = renderScene({ birds, ...options }, 0);
      detector.setBirds(detections ?? birds.map((box) => ({ box })));
      fixture.fakeCamera.emitFrame({ ...frame, timestampMs });
      timestampMs += 1000 / frameRate;
      await setImmediate();
    }
  }

  /** The intersection over union of the shown box and `box`; 0 when no box is shown. */
  function getTrackOverlap(box) {
    const track = tracking.getTrack();
    return track === null ? 0 : computeIntersectionOverUnion(track.box, box);
  }

  return { ...fixture, detector, tracking, focus, playFrames, getTrackOverlap };
}
