import { createCanvas, loadImage } from '@napi-rs/canvas';

import { createCanvasFrame } from '@/dev/frames/canvasFrame';
import { analyzeSharpness } from '@/lib/recording/analyzeSharpness';
import { readFrameIndex } from '@/test/fakes/encodedPackets';
import { createShutterFixture } from '@/test/support/createShutterFixture';

/** One frame in each tenth of a 2 s buffer. */
const SHARP_INDICES = [2, 11, 12, 21, 25, 34, 36, 47, 50, 57];
const PRESS_INDEX = 60;
const BIRD_BOX = { x: 0.2, y: 0.35, width: 0.6, height: 0.3 };

let background;
let bird;
beforeAll(async () => {
  [background, bird] = await Promise.all(
    ['background.jpg', 'nuthatch.png'].map((name) => loadImage(`dev/assets/${name}`)),
  );
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Averages copies of `image` along a line of `shake.length` px, as scope shake does. */
function drawShaken(context, image, [x, y, width, height], shake) {
  for (let step = 0; step < shake.length; step++) {
    context.globalAlpha = 1 / (step + 1);
    context.drawImage(image, x + step * shake.dx, y + step * shake.dy, width, height);
  }
}

function renderFrame({ backgroundShake, birdShake }) {
  const canvas = createCanvas(540, 960);
  drawShaken(canvas.getContext('2d'), background, [0, 0, 540, 960], backgroundShake);
  drawShaken(canvas.getContext('2d'), bird, [108, 336, 324, 288], birdShake);
  return createCanvasFrame(canvas, 0, createCanvas);
}

/** Returns the indices of the saved frames, where `blurredFrames` alternate between the sharp ones. */
async function capturePhotos({ sharpFrame, blurredFrames, track }) {
  const { fakeCamera, tracking, tapShutter, fileSystem } = await createShutterFixture({ prerollSeconds: 2 });
  tracking.getTrack.mockReturnValue(track);
  for (let frameIndex = 0; frameIndex <= PRESS_INDEX; frameIndex++) {
    const frame = SHARP_INDICES.includes(frameIndex) ? sharpFrame : blurredFrames[frameIndex % blurredFrames.length];
    const request = fakeCamera.state.request.sharpness;
    fakeCamera.emitAnalysis({
      timestampMs: (frameIndex * 1000) / 30,
      sharpness: request && analyzeSharpness(frame, request),
    });
  }
  await jest.advanceTimersByTimeAsync(2000);
  return (await tapShutter()).map((capture) => readFrameIndex(fileSystem.files.get(`media/${capture.mediaPath}`)));
}

const NO_SHAKE = { length: 1, dx: 0, dy: 0 };
const SHAKES = [
  { length: 2, dx: 1, dy: 0 },
  { length: 2, dx: 0, dy: 1 },
  { length: 3, dx: 1, dy: 1 },
  { length: 8, dx: 1, dy: 0 },
];

it('saves the frames without scope shake', async () => {
  const frameIndices = await capturePhotos({
    sharpFrame: renderFrame({ backgroundShake: NO_SHAKE, birdShake: NO_SHAKE }),
    blurredFrames: SHAKES.map((shake) => renderFrame({ backgroundShake: shake, birdShake: shake })),
    track: null,
  });

  expect(frameIndices).toEqual([...SHARP_INDICES, PRESS_INDEX]);
});

it('saves the frames with a sharp bird rather than those with a sharp background', async () => {
  const frameIndices = await capturePhotos({
    sharpFrame: renderFrame({ backgroundShake: SHAKES[2], birdShake: NO_SHAKE }),
    blurredFrames: [renderFrame({ backgroundShake: NO_SHAKE, birdShake: SHAKES[2] })],
    track: { box: BIRD_BOX },
  });

  expect(frameIndices).toEqual([...SHARP_INDICES, PRESS_INDEX]);
});
