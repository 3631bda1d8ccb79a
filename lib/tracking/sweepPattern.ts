import { getRectCenter, type Rect } from '@/lib/geometry/rect';

import { createCropAt } from './crop';
import type { View } from './view';

/** `scale` is the crop's side and `radius` its distance from the centre, as fractions of the view. */
type Ring = { scale: number; radius: number; cropCount: number };

/** The detector misses a bird under a quarter of its input. The centre comes first, because that is where users aim. */
const RINGS: Ring[] = [
  { scale: Infinity, radius: 0, cropCount: 1 },
  { scale: 0.55, radius: 0, cropCount: 1 },
  { scale: 0.36, radius: 0.15, cropCount: 5 },
  { scale: 0.25, radius: 0, cropCount: 1 },
  { scale: 0.8, radius: 0, cropCount: 1 },
  { scale: 0.25, radius: 0.19, cropCount: 7 },
  { scale: Infinity, radius: 0, cropCount: 1 },
  { scale: 0.36, radius: 0.36, cropCount: 8 },
];

/** Each sweep turns the rings by this much, so that a bird on the edge of one crop is inside a later one. */
const TURNS_PER_SWEEP = 0.31;

const CROPS = RINGS.flatMap(({ scale, radius, cropCount }) =>
  Array.from({ length: cropCount }, (_, index) => ({ scale, radius, turns: index / cropCount })),
);

export const SWEEP_CROP_COUNT = CROPS.length;

/** Returns crop number `cropIndex` of an endless series of sweeps over the view. */
export function getSweepCrop(cropIndex: number, view: View): Rect {
  const { scale, radius, turns } = CROPS[cropIndex % SWEEP_CROP_COUNT];
  const angle = 2 * Math.PI * (turns + Math.floor(cropIndex / SWEEP_CROP_COUNT) * TURNS_PER_SWEEP);
  const { bounds } = view;
  const { x, y } = getRectCenter(bounds);
  const center = { x: x + radius * bounds.width * Math.cos(angle), y: y + radius * bounds.height * Math.sin(angle) };
  return createCropAt(center, scale, view);
}
