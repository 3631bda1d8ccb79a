import type { Point } from '@/lib/geometry/rect';

import type { BackgroundModel } from './backgroundModel';
import { GRID_SIZE } from './zoneGrid';

/** Small shifts come first: they are the most likely, and a low cost ends the later sums early. */
const WHOLE_CELL_SHIFTS = [0, -1, 1, -2, 2];
const REFINEMENT_STEPS = [0.5, 0.25];
/** Features keep this distance from the border, so that every shift reads inside the grid. */
const FEATURE_MARGIN = 3;
const FEATURE_BLOCK_SIZE = 3;
/** Added cost per cell of shift. It keeps a zone with little visible texture in place. */
const SHIFT_PENALTY = 12;

/** `maxError` keeps the features that a bird has just covered from deciding the shift. */
type Feature = { cell: number; expectedValue: number; maxError: number };

/** Returns a function that reads `patch` at a cell plus `shift`, interpolated bilinearly in quarters of a cell. */
export function createShiftedReader(patch: Uint8Array, shift: Point): (cell: number) => number {
  'worklet';
  const offset = Math.floor(shift.y) * GRID_SIZE + Math.floor(shift.x);
  const rightWeight = Math.round((shift.x - Math.floor(shift.x)) * 4);
  const lowerWeight = Math.round((shift.y - Math.floor(shift.y)) * 4);
  const leftWeight = 4 - rightWeight;
  const upperWeight = 4 - lowerWeight;
  const lowerOffset = offset + GRID_SIZE;
  return (cell) => {
    const upperValue = patch[cell + offset] * leftWeight + patch[cell + offset + 1] * rightWeight;
    const lowerValue = patch[cell + lowerOffset] * leftWeight + patch[cell + lowerOffset + 1] * rightWeight;
    return (upperValue * upperWeight + lowerValue * lowerWeight + 8) >> 4;
  };
}

/** Selects the background cell with the highest contrast in each block. */
function selectFeatures({ contrast, mean, foregroundDurationMs }: BackgroundModel, gain: number): Feature[] {
  'worklet';
  const features: Feature[] = [];
  for (let top = FEATURE_MARGIN; top < GRID_SIZE - FEATURE_MARGIN; top += FEATURE_BLOCK_SIZE) {
    for (let left = FEATURE_MARGIN; left < GRID_SIZE - FEATURE_MARGIN; left += FEATURE_BLOCK_SIZE) {
      let bestCell = 0;
      let bestContrast = 0;
      for (let row = top; row < top + FEATURE_BLOCK_SIZE; row++) {
        const rowStart = row * GRID_SIZE + left;
        for (let cell = rowStart; cell < rowStart + FEATURE_BLOCK_SIZE; cell++) {
          if (contrast[cell] <= bestContrast || foregroundDurationMs[cell] > 0) continue;
          bestCell = cell;
          bestContrast = contrast[cell];
        }
      }
      const expectedValue = Math.min(255, Math.round(mean[bestCell] * gain));
      if (bestContrast > 0) features.push({ cell: bestCell, expectedValue, maxError: bestContrast });
    }
  }
  return features;
}

function computeShiftPenalty(shift: Point): number {
  'worklet';
  return Math.round(SHIFT_PENALTY * Math.hypot(shift.x, shift.y));
}

function findWholeCellShift(patch: Uint8Array, features: Feature[]): Point {
  'worklet';
  let bestShift = { x: 0, y: 0 };
  let bestCost = Infinity;
  for (const y of WHOLE_CELL_SHIFTS) {
    for (const x of WHOLE_CELL_SHIFTS) {
      const shift = { x, y };
      const offset = y * GRID_SIZE + x;
      let cost = computeShiftPenalty(shift);
      for (let index = 0; index < features.length && cost < bestCost; index++) {
        const { cell, expectedValue, maxError } = features[index];
        const difference = patch[cell + offset] - expectedValue;
        const error = difference < 0 ? -difference : difference;
        cost += error < maxError ? error : maxError;
      }
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestShift = shift;
    }
  }
  return bestShift;
}

function computeShiftCost(patch: Uint8Array, features: Feature[], shift: Point): number {
  'worklet';
  const readValue = createShiftedReader(patch, shift);
  let cost = computeShiftPenalty(shift);
  for (let index = 0; index < features.length; index++) {
    const { cell, expectedValue, maxError } = features[index];
    cost += Math.min(Math.abs(readValue(cell) - expectedValue), maxError);
  }
  return cost;
}

/** Returns how far scope shake has moved `patch` from the background, in cells. */
export function estimateShift(patch: Uint8Array, model: BackgroundModel, gain: number): Point {
  'worklet';
  const features = selectFeatures(model, gain);
  let bestShift = findWholeCellShift(patch, features);
  let bestCost = computeShiftCost(patch, features, bestShift);
  for (const step of REFINEMENT_STEPS) {
    for (const axis of ['x', 'y'] as const) {
      for (const position of [bestShift[axis] - step, bestShift[axis] + step]) {
        const shift = axis === 'x' ? { x: position, y: bestShift.y } : { x: bestShift.x, y: position };
        const cost = computeShiftCost(patch, features, shift);
        if (cost >= bestCost) continue;
        bestCost = cost;
        bestShift = shift;
      }
    }
  }
  return bestShift;
}
