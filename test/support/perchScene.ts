import { createCanvas } from '@napi-rs/canvas';

import { createCanvasFrame } from '@/dev/frames/canvasFrame';

const FRAME_SIZE = { width: 240, height: 320 };

export const PERCH_ZONE = { x: 0.3, y: 0.35, width: 0.4, height: 0.3 };
export const PERCHED_BIRD = { x: 0.42, y: 0.44, width: 0.16, height: 0.12 };

function fillEllipse(context, color, { x, y, width, height }) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x + width / 2, y + height / 2, width / 2, height / 2, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawScene({ bird = null, birdColors = ['#b8622a', '#20242c'], brightness = 1, shake = { x: 0, y: 0 } }) {
  const canvas = createCanvas(FRAME_SIZE.width, FRAME_SIZE.height);
  const context = canvas.getContext('2d');
  context.scale(FRAME_SIZE.width, FRAME_SIZE.height);
  context.translate(shake.x, shake.y);
  context.fillStyle = '#508c3c';
  context.fillRect(-1, -1, 3, 3);
  // The sky clips at a brightness of 1.3.
  context.fillStyle = '#c8dcf0';
  context.fillRect(-1, -1, 3, 1.42);
  fillEllipse(context, '#3c2814', { x: 0.1, y: 0.57, width: 0.8, height: 0.03 });
  fillEllipse(context, '#3c2814', { x: 0.36, y: 0.2, width: 0.04, height: 0.7 });
  if (bird !== null) {
    fillEllipse(context, birdColors[0], bird);
    fillEllipse(context, birdColors[1], {
      ...bird,
      y: bird.y + bird.height / 3,
      width: bird.width / 2,
      height: bird.height / 3,
    });
  }
  const image = context.getImageData(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  if (brightness !== 1) {
    image.data.set(image.data.map((value, index) => (index % 4 === 3 ? value : value * brightness)));
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

/** A `CameraFrame` of a branch against leaves and sky. `scene` has `bird` (a rect), `brightness` and `shake`. */
export function createPerchFrame(scene = {}) {
  const frame = createCanvasFrame(drawScene(scene), 0, createCanvas);
  const patchesByKey = new Map();
  return {
    ...frame,
    sampleRegion(...parameters) {
      const key = JSON.stringify(parameters);
      if (!patchesByKey.has(key)) patchesByKey.set(key, frame.sampleRegion(...parameters));
      return patchesByKey.get(key).slice();
    },
  };
}
