import type { Circle } from './circle';
import { createCenteredRect, getRectCenter, type Point, type Rect, type Size } from './rect';

/**
 * What a frame shows of the sensor. Sensor space is normalized to the lens's full 3:4 portrait image at 1x, so a shape
 * stored in it stays on the same part of the scene through zoom and profile changes.
 */
export type FrameCrop = { frameSize: Size; zoom: number };

const SENSOR_ASPECT_RATIO = 3 / 4;

/** A 9:16 frame keeps the sensor's long side and crops its short side. */
function computeFrameScale({ frameSize, zoom }: FrameCrop): Point {
  return { x: (zoom * SENSOR_ASPECT_RATIO * frameSize.height) / frameSize.width, y: zoom };
}

function computeSensorScale(crop: FrameCrop): Point {
  const scale = computeFrameScale(crop);
  return { x: 1 / scale.x, y: 1 / scale.y };
}

function scalePoint(point: Point, scale: Point): Point {
  return { x: 0.5 + (point.x - 0.5) * scale.x, y: 0.5 + (point.y - 0.5) * scale.y };
}

function scaleRect(rect: Rect, scale: Point): Rect {
  const size = { width: rect.width * scale.x, height: rect.height * scale.y };
  return createCenteredRect(scalePoint(getRectCenter(rect), scale), size);
}

function scaleCircle(circle: Circle, scale: Point): Circle {
  const center = scalePoint({ x: circle.cx, y: circle.cy }, scale);
  return { cx: center.x, cy: center.y, r: circle.r * scale.x };
}

export function mapSensorPointToFrame(point: Point, crop: FrameCrop): Point {
  return scalePoint(point, computeFrameScale(crop));
}

export function mapFramePointToSensor(point: Point, crop: FrameCrop): Point {
  return scalePoint(point, computeSensorScale(crop));
}

export function mapSensorRectToFrame(rect: Rect, crop: FrameCrop): Rect {
  return scaleRect(rect, computeFrameScale(crop));
}

export function mapFrameRectToSensor(rect: Rect, crop: FrameCrop): Rect {
  return scaleRect(rect, computeSensorScale(crop));
}

export function mapSensorCircleToFrame(circle: Circle, crop: FrameCrop): Circle {
  return scaleCircle(circle, computeFrameScale(crop));
}

export function mapFrameCircleToSensor(circle: Circle, crop: FrameCrop): Circle {
  return scaleCircle(circle, computeSensorScale(crop));
}
