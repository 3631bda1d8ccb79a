import { getCircleBounds } from '@/lib/geometry/circle';
import { denormalizeRect, getRectCenter, type Rect } from '@/lib/geometry/rect';
import { mapSensorCircleToFrame } from '@/lib/geometry/sensorSpace';
import type { Lens } from '@/lib/services/cameraSession';
import type { Exposure, WhiteBalanceGains } from '@/lib/services/exposureControl';

import type { Scene } from './scene';

/** The settings that the app has applied to the simulated camera. */
export type OpticsState = {
  lens: Lens;
  zoom: number;
  lensPosition: number;
  exposure: Exposure;
  whiteBalanceGains: WhiteBalanceGains;
};

// The settings that reproduce the scene's pixels unchanged.
export const SUBJECT_LENS_POSITION = 0.68;
export const DAYLIGHT_EXPOSURE = { iso: 100, shutterS: 1 / 500 };
export const DAYLIGHT_GAINS = { red: 2, green: 1, blue: 1.8 };

const GAMMA = 2.2;
/** Standard deviation of the blur, in circle diameters, per unit of lens position error. */
const BLUR_PER_LENS_POSITION = 0.035;
const CIRCLE_RADII: Record<Lens, number> = { ultra: 0.3, wide: 0.458, tele: 0.62 };
const NO_VIGNETTE_RADIUS = 0.67;

export function fillCanvas(
  context: CanvasRenderingContext2D,
  operation: GlobalCompositeOperation,
  levels: number[],
): void {
  context.globalCompositeOperation = operation;
  context.fillStyle = `rgb(${levels.map((level) => level * 255).join(' ')})`;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.globalCompositeOperation = 'source-over';
}

function applyDefocus(context: CanvasRenderingContext2D, blurPx: number): void {
  if (blurPx < 0.3) return;
  context.filter = `blur(${blurPx}px)`;
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';
}

function applyExposure(
  context: CanvasRenderingContext2D,
  { exposure, whiteBalanceGains }: OpticsState,
  lightEv: number,
): void {
  const linearGain =
    (2 ** lightEv * exposure.iso * exposure.shutterS) / (DAYLIGHT_EXPOSURE.iso * DAYLIGHT_EXPOSURE.shutterS);
  const gains = (['red', 'green', 'blue'] as const).map(
    (channel) => ((linearGain * whiteBalanceGains[channel]) / DAYLIGHT_GAINS[channel]) ** (1 / GAMMA),
  );
  // `multiply` applies gains below 1. `color-dodge` divides by (1 - level), which applies gains above 1.
  const multiplyLevels = gains.map((gain) => Math.min(gain, 1));
  const dodgeLevels = gains.map((gain) => 1 - 1 / Math.max(gain, 1));
  if (Math.min(...gains) < 1) fillCanvas(context, 'multiply', multiplyLevels);
  if (Math.max(...gains) > 1) fillCanvas(context, 'color-dodge', dodgeLevels);
}

function drawVignette(context: CanvasRenderingContext2D, circleBounds: Rect): void {
  const { x, y } = getRectCenter(circleBounds);
  const radius = circleBounds.width / 2;
  const gradient = context.createRadialGradient(x, y, radius * 0.95, x, y, radius);
  gradient.addColorStop(0, 'transparent');
  gradient.addColorStop(1, 'black');
  context.fillStyle = gradient;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

/** Renders the portrait camera frame at the canvas's size. */
export function renderFrame(
  context: CanvasRenderingContext2D,
  scene: Scene,
  optics: OpticsState,
  timestampMs: number,
): void {
  const { hasVignette, lightEv, rotation } = scene.store.getState();
  const frameSize = context.canvas;
  const sensorCircle = { cx: 0.5, cy: 0.5, r: hasVignette ? CIRCLE_RADII[optics.lens] : NO_VIGNETTE_RADIUS };
  const circle = mapSensorCircleToFrame(sensorCircle, { frameSize, zoom: optics.zoom });
  const circleBounds = denormalizeRect(getCircleBounds(circle, frameSize), frameSize);
  const center = getRectCenter(circleBounds);

  context.translate(center.x, center.y);
  context.rotate((-rotation * Math.PI) / 180);
  context.scale(circleBounds.width, circleBounds.height);
  context.translate(-0.5, -0.5);
  scene.drawScene(context, timestampMs);
  context.resetTransform();

  applyDefocus(
    context,
    Math.abs(optics.lensPosition - SUBJECT_LENS_POSITION) * BLUR_PER_LENS_POSITION * circleBounds.width,
  );
  applyExposure(context, optics, lightEv);
  if (hasVignette) drawVignette(context, circleBounds);
}
