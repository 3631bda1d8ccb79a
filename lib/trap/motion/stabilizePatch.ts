import type { Point } from '@/lib/geometry/rect';

import { CLIPPED_VALUE, type BackgroundModel } from './backgroundModel';
import { createShiftedReader } from './estimateShift';
import { GRID_SIZE, type StabilizedPatch } from './zoneGrid';

const GAIN_SAMPLE_STRIDE = 7;
const MIN_UNCLIPPED_SAMPLE_COUNT = 8;

/** Returns the median ratio of `patch` to the background, which a bird on under half of the zone does not change. */
export function estimateGain(patch: Uint8Array, { activeCells, mean }: BackgroundModel): number {
  'worklet';
  const unclippedRatios: number[] = [];
  const clippedRatios: number[] = [];
  for (let index = 0; index < activeCells.length; index += GAIN_SAMPLE_STRIDE) {
    const value = patch[activeCells[index]];
    const cellMean = mean[activeCells[index]];
    const isClipped = value >= CLIPPED_VALUE || cellMean >= CLIPPED_VALUE;
    (isClipped ? clippedRatios : unclippedRatios).push((value + 1) / (cellMean + 1));
  }
  const ratios =
    unclippedRatios.length < MIN_UNCLIPPED_SAMPLE_COUNT ? unclippedRatios.concat(clippedRatios) : unclippedRatios;
  return new Float32Array(ratios).sort()[ratios.length >> 1];
}

/** Removes `shift` and measures the global brightness change. A cell that shook out of view gets its background value. */
export function stabilizePatch(patch: Uint8Array, model: BackgroundModel, shift: Point): StabilizedPatch {
  'worklet';
  const readValue = createShiftedReader(patch, shift);
  const firstColumn = Math.ceil(-shift.x);
  const endColumn = firstColumn + GRID_SIZE - 1;
  const values = patch.slice();
  const hiddenCells: number[] = [];
  for (let row = 1; row < GRID_SIZE - 1; row++) {
    const isRowVisible = row + shift.y >= 0 && row + shift.y < GRID_SIZE - 1;
    const rowEnd = (row + 1) * GRID_SIZE - 1;
    for (let column = 1, cell = row * GRID_SIZE + 1; cell < rowEnd; column++, cell++) {
      if (isRowVisible && column >= firstColumn && column < endColumn) values[cell] = readValue(cell);
      else hiddenCells.push(cell);
    }
  }
  const gain = estimateGain(values, model);
  for (const cell of hiddenCells) values[cell] = Math.min(255, Math.round(model.mean[cell] * gain));
  return { values, gain };
}
