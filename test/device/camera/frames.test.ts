import '@/test/fakes/phone/mockCameraPackages';

import { createStore } from 'zustand/vanilla';

import { INITIAL_CAMERA_STATE } from '@/lib/camera/cameraState';
import { createFramePipeline } from '@/lib/frames/framePipeline';
import { WHOLE_FRAME_CIRCLE } from '@/lib/geometry/circle';
import { getRectCenter } from '@/lib/geometry/rect';
import { mapRegionRectToFrame } from '@/lib/geometry/rectTransforms';
import { computeCoverRect } from '@/lib/geometry/viewSpace';
import { createNotifier } from '@/lib/notices/notifier';
import { createTrackingController } from '@/lib/tracking/trackingController';
import { detectBirdPixels, sampleNearestPixels } from '@/test/fakes/phone/fakeFrames';
import { advanceFrames, createRunningDeviceCamera, PLATFORMS } from '@/test/support/createDeviceCameraFixture';

async function createTrackingFixture(os, { rotation = 0, ...phoneOptions } = {}) {
  const { phone, frameSource, capabilities } = await createRunningDeviceCamera(os, phoneOptions);
  const notifier = { ...createNotifier(), showError: jest.fn() };
  const detect = jest.fn(detectBirdPixels);
  const tracking = createTrackingController({
    notifier,
    loadDetector: async () => ({ detect }),
    frames: createFramePipeline(frameSource, notifier),
    camera: { store: createStore(() => ({ ...INITIAL_CAMERA_STATE, status: 'running', capabilities, rotation })) },
    eyepiece: { store: createStore(() => ({ circle: WHOLE_FRAME_CIRCLE })) },
    settings: { store: createStore(() => ({ detectionDefault: true })) },
  });
  return { phone, tracking, detect, sampleRegion: phone.sampler.sampleRegion };
}

// The bird is at (0.75, 0.4) of a 4:3 buffer. A 300 pt square preview crops 50 pt from each end of the long side.
it.each([
  ['up', 0, { x: 250, y: 120 }],
  ['left', 0, { x: 180, y: 250 }],
  ['down', 0, { x: 50, y: 180 }],
  ['right', 0, { x: 120, y: 50 }],
  ['left', 90, { x: 180, y: 250 }],
  ['left', 270, { x: 180, y: 250 }],
])(
  'puts the box on the bird for frame orientation %s and mount rotation %i',
  async (frameOrientation, rotation, expected) => {
    const { tracking } = await createTrackingFixture('ios', { frameOrientation, rotation });
    const frameSize = ['left', 'right'].includes(frameOrientation) ? { width: 3, height: 4 } : { width: 4, height: 3 };
    const tracks = [];
    tracking.addTrackListener(({ track }) => tracks.push(track));

    await advanceFrames(10);

    const firstTrack = tracks.find((track) => track !== null);
    const frameRect = computeCoverRect(frameSize, { width: 300, height: 300 });
    const center = getRectCenter(mapRegionRectToFrame(firstTrack.box, frameRect));
    expect(Math.hypot(center.x - expected.x, center.y - expected.y)).toBeLessThan(3);
  },
);

it.each([
  ['detect', detectBirdPixels],
  ['sampleRegion', sampleNearestPixels],
])('disposes each frame of a pool of 3 once while %s throws, and then tracks', async (functionName, implementation) => {
  const { phone, tracking, [functionName]: failingFunction } = await createTrackingFixture('android');
  failingFunction.mockImplementation(() => {
    throw new Error('injected fault');
  });
  await advanceFrames(100);

  failingFunction.mockImplementation(implementation);
  await advanceFrames(60);

  const disposalCounts = phone.session.frames.map((frame) => frame.dispose.mock.calls.length);
  expect(disposalCounts).toEqual(Array(161).fill(1));
  expect(tracking.getTrack()).not.toBeNull();
});

it.each(PLATFORMS)('converts %s frame timestamps to milliseconds', async (os) => {
  const { frameSource } = await createRunningDeviceCamera(os);
  const timestampsMs = [];
  frameSource.addAnalysisListener((analysis) => timestampsMs.push(analysis.timestampMs));

  await advanceFrames(2);

  expect(timestampsMs[1] - timestampsMs[0]).toBeCloseTo(33);
});

it.each([
  ['ios', 1, 1],
  ['android', 2, 0],
])('on %s, reads V from plane %i at byte offset %i, with the padded stride', async (os, planeIndex, byteOffset) => {
  const { phone, sampleRegion } = await createTrackingFixture(os);

  await advanceFrames(1);

  const [{ vPlane }] = sampleRegion.mock.lastCall;
  expect(vPlane).toMatchObject({ byteOffset, rowStride: 1440 + 16, pixelStride: 2 });
  expect(vPlane.buffer).toBe(phone.session.frames[0].getPlanes()[planeIndex].getPixelBuffer());
});
