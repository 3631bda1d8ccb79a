import { createFakeController } from './fakeCameraDevices';
import { createFakePlanes } from './fakeFrames';

export const FRAME_INTERVAL_MS = 33;

const FRAME_POOL_SIZE = 3;
const TIMESTAMP_UNITS_PER_MS = { ios: 1e-3, android: 1e6 };

/**
 * A VisionCamera session that delivers a frame every `FRAME_INTERVAL_MS` of fake time. As on a phone, it stalls while
 * every buffer of its pool is undisposed. It also stalls while `canStream` returns `false`.
 */
export function createFakeNativeSession({ os, frameOrientation, canStream }) {
  let frameOutput, bufferSize, planes, frameTimer;

  function deliverFrame() {
    const openFrames = session.frames.filter((frame) => frame.dispose.mock.calls.length === 0);
    if (!frameOutput.onFrame || !canStream() || openFrames.length >= FRAME_POOL_SIZE) return;
    const frame = {
      ...bufferSize,
      orientation: frameOrientation,
      timestamp: performance.now() * TIMESTAMP_UNITS_PER_MS[os],
      getPlanes: () => planes,
      dispose: jest.fn(),
    };
    session.frames.push(frame);
    frameOutput.onFrame(frame);
  }

  const session = {
    frames: [],
    configure: jest.fn(async ([connection]) => {
      frameOutput = connection.outputs.find(({ output }) => output.name === 'frames').output;
      bufferSize = { width: frameOutput.targetResolution.height, height: frameOutput.targetResolution.width };
      planes = createFakePlanes(os, bufferSize);
      session.connection = connection;
      session.controller = createFakeController(os, connection.input);
      return [session.controller];
    }),
    /** As on Android once the activity has been destroyed, a start then succeeds and opens no camera. */
    isDestroyed: false,
    async start() {
      if (!session.isDestroyed) frameTimer ??= setInterval(deliverFrame, FRAME_INTERVAL_MS);
    },
    async stop() {
      clearInterval(frameTimer);
      frameTimer = undefined;
    },
    dispose: jest.fn(),
    addOnErrorListener: (listener) => void (session.onError = listener),
    addOnInterruptionStartedListener: (listener) => void (session.onInterruptionStarted = listener),
    addOnInterruptionEndedListener: (listener) => void (session.onInterruptionEnded = listener),
  };
  return session;
}
