import type { Point } from '@/lib/geometry/rect';

import type { BackgroundModel } from './backgroundModel';
import { CELL_COUNT, GRID_SIZE } from './zoneGrid';

/** The largest shake that is removed, in cells: an eighth of the zone. */
const MAX_SHIFT = 4;
const FEATURE_BLOCK_SIZE = 3;
/** Caps each feature's luma error, so that the features under a bird do not decide the shift. */
const MAX_FEATURE_ERROR = 24;
/** Relative cost per cell of shift. It keeps a zone without texture in place. */
const SHIFT_PENALTY = 0.1;
const REFINEMENT_STEPS = [0.5, 0.25, 0.125];
const GAIN_SAMPLE_STRIDE = 7;

/** The cells that are matched to estimate shake, and the luma that each has when it shows the background. */
type Features = { cells: number[]; expectedLuma: number[] };

/** `luma` is aligned with the background model; `gain` is its brightness relative to the model. */
export type StabilizedPatch = { luma: Uint8Array; gain: number };

/** Returns the median ratio of `patch` to the background, which a bird on under half of the zone does not change. */
function estimateGain(patch: Uint8Array, { activeCells, mean }: BackgroundModel): number {
  'worklet';
  const ratios = new Float32Array(Math.ceil(activeCells.length / GAIN_SAMPLE_STRIDE));
  for (let index = 0; index < ratios.length; index++) {
    const cell = activeCells[index * GAIN_SAMPLE_STRIDE];
    ratios[index] = (patch[cell] + 1) / (mean[cell] + 1);
  }
  return ratios.sort()[ratios.length >> 1];
}

/** Selects the highest-contrast cell of each block that stays inside the grid at MAX_SHIFT. */
function selectFeatures({ contrast, mean }: BackgroundModel, gain: number): Features {
  'worklet';
  const cells: number[] = [];
  for (let top = MAX_SHIFT; top < GRID_SIZE - MAX_SHIFT; top += FEATURE_BLOCK_SIZE) {
    for (let left = MAX_SHIFT; left < GRID_SIZE - MAX_SHIFT; left += FEATURE_BLOCK_SIZE) {
      let bestCell = top * GRID_SIZE + left;
      for (let row = top; row < top + FEATURE_BLOCK_SIZE; row++) {
        const rowStart = row * GRID_SIZE + left;
        for (let cell = rowStart; cell < rowStart + FEATURE_BLOCK_SIZE; cell++) {
          if (contrast[cell] > contrast[bestCell]) bestCell = cell;
        }
      }
      if (contrast[bestCell] > 0) cells.push(bestCell);
    }
  }
  return { cells, expectedLuma: cells.map((cell) => Math.min(255, Math.round(mean[cell] * gain))) };
}

function findWholeCellShift(patch: Uint8Array, { cells, expectedLuma }: Features): Point {
  'worklet';
  let bestShift = { x: 0, y: 0 };
  let bestCost = Infinity;
  // Small shifts come first: they are the most likely, and a low bestCost ends the later sums early.
  const shifts = [0, -1, 1, -2, 2, -3, 3];
  for (const y of shifts) {
    for (const x of shifts) {
      const offset = y * GRID_SIZE + x;
      const weight = 1 + SHIFT_PENALTY * Math.hypot(x, y);
      const errorLimit = bestCost / weight;
      let errorSum = 0;
      for (let index = 0; index < cells.length && errorSum < errorLimit; index++) {
        const difference = patch[cells[index] + offset] - expectedLuma[index];
        const error = difference < 0 ? -difference : difference;
        errorSum += error < MAX_FEATURE_ERROR ? error : MAX_FEATURE_ERROR;
      }
      if (errorSum < errorLimit) {
        bestCost = errorSum * weight;
        bestShift = { x, y };
      }
    }
  }
  return bestShift;
}

/** Returns a function that reads `patch` at a cell plus `shift`, with bilinear interpolation. */
function createShiftedReader(patch: Uint8Array, shift: Point): (cell: number) => number {
  'worklet';
  const offset = Math.floor(shift.y) * GRID_SIZE + Math.floor(shift.x);
  // Weights are in eighths, the smallest of REFINEMENT_STEPS.
  const right = Math.round((shift.x - Math.floor(shift.x)) * 8);
  const bottom = Math.round((shift.y - Math.floor(shift.y)) * 8);
  const left = 8 - right;
  const top = 8 - bottom;
  return (cell) => {
    const upper = cell + offset;
    const lower = upper + GRID_SIZE;
    const upperLuma = patch[upper] * left + patch[upper + 1] * right;
    const lowerLuma = patch[lower] * left + patch[lower + 1] * right;
    return (upperLuma * top + lowerLuma * bottom + 32) >> 6;
  };
}

function computeShiftCost(patch: Uint8Array, { cells, expectedLuma }: Features, shift: Point): number {
  'worklet';
  const readLuma = createShiftedReader(patch, shift);
  let errorSum = 0;
  for (let index = 0; index < cells.length; index++) {
    errorSum += Math.min(Math.abs(readLuma(cells[index]) - expectedLuma[index]), MAX_FEATURE_ERROR);
  }
  return errorSum * (1 + SHIFT_PENALTY * Math.hypot(shift.x, shift.y));
}

function estimateShift(patch: Uint8Array, features: Features): Point {
  'worklet';
  let bestShift = findWholeCellShift(patch, features);
  let bestCost = computeShiftCost(patch, features, bestShift);
  for (const step of REFINEMENT_STEPS) {
    for (const axis of ['x', 'y'] as const) {
      for (const position of [bestShift[axis] - step, bestShift[axis] + step]) {
        const shift = { x: bestShift.x, y: bestShift.y };
        shift[axis] = position;
        const cost = computeShiftCost(patch, features, shift);
        if (cost < bestCost) {
          bestCost = cost;
          bestShift = shift;
        }
      }
    }
  }
  return bestShift;
}

/** Measures the global brightness change and removes shake. A cell that shook out of view gets its background luma. */
export function stabilizePatch(patch: Uint8Array, model: BackgroundModel): StabilizedPatch {
  'worklet';
  const gain = estimateGain(patch, model);
  const shift = estimateShift(patch, selectFeatures(model, gain));
  const readLuma = createShiftedReader(patch, shift);
  const luma = new Uint8Array(CELL_COUNT);
  for (let row = 0; row < GRID_SIZE; row++) {
    const isRowVisible = row + shift.y >= 0 && row + shift.y < GRID_SIZE - 1;
    for (let column = 0; column < GRID_SIZE; column++) {
      const cell = row * GRID_SIZE + column;
      const isVisible = isRowVisible && column + shift.x >= 0 && column + shift.x < GRID_SIZE - 1;
      luma[cell] = isVisible ? readLuma(cell) : Math.min(255, Math.round(model.mean[cell] * gain));
    }
  }
  return { luma, gain: estimateGain(luma, model) };
}
