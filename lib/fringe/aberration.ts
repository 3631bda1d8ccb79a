import type { Point, Size } from '@/lib/geometry/rect';

/** A channel shows at `point * (1 + scale) + offset` what green shows at `point`. Units are photo pixels. */
export type ChannelDisplacement = { scale: number; offset: Point };

/** Lateral chromatic aberration. The offsets place the optical axis anywhere, since an adapter is never centred. */
export type Aberration = { red: ChannelDisplacement; blue: ChannelDisplacement };

const NO_DISPLACEMENT: ChannelDisplacement = { scale: 0, offset: { x: 0, y: 0 } };
export const NO_ABERRATION: Aberration = { red: NO_DISPLACEMENT, blue: NO_DISPLACEMENT };

/** Returns the largest displacement along either axis anywhere in the photo. */
export function computeMaxDisplacementPx({ red, blue }: Aberration, photoSize: Size): number {
  'worklet';
  const borderDisplacements = [red, blue].flatMap(({ scale, offset }) => [
    offset.x,
    offset.y,
    offset.x + scale * photoSize.width,
    offset.y + scale * photoSize.height,
  ]);
  return Math.max(...borderDisplacements.map(Math.abs));
}
