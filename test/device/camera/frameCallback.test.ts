import { createFrameCallback } from '@/device/camera/frameCallback';
import { EMPTY_ANALYSIS_REQUEST } from '@/lib/frames/framePipeline';
import { WHOLE_FRAME_CIRCLE } from '@/lib/geometry/circle';
import { FULL_FRAME } from '@/lib/geometry/rect';
import { createFakePlanes, sampleNearestPixels } from '@/test/fakes/phone/fakeFrames';
import { loadSerializedWorklet } from '@/test/support/loadSerializedWorklet';

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: Object.assign(() => {}, {
    __closure: {},
    __initData: { code: '(callback, ...callbackArguments) => callback(...callbackArguments)' },
  }),
}));

it('analyzes a native frame from its serialized code, as the frame thread does', () => {
  const bufferSize = { width: 160, height: 120 };
  const onAnalysis = jest.fn();
  const onError = jest.fn();
  const handleFrame = loadSerializedWorklet(createFrameCallback)({
    sampler: { sampleRegion: sampleNearestPixels },
    timestampUnitMs: 1000,
    request: {
      getBlocking: () => ({ ...EMPTY_ANALYSIS_REQUEST, peaking: { circle: WHOLE_FRAME_CIRCLE, dueAtMs: 0 } }),
    },
    onFirstFrame: jest.fn(),
    onAnalysis,
    onError,
  });

  const getPlanes = () => createFakePlanes('ios', bufferSize);
  handleFrame({ ...bufferSize, orientation: 'left', timestamp: 2, getPlanes, dispose: jest.fn() });

  expect(onError).not.toHaveBeenCalled();
  expect(onAnalysis.mock.lastCall).toMatchObject([
    { timestampMs: 2000, peaking: { size: { width: 120, height: 160 } } },
  ]);
});

it('keeps the background model of the Trap zone for the next session', () => {
  const bufferSize = { width: 160, height: 120 };
  const getPlanes = () => createFakePlanes('ios', bufferSize);
  const frame = { ...bufferSize, orientation: 'left', getPlanes, dispose: jest.fn() };
  const zoneMotion = { modelId: 1, region: FULL_FRAME, circle: WHOLE_FRAME_CIRCLE };
  const options = {
    sampler: { sampleRegion: sampleNearestPixels },
    timestampUnitMs: 1000,
    request: { getBlocking: () => ({ ...EMPTY_ANALYSIS_REQUEST, zoneMotion }) },
    onFirstFrame: jest.fn(),
    onAnalysis: jest.fn(),
  };
  const startSession = loadSerializedWorklet(createFrameCallback);

  startSession(options)({ ...frame, timestamp: 2 });
  startSession(options)({ ...frame, timestamp: 3 });

  // The frame that starts a model has no result.
  const results = options.onAnalysis.mock.calls.map(([analysis]) => analysis.zoneMotion);
  expect(results).toMatchObject([null, { foregroundFraction: 0 }]);
});
