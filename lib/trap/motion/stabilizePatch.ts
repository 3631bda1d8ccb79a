import type { Point } from '@/lib/geometry/rect';

import { CLIPPED_VALUE, type BackgroundModel } from './backgroundModel';
import { createShiftedReader } from './estimateShift';
import { CELL_COUNT, GRID_SIZE, type StabilizedPatch } from './zoneGrid';

const GAIN_SAMPLE_STRIDE = 5;

/** Returns the median ratio of `patch` to the background, which a bird on under half of the zone does not change. */
export function estimateGain(patch: Uint8Array, { activeCells, mean }: BackgroundModel): number {
  'worklet';
  const ratios = new Float32Array(Math.ceil(activeCells.length / GAIN_SAMPLE_STRIDE));
  let ratioCount = 0;
  for (let index = 0; index < activeCells.length; index += GAIN_SAMPLE_STRIDE) {
    const value = patch[activeCells[index]];
    const cellMean = mean[activeCells[index]];
    if (value < CLIPPED_VALUE && cellMean < CLIPPED_VALUE) ratios[ratioCount++] = (value + 1) / (cellMean + 1);
  }
  return ratioCount === 0 ? 1 : ratios.subarray(0, ratioCount).sort()[ratioCount >> 1];
}

/** Removes `shift` and measures the global brightness change. A cell that shook out of view gets its background value. */
export function stabilizePatch(patch: Uint8Array, model: BackgroundModel, shift: Point): StabilizedPatch {
  'worklet';
  const gain = estimateGain(patch, model);
  const readValue = createShiftedReader(patch, shift);
  const firstColumn = Math.ceil(-shift.x);
  const endColumn = firstColumn + GRID_SIZE - 1;
  const values = new Uint8Array(CELL_COUNT);
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    const isRowVisible = row + shift.y >= 0 && row + shift.y < GRID_SIZE - 1;
    const rowEnd = cell + GRID_SIZE;
    for (let column = 0; cell < rowEnd; column++, cell++) {
      const isVisible = isRowVisible && column >= firstColumn && column < endColumn;
      values[cell] = isVisible ? readValue(cell) : Math.min(255, Math.round(model.mean[cell] * gain));
    }
  }
  return { values, gain: estimateGain(values, model) };
}
