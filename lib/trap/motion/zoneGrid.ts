import { computeRadialDistance, type Circle } from '@/lib/geometry/circle';
import type { Rect, Size } from '@/lib/geometry/rect';

/** The zone is sampled as GRID_SIZE x GRID_SIZE cells, stored row by row. */
export const GRID_SIZE = 24;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;

/** In radii. The vignette stays in place when the scene shakes, so cells on or past its rim are not compared. */
const MAX_RADIAL_DISTANCE = 0.95;

/** One colour channel: `values` are aligned with its background model, and `gain` is their relative brightness. */
export type StabilizedPatch = { values: Uint8Array; gain: number };

/** Splits interleaved RGB cells into a red, a green and a blue patch. */
export function splitChannels(rgb: Uint8Array): Record<'red' | 'green' | 'blue', Uint8Array> {
  'worklet';
  const red = new Uint8Array(CELL_COUNT);
  const green = new Uint8Array(CELL_COUNT);
  const blue = new Uint8Array(CELL_COUNT);
  for (let cell = 0, offset = 0; offset < rgb.length; cell++, offset += 3) {
    red[cell] = rgb[offset];
    green[cell] = rgb[offset + 1];
    blue[cell] = rgb[offset + 2];
  }
  return { red, green, blue };
}

/** Lists the indices of the cells inside `circle`. Border cells are left out, so each listed cell has 8 neighbours. */
export function listActiveCells(region: Rect, circle: Circle, frameSize: Size): number[] {
  'worklet';
  const cells: number[] = [];
  for (let row = 1; row < GRID_SIZE - 1; row++) {
    for (let column = 1; column < GRID_SIZE - 1; column++) {
      const center = {
        x: region.x + ((column + 0.5) / GRID_SIZE) * region.width,
        y: region.y + ((row + 0.5) / GRID_SIZE) * region.height,
      };
      if (computeRadialDistance(circle, center, frameSize) <= MAX_RADIAL_DISTANCE) cells.push(row * GRID_SIZE + column);
    }
  }
  return cells;
}

/** Returns the frame-space bounding rect of `cells`, which must not be empty. */
export function computeCellBounds(cells: number[], region: Rect): Rect {
  'worklet';
  const columns = cells.map((cell) => cell % GRID_SIZE);
  const left = Math.min(...columns);
  const right = Math.max(...columns) + 1;
  const top = Math.floor(Math.min(...cells) / GRID_SIZE);
  const bottom = Math.floor(Math.max(...cells) / GRID_SIZE) + 1;
  return {
    x: region.x + (left / GRID_SIZE) * region.width,
    y: region.y + (top / GRID_SIZE) * region.height,
    width: ((right - left) / GRID_SIZE) * region.width,
    height: ((bottom - top) / GRID_SIZE) * region.height,
  };
}
