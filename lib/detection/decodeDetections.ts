import anchors from '@/assets/models/anchors.json';
import {
  computeArea,
  computeIntersectionOverUnion,
  createCenteredRect,
  FULL_FRAME,
  intersectRects,
  type Rect,
} from '@/lib/geometry/rect';
import { interpolateRects } from '@/lib/geometry/rectTransforms';
import type { Detection } from '@/lib/services/detector';

import { ANCHOR_COUNT, BIRD_CLASS_INDEX, CLASS_COUNT } from './detectorModel';

// Quantization parameters of the model's tensors.
const SCORE_SCALE = 1 / 256;
const ENCODING_SCALE = 0.09133967012166977;
const ENCODING_ZERO_POINT = 179;
const ANCHOR_SCALE = 0.006453060545027256;

// Scale factors of the SSD box coder.
const CENTER_SCALE = 10;
const SIZE_SCALE = 5;

/** Low, because the tracker re-examines a weak detection in a closer crop before it shows a box. */
const MIN_CONFIDENCE = 0.1;
const MAX_OVERLAP = 0.5;
const MAX_CANDIDATE_COUNT = 40;

/** Encodings and anchors are both ordered centre y, centre x, height, width. */
function decodeBox(encodings: Uint8Array, anchorIndex: number): Rect {
  const offsets = [0, 1, 2, 3].map((component) => anchorIndex * 4 + component);
  const [anchorY, anchorX, anchorHeight, anchorWidth] = offsets.map((offset) => anchors[offset] * ANCHOR_SCALE);
  const [y, x, height, width] = offsets.map((offset) => (encodings[offset] - ENCODING_ZERO_POINT) * ENCODING_SCALE);
  const box = createCenteredRect(
    { x: anchorX + (x / CENTER_SCALE) * anchorWidth, y: anchorY + (y / CENTER_SCALE) * anchorHeight },
    { width: Math.exp(width / SIZE_SCALE) * anchorWidth, height: Math.exp(height / SIZE_SCALE) * anchorHeight },
  );
  return intersectRects(box, FULL_FRAME);
}

/** Non-maximum suppression with box voting: overlapping boxes become their confidence-weighted mean. */
function mergeDuplicates(sortedDetections: Detection[]): Detection[] {
  const groups: (Detection & { weight: number })[] = [];
  for (const { box, confidence } of sortedDetections) {
    const group = groups.find((other) => computeIntersectionOverUnion(other.box, box) > MAX_OVERLAP);
    if (group === undefined) {
      groups.push({ box, confidence, weight: confidence });
    } else {
      group.weight += confidence;
      group.box = interpolateRects(group.box, box, confidence / group.weight);
    }
  }
  return groups.map(({ box, confidence }) => ({ box, confidence }));
}

/** Converts the model's raw outputs to bird boxes, highest confidence first. */
export function decodeDetections(encodings: Uint8Array, scores: Uint8Array): Detection[] {
  if (encodings.length !== ANCHOR_COUNT * 4 || scores.length !== ANCHOR_COUNT * CLASS_COUNT) {
    throw new Error(
      `encodings and scores must have ${ANCHOR_COUNT * 4} and ${ANCHOR_COUNT * CLASS_COUNT} values, ` +
        `received ${encodings.length} and ${scores.length}`,
    );
  }
  const candidates: { anchorIndex: number; confidence: number }[] = [];
  for (let anchorIndex = 0; anchorIndex < ANCHOR_COUNT; anchorIndex++) {
    const confidence = scores[anchorIndex * CLASS_COUNT + BIRD_CLASS_INDEX] * SCORE_SCALE;
    if (confidence >= MIN_CONFIDENCE) candidates.push({ anchorIndex, confidence });
  }
  candidates.sort((first, second) => second.confidence - first.confidence);

  return mergeDuplicates(
    candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ anchorIndex, confidence }) => ({ box: decodeBox(encodings, anchorIndex), confidence }))
      .filter(({ box }) => computeArea(box) > 0),
  );
}
