import { FULL_FRAME, type Point, type Rect, type Size } from '@/lib/geometry/rect';
import { constrainRect } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import { createColorScorer } from './colorModel';
import { createCorrelationScorer, removeSlope } from './correlation';
import { findLocalPeak, scanPositions } from './findPeak';
import { convertToLuma, samplePatch, type FramePatch } from './framePatch';
import { COARSE_SIDE, FINE_SIDE, learnFromFrame, type Appearance, type Template } from './template';

const COARSE_MARGIN_CELLS = 8;
const FINE_MARGIN_CELLS = { x: 2, y: 2 };
const MAX_ASPECT_RATIO = 4;

/** Correlation locates a bird that keeps its shape; colour locates one that turns or flaps. */
const COLOR_WEIGHT = 1.1;
/** Subtracted at COARSE_MARGIN_CELLS from the expected position, so that a similar neighbour does not win. */
const DISTANCE_PENALTY = 0.3;
/** Below this, the bird has changed shape since its detection, and the coarse position is the better one. */
const MIN_FINE_CORRELATION = 0.75;
/** Below this, the best match is unrelated to the bird. */
const MIN_MATCH_CORRELATION = 0.2;

/** `correlation` compares `box` with the bird at its latest detection. */
export type TemplateMatch = { box: Rect; correlation: number };

/** A position is the cell at a box's top left: `boxPosition` for the surrounded box, `lastPosition` at the far corner. */
type SearchWindow = { region: Rect; size: Size; boxPosition: Point; lastPosition: Point };

/** Extends `box`, which is `boxSide` cells a side, by up to `marginCells` without leaving the frame. */
function createSearchWindow(box: Rect, boxSide: number, marginCells: Point): SearchWindow {
  'worklet';
  const cellWidth = box.width / boxSide;
  const cellHeight = box.height / boxSide;
  const left = Math.floor(clampValue(box.x / cellWidth, 0, marginCells.x));
  const top = Math.floor(clampValue(box.y / cellHeight, 0, marginCells.y));
  const right = Math.floor(clampValue((1 - box.x - box.width) / cellWidth, 0, marginCells.x));
  const bottom = Math.floor(clampValue((1 - box.y - box.height) / cellHeight, 0, marginCells.y));
  const size = { width: left + boxSide + right, height: top + boxSide + bottom };
  const region = {
    x: box.x - left * cellWidth,
    y: box.y - top * cellHeight,
    width: size.width * cellWidth,
    height: size.height * cellHeight,
  };
  return {
    region: constrainRect(region, FULL_FRAME),
    size,
    boxPosition: { x: left, y: top },
    lastPosition: { x: left + right, y: top + bottom },
  };
}

function moveBox(box: Rect, { region, size }: SearchWindow, position: Point): Rect {
  'worklet';
  const x = region.x + (position.x / size.width) * region.width;
  const y = region.y + (position.y / size.height) * region.height;
  return { x, y, width: box.width, height: box.height };
}

function findCoarseMatch(frame: CameraFrame, appearance: Appearance, box: Rect): { box: Rect; patch: FramePatch } {
  'worklet';
  // Cells have the shape of the box. `elongation` makes margins and distances equal in pixels on both axes.
  const aspectRatio = (box.width * frame.size.width) / (box.height * frame.size.height);
  const elongation = Math.sqrt(clampValue(aspectRatio, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO));
  const marginCells = {
    x: Math.round(COARSE_MARGIN_CELLS / elongation),
    y: Math.round(COARSE_MARGIN_CELLS * elongation),
  };
  const searchWindow = createSearchWindow(box, COARSE_SIDE, marginCells);
  const { region, size, boxPosition, lastPosition } = searchWindow;

  const patch = samplePatch(frame, region, size);
  const scoreColor = createColorScorer(appearance, patch, COARSE_SIDE);
  const scoreCorrelation = createCorrelationScorer(convertToLuma(patch), removeSlope(appearance.luma, COARSE_SIDE));
  const computeScore = (x: number, y: number): number => {
    const distanceCells = Math.hypot((x - boxPosition.x) * elongation, (y - boxPosition.y) / elongation);
    const penalty = (DISTANCE_PENALTY * distanceCells) / COARSE_MARGIN_CELLS;
    return scoreCorrelation(x, y) + COLOR_WEIGHT * scoreColor(x, y) - penalty;
  };
  const { position } = findLocalPeak(
    computeScore,
    lastPosition,
    scanPositions(computeScore, lastPosition, boxPosition),
  );
  return { box: moveBox(box, searchWindow, position), patch };
}

function findFineMatch(frame: CameraFrame, template: Template, box: Rect): TemplateMatch {
  'worklet';
  const searchWindow = createSearchWindow(box, FINE_SIDE, FINE_MARGIN_CELLS);
  const { region, size, boxPosition, lastPosition } = searchWindow;
  const values = frame.sampleRegion(region, size, 'luma', 0);
  const scoreCorrelation = createCorrelationScorer({ ...size, values }, template.fine);
  const { position, score } = findLocalPeak(scoreCorrelation, lastPosition, boxPosition);
  return { box: score >= MIN_FINE_CORRELATION ? moveBox(box, searchWindow, position) : box, correlation: score };
}

/** Searches coarse to fine, up to about one box size from `expectedBox`. Returns the match and what was learned from it. */
export function matchTemplate(
  frame: CameraFrame,
  template: Template,
  expectedBox: Rect,
): (TemplateMatch & { template: Template }) | null {
  'worklet';
  const coarseMatch = findCoarseMatch(frame, template.appearance, constrainRect(expectedBox, FULL_FRAME));
  const { box, correlation } = findFineMatch(frame, template, coarseMatch.box);
  if (correlation < MIN_MATCH_CORRELATION) return null;
  return { box, correlation, template: learnFromFrame(template, coarseMatch.patch, box) };
}
