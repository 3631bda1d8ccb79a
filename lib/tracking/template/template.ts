import { FULL_FRAME, type Point, type Rect, type Size } from '@/lib/geometry/rect';
import { constrainRect } from '@/lib/geometry/rectTransforms';
import { clampValue } from '@/lib/geometry/scalar';
import type { CameraFrame } from '@/lib/services/cameraFrame';

import { createColorModel, scoreColors, type ColorModel } from './colorModel';
import { convertToLuma, correlatePatches, findPeak, halvePatch, type LumaPatch } from './correlation';
import { cropKeyframe, type Keyframe } from './keyframe';

/** Cells a side of a square bird's coarse patch. The fine patch has twice as many. */
const COARSE_SIDE = 8;
const MAX_ASPECT_RATIO = 4;
const COARSE_MARGIN_CELLS = 8;
const FINE_MARGIN_CELLS = 2;

/** Correlation locates a bird that keeps its shape; colour locates one that turns or flaps. */
const COLOR_WEIGHT = 1.5;
/** Subtracted at COARSE_MARGIN_CELLS from the expected position, so that a similar neighbour does not win. */
const DISTANCE_PENALTY = 0.3;

export type Template = { coarse: LumaPatch; fine: LumaPatch; colorModel: ColorModel };

export type TemplateMatch = { box: Rect; correlation: number };

/** `boxPosition` is the cell at the top left of the box that the window surrounds. */
type SearchWindow = { region: Rect; size: Size; boxPosition: Point };

export function createTemplate(keyframe: Keyframe, box: Rect, frameSize: Size): Template {
  'worklet';
  const aspectRatio = (box.width * frameSize.width) / (box.height * frameSize.height);
  const elongation = Math.sqrt(clampValue(aspectRatio, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO));
  const size = { width: 2 * Math.round(COARSE_SIDE * elongation), height: 2 * Math.round(COARSE_SIDE / elongation) };
  const fine = convertToLuma(cropKeyframe(keyframe, box, size), size);
  return { coarse: halvePatch(fine), fine, colorModel: createColorModel(keyframe, box) };
}

/** Extends `box`, which is `boxSize` cells, by up to `marginCells` on each side without leaving the frame. */
function createSearchWindow(box: Rect, boxSize: Size, marginCells: number): SearchWindow {
  'worklet';
  const cellWidth = box.width / boxSize.width;
  const cellHeight = box.height / boxSize.height;
  const [left, top, right, bottom] = [
    box.x / cellWidth,
    box.y / cellHeight,
    (1 - box.x - box.width) / cellWidth,
    (1 - box.y - box.height) / cellHeight,
  ].map((cellCount) => clampValue(Math.floor(cellCount), 0, marginCells));
  const size = { width: left + boxSize.width + right, height: top + boxSize.height + bottom };
  const region = {
    x: box.x - left * cellWidth,
    y: box.y - top * cellHeight,
    width: size.width * cellWidth,
    height: size.height * cellHeight,
  };
  return { region: constrainRect(region, FULL_FRAME), size, boxPosition: { x: left, y: top } };
}

function moveBox(box: Rect, { region, size }: SearchWindow, position: Point): Rect {
  'worklet';
  const x = region.x + (position.x / size.width) * region.width;
  const y = region.y + (position.y / size.height) * region.height;
  return { x, y, width: box.width, height: box.height };
}

function findCoarseBox(frame: CameraFrame, template: Template, expectedBox: Rect): Rect {
  'worklet';
  const searchWindow = createSearchWindow(expectedBox, template.coarse, COARSE_MARGIN_CELLS);
  const { region, size, boxPosition } = searchWindow;
  const rgb = frame.sampleRegion(region, size, 'rgb', 0);
  const colorScores = scoreColors(template.colorModel, rgb, size, template.coarse).values;
  const scores = correlatePatches(convertToLuma(rgb, size), template.coarse);
  const { width, values } = scores;
  for (let index = 0; index < values.length; index++) {
    const distance = Math.hypot((index % width) - boxPosition.x, Math.floor(index / width) - boxPosition.y);
    values[index] += COLOR_WEIGHT * colorScores[index] - (DISTANCE_PENALTY * distance) / COARSE_MARGIN_CELLS;
  }
  return moveBox(expectedBox, searchWindow, findPeak(scores).position);
}

/** Searches coarse to fine, up to about one box size from `expectedBox`. */
export function matchTemplate(frame: CameraFrame, template: Template, expectedBox: Rect): TemplateMatch {
  'worklet';
  const coarseBox = findCoarseBox(frame, template, constrainRect(expectedBox, FULL_FRAME));
  const searchWindow = createSearchWindow(coarseBox, template.fine, FINE_MARGIN_CELLS);
  const { width, height } = searchWindow.size;
  const values = frame.sampleRegion(searchWindow.region, searchWindow.size, 'luma', 0);
  const { position, score } = findPeak(correlatePatches({ width, height, values }, template.fine));
  return { box: moveBox(coarseBox, searchWindow, position), correlation: score };
}
