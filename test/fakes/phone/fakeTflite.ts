import anchors from '@/assets/models/anchors.json';
import { ANCHOR_COUNT, BIRD_CLASS_INDEX, CLASS_COUNT } from '@/lib/detection/detectorModel';

import { detectBirdPixels } from './fakeFrames';

const ANCHOR_SCALE = 0.00645;
/** The quantized encoding that leaves an anchor's box unchanged. */
const ZERO_ENCODING = 179;

function findNearestAnchorIndex({ x, y, width, height }) {
  const components = [y + height / 2, x + width / 2, height, width];
  const distances = Array.from({ length: ANCHOR_COUNT }, (_, anchorIndex) =>
    Math.hypot(...components.map((value, offset) => value - anchors[anchorIndex * 4 + offset] * ANCHOR_SCALE)),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Produces the model's raw outputs, with a score of 0.875 at the anchor nearest to the bird of the fake frames. */
async function runModel([input]) {
  const scores = new Uint8Array(ANCHOR_COUNT * CLASS_COUNT);
  for (const { box } of await detectBirdPixels(new Uint8Array(input))) {
    scores[findNearestAnchorIndex(box) * CLASS_COUNT + BIRD_CLASS_INDEX] = 224;
  }
  return [new Uint8Array(ANCHOR_COUNT * 4).fill(ZERO_ENCODING).buffer, scores.buffer];
}

export const loadTensorflowModel = jest.fn(async () => ({ run: runModel }));
