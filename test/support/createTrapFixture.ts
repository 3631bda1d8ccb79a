import { createNotifier } from '@/lib/notices/notifier';
import { createRuntime } from '@/stores/createRuntime';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { createPerchFrame, PERCH_ZONE } from './perchScene';
import { getStoredCaptures, getStoredSessions } from './storedRecords';

const FRAME_INTERVAL_MS = 100;
const CIRCLE = { cx: 0.5, cy: 0.5, r: 0.48 };

/** Fake services with a scripted detector, and functions that feed the camera and read the stored records. */
export function createTrapServices({ settings, ...options } = {}) {
  const services = createFakeServices({
    ...options,
    settings: { fringeCorrection: false, eyepieceCircle: { wide: CIRCLE }, ...settings },
  });
  const { getTimestampMs } = services.packetEncoder;

  return {
    ...services,
    readSessions: () => getStoredSessions(services),
    readCaptures: () => getStoredCaptures(services),
    /** Runs the production frame analysis on a `createPerchFrame` scene. */
    async playScene(durationMs, { isDetectable = true, ...scene } = {}) {
      const frame = createPerchFrame(scene);
      services.detector.setBirds(scene.bird && isDetectable ? [{ box: scene.bird }] : []);
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
        services.fakeCamera.emitFrame({ ...frame, timestampMs: getTimestampMs() });
        await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
      }
    },
    /** Delivers a motion result with no pixel work. `offsetMs` is added to the camera clock. */
    emitMotion(hasMotion, offsetMs = 0) {
      const fraction = hasMotion ? 0.2 : 0;
      const zoneMotion = {
        foregroundFraction: fraction,
        movingFraction: fraction,
        bounds: hasMotion ? PERCH_ZONE : null,
      };
      services.fakeCamera.emitAnalysis({ timestampMs: getTimestampMs() + offsetMs, zoneMotion });
    },
  };
}

/** The whole runtime without screens, under fake timers, with Trap armed on PERCH_ZONE for a second. */
export async function createTrapFixture({ options = {}, ...serviceOptions } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const services = createTrapServices(serviceOptions);
  const runtime = await createRuntime(services, createNotifier());
  const releaseLease = runtime.camera.acquireLease();
  runtime.trap.updateOptions(options);
  runtime.trap.setSetupVisible(true);
  await jest.advanceTimersByTimeAsync(0);
  runtime.trap.setZone(PERCH_ZONE);
  runtime.trap.armTrap();
  await services.playScene(1000);
  return { ...services, ...runtime, releaseLease };
}
