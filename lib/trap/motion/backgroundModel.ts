import { CELL_COUNT, GRID_SIZE, type StabilizedPatch } from './zoneGrid';

const LEARNING_TIME_CONSTANT_MS = 4000;
/** `contrast` changes slowly, so each frame refreshes only one cell in this many. */
const CONTRAST_REFRESH_STRIDE = 8;

// A cell's tolerance is the sum of four terms: sensor noise, uneven light, residual shake and wind.
const NOISE_TOLERANCE = 5;
const BRIGHTNESS_TOLERANCE_RATIO = 0.05;
const CONTRAST_TOLERANCE_RATIO = 0.2;
const DEVIATION_TOLERANCE_RATIO = 3;
/** Until the wind has been measured, each edge is assumed to sway by this fraction of its contrast. */
const INITIAL_DEVIATION_RATIO = 0.1;

/** From this value up, part of a cell may be clipped, so the scene may be brighter than it reads. */
export const CLIPPED_VALUE = 245;

/** Per-cell statistics of one colour channel of the empty zone, at the brightness of the first frame. */
export type BackgroundModel = {
  activeCells: number[];
  mean: Float32Array;
  /** Mean absolute difference from `mean`: high where leaves or water move. */
  deviation: Float32Array;
  /** Gradient magnitude of `mean`; 0 outside `activeCells`. */
  contrast: Uint16Array;
  /** 0 for a cell that showed the background in the last frame. */
  foregroundDurationMs: Uint32Array;
  /** A cell that stays foreground for this long becomes background. */
  absorptionTimeoutMs: number;
  frameCount: number;
};

function refreshContrast({ activeCells, mean, contrast }: BackgroundModel, startIndex: number, stride: number): void {
  'worklet';
  for (let index = startIndex; index < activeCells.length; index += stride) {
    const cell = activeCells[index];
    const center = mean[cell];
    contrast[cell] =
      Math.max(Math.abs(mean[cell - 1] - center), Math.abs(mean[cell + 1] - center)) +
      Math.max(Math.abs(mean[cell - GRID_SIZE] - center), Math.abs(mean[cell + GRID_SIZE] - center));
  }
}

export function createBackgroundModel(
  patch: Uint8Array,
  activeCells: number[],
  absorptionTimeoutMs: number,
): BackgroundModel {
  'worklet';
  const model = {
    activeCells,
    mean: new Float32Array(patch),
    deviation: new Float32Array(CELL_COUNT),
    contrast: new Uint16Array(CELL_COUNT),
    foregroundDurationMs: new Uint32Array(CELL_COUNT),
    absorptionTimeoutMs,
    frameCount: 1,
  };
  refreshContrast(model, 0, 1);
  for (const cell of activeCells) model.deviation[cell] = model.contrast[cell] * INITIAL_DEVIATION_RATIO;
  return model;
}

/** Returns the foreground cells of `patch`. Only the other cells are learned, so a motionless bird stays foreground. */
export function updateBackgroundModel(model: BackgroundModel, patch: StabilizedPatch, elapsedMs: number): number[] {
  'worklet';
  const { activeCells, mean, deviation, contrast, foregroundDurationMs } = model;
  const { values, gain } = patch;
  model.frameCount += 1;
  // A plain average of the first frames, then an exponential one.
  const learningRate = Math.max(1 / model.frameCount, 1 - Math.exp(-elapsedMs / LEARNING_TIME_CONSTANT_MS));
  const noiseTolerance = NOISE_TOLERANCE / gain;
  const foregroundCells: number[] = [];
  for (let index = 0; index < activeCells.length; index++) {
    const cell = activeCells[index];
    const cellMean = mean[cell];
    const cellDeviation = deviation[cell];
    const value = values[cell];
    let difference = value / gain - cellMean;
    // A clipped value is a lower bound, so it is no evidence that the cell has darkened.
    if (difference < 0 && value >= CLIPPED_VALUE) difference = 0;
    const error = difference < 0 ? -difference : difference;
    const tolerance =
      noiseTolerance +
      BRIGHTNESS_TOLERANCE_RATIO * cellMean +
      CONTRAST_TOLERANCE_RATIO * contrast[cell] +
      DEVIATION_TOLERANCE_RATIO * cellDeviation;
    if (error <= tolerance || (difference > 0 && cellMean >= CLIPPED_VALUE)) {
      mean[cell] = cellMean + learningRate * difference;
      deviation[cell] = cellDeviation + learningRate * (error - cellDeviation);
      foregroundDurationMs[cell] = 0;
    } else if (foregroundDurationMs[cell] < model.absorptionTimeoutMs) {
      foregroundDurationMs[cell] += elapsedMs;
      foregroundCells.push(cell);
    } else {
      mean[cell] = cellMean + difference;
      foregroundDurationMs[cell] = 0;
    }
  }
  refreshContrast(model, model.frameCount % CONTRAST_REFRESH_STRIDE, CONTRAST_REFRESH_STRIDE);
  return foregroundCells;
}
