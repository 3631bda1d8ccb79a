import type { StabilizedPatch } from './stabilizePatch';
import { CELL_COUNT, GRID_SIZE } from './zoneGrid';

const LEARNING_TIME_CONSTANT_MS = 4000;
/** A foreground cell that keeps its luma for this long becomes background. */
const ABSORPTION_TIMEOUT_MS = 60_000;

// A cell's tolerance is the sum of these terms, for sensor noise, uneven light, residual shake and wind.
const NOISE_TOLERANCE = 6;
const BRIGHTNESS_TOLERANCE_RATIO = 0.06;
const CONTRAST_TOLERANCE_RATIO = 0.1;
const DEVIATION_TOLERANCE_RATIO = 3;

/** At or above this luma a colour channel may be clipped, so the true brightness is unknown. */
const CLIPPED_LUMA = 225;

/** Per-cell statistics of the empty zone. Luma values are at the brightness of the first frame. */
export type BackgroundModel = {
  activeCells: number[];
  mean: Float32Array;
  /** Mean absolute difference from `mean`: high where leaves or water move. */
  deviation: Float32Array;
  /** Gradient magnitude of `mean`; 0 outside `activeCells`. */
  contrast: Uint16Array;
  /** The luma of a cell when it last changed, and the time of that change. */
  settledLuma: Float32Array;
  changedAtMs: Float64Array;
  frameCount: number;
  timestampMs: number;
};

function updateContrast({ activeCells, mean, contrast }: BackgroundModel, startIndex: number, stride: number): void {
  'worklet';
  for (let index = startIndex; index < activeCells.length; index += stride) {
    const cell = activeCells[index];
    const center = mean[cell];
    contrast[cell] =
      Math.max(Math.abs(mean[cell - 1] - center), Math.abs(mean[cell + 1] - center)) +
      Math.max(Math.abs(mean[cell - GRID_SIZE] - center), Math.abs(mean[cell + GRID_SIZE] - center));
  }
}

export function createBackgroundModel(patch: Uint8Array, activeCells: number[], timestampMs: number): BackgroundModel {
  'worklet';
  const model = {
    activeCells,
    mean: new Float32Array(patch),
    deviation: new Float32Array(CELL_COUNT),
    contrast: new Uint16Array(CELL_COUNT),
    settledLuma: new Float32Array(patch),
    changedAtMs: new Float64Array(CELL_COUNT).fill(timestampMs),
    frameCount: 1,
    timestampMs,
  };
  updateContrast(model, 0, 1);
  for (const cell of activeCells) model.deviation[cell] = model.contrast[cell] / 4;
  return model;
}

/** Returns the cells of `patch` that differ from the background, and learns from the others. */
export function updateBackgroundModel(model: BackgroundModel, patch: StabilizedPatch, timestampMs: number): number[] {
  'worklet';
  const { activeCells, mean, deviation, contrast, settledLuma, changedAtMs } = model;
  const { luma, gain } = patch;
  model.frameCount += 1;
  const rate = Math.max(
    1 / model.frameCount,
    1 - Math.exp((model.timestampMs - timestampMs) / LEARNING_TIME_CONSTANT_MS),
  );
  model.timestampMs = timestampMs;
  const noiseTolerance = NOISE_TOLERANCE / gain;
  const foregroundCells: number[] = [];
  for (let index = 0; index < activeCells.length; index++) {
    const cell = activeCells[index];
    const value = luma[cell] / gain;
    const expected = mean[cell];
    const difference = value - expected;
    const error = difference < 0 ? -difference : difference;
    const tolerance =
      noiseTolerance +
      BRIGHTNESS_TOLERANCE_RATIO * expected +
      CONTRAST_TOLERANCE_RATIO * contrast[cell] +
      DEVIATION_TOLERANCE_RATIO * deviation[cell];
    if (error <= tolerance || (difference < 0 ? luma[cell] : expected) >= CLIPPED_LUMA) {
      mean[cell] = expected + rate * difference;
      deviation[cell] += rate * (error - deviation[cell]);
      settledLuma[cell] = -1000;
      continue;
    }
    if (Math.abs(value - settledLuma[cell]) > tolerance) {
      settledLuma[cell] = value;
      changedAtMs[cell] = timestampMs;
    }
    if (timestampMs - changedAtMs[cell] > ABSORPTION_TIMEOUT_MS) mean[cell] = value;
    else foregroundCells.push(cell);
  }
  updateContrast(model, model.frameCount % 8, 8);
  return foregroundCells;
}
