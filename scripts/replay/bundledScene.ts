import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { createCanvasFrame } from '@/dev/frames/canvasFrame';
import type { Circle } from '@/lib/geometry/circle';
import { denormalizeRect, type Point, type Rect, type Size } from '@/lib/geometry/rect';
import { rotateRect, rotateSize, type Rotation } from '@/lib/geometry/rotation';
import { computeCoverRect } from '@/lib/geometry/viewSpace';
import type { CameraFrame } from '@/lib/services/cameraFrame';

const ASSET_DIRECTORY = path.join(__dirname, '../../dev/assets');

export type SceneOptions = {
  /** Each bird's box, in frame space. */
  birds: Rect[];
  circle?: Circle;
  /** The rotation that turns the frame upright. */
  rotation?: Rotation;
  shakePx?: Point;
};

export type SceneRenderer = (options: SceneOptions, timestampMs: number) => CameraFrame;

/** Draws the photos in dev/assets, for tests and benchmarks. A frame is valid until the next one is drawn. */
export async function loadBundledScene(frameSize: Size): Promise<SceneRenderer> {
  const background = await loadImage(path.join(ASSET_DIRECTORY, 'background.jpg'));
  const bird = await loadImage(path.join(ASSET_DIRECTORY, 'nuthatch.png'));
  const canvas = createCanvas(frameSize.width, frameSize.height);
  const context = canvas.getContext('2d');

  return ({ birds, circle, rotation = 0, shakePx = { x: 0, y: 0 } }, timestampMs) => {
    const { width, height } = frameSize;
    const uprightSize = rotateSize(frameSize, rotation);
    context.clearRect(0, 0, width, height);
    context.fillRect(0, 0, width, height);
    context.save();
    if (circle !== undefined) {
      context.beginPath();
      context.arc(circle.cx * width, circle.cy * height, circle.r * Math.min(width, height), 0, 2 * Math.PI);
      context.clip();
    }
    context.translate(width / 2 + shakePx.x, height / 2 + shakePx.y);
    context.rotate((-rotation * Math.PI) / 180);
    context.translate(-uprightSize.width / 2, -uprightSize.height / 2);
    const cover = computeCoverRect(background, uprightSize);
    context.drawImage(background, cover.x, cover.y, cover.width, cover.height);
    for (const box of birds) {
      const rect = denormalizeRect(rotateRect(box, rotation), uprightSize);
      context.drawImage(bird, rect.x, rect.y, rect.width, rect.height);
    }
    context.restore();
    return createCanvasFrame(canvas, timestampMs, createCanvas);
  };
}
