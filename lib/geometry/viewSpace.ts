import { createCenteredRect, type Rect, type Size } from './rect';

/** Returns the rect, in view points, of a frame that is scaled to cover the view. It may extend past the view. */
export function computeCoverRect(frameSize: Size, viewSize: Size): Rect {
  const scale = Math.max(viewSize.width / frameSize.width, viewSize.height / frameSize.height);
  return createCenteredRect(
    { x: viewSize.width / 2, y: viewSize.height / 2 },
    { width: frameSize.width * scale, height: frameSize.height * scale },
  );
}
