import type { Rect, Size } from './rect';

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export function addRotations(first: Rotation, second: Rotation): Rotation {
  'worklet';
  return ((first + second) % 360) as Rotation;
}

export function invertRotation(rotation: Rotation): Rotation {
  'worklet';
  return ((360 - rotation) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  'worklet';
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the position of a normalized rect after its image is rotated by `rotation`. */
export function rotateRect(rect: Rect, rotation: Rotation): Rect {
  'worklet';
  const { x, y, width, height } = rect;
  switch (rotation) {
    case 0:
      return rect;
    case 90:
      return { x: 1 - y - height, y: x, width: height, height: width };
    case 180:
      return { x: 1 - x - width, y: 1 - y - height, width, height };
    case 270:
      return { x: y, y: 1 - x - width, width: height, height: width };
  }
}
