import { decodeDetections } from '@/lib/detection/decodeDetections';

const ZERO_ENCODING = 179;
const BIRD_CLASS = 16;
const CAT_CLASS = 17;

// The square anchors of side 0.35 in three cells of the model's 10 x 10 layer, which starts at index 1083.
const ANCHOR_AT_25_45 = 1083 + (4 * 10 + 2) * 6;
const ANCHOR_AT_35_45 = ANCHOR_AT_25_45 + 6;
const ANCHOR_AT_75_45 = ANCHOR_AT_25_45 + 30;

function decodeAnchors(...anchors) {
  const encodings = new Uint8Array(1917 * 4).fill(ZERO_ENCODING);
  const scores = new Uint8Array(1917 * 91);
  for (const { index, score, classIndex = BIRD_CLASS, encoding = [] } of anchors) {
    scores[index * 91 + classIndex] = score;
    encodings.set(encoding, index * 4);
  }
  return decodeDetections(encodings, scores);
}

function describeBox({ box }) {
  const values = [box.x + box.width / 2, box.y + box.height / 2, box.width, box.height];
  return values.map((value) => Number(value.toFixed(2)));
}

it('applies the encoded offset and scale to the anchor', () => {
  // 22 steps of 0.0913 move x by 0.2 anchor widths; 11 steps scale the height by exp(0.2).
  const encoding = [ZERO_ENCODING, ZERO_ENCODING + 22, ZERO_ENCODING + 11, ZERO_ENCODING];

  const detections = decodeAnchors({ index: ANCHOR_AT_25_45, score: 192, encoding });

  expect(detections.map(describeBox)).toEqual([[0.32, 0.45, 0.35, 0.43]]);
});

it('lists separate birds by descending confidence', () => {
  const detections = decodeAnchors({ index: ANCHOR_AT_25_45, score: 128 }, { index: ANCHOR_AT_75_45, score: 192 });

  expect(detections.map(({ confidence }) => confidence)).toEqual([0.75, 0.5]);
});

it('merges overlapping boxes into their weighted mean', () => {
  const detections = decodeAnchors({ index: ANCHOR_AT_25_45, score: 200 }, { index: ANCHOR_AT_35_45, score: 50 });

  expect(detections.map(describeBox)).toEqual([[0.27, 0.45, 0.35, 0.35]]);
});

it('ignores other classes and scores under 0.1', () => {
  const cat = { index: ANCHOR_AT_25_45, score: 255, classIndex: CAT_CLASS };

  expect(decodeAnchors(cat, { index: ANCHOR_AT_75_45, score: 25 })).toEqual([]);
});

it('rejects outputs in the wrong order', () => {
  expect(() => decodeDetections(new Uint8Array(1917 * 91), new Uint8Array(1917 * 4))).toThrow(
    'received 174447 and 7668',
  );
});
