import { computeCentroid } from '@/lib/geometry/centroid';
import type { Circle } from '@/lib/geometry/circle';
import { containsPoint, type Point } from '@/lib/geometry/rect';

import { MIN_RADIUS } from './editCircle';
import { fitCircle, type PixelCircle } from './fitCircle';
import { castRays, findRimPoints, getRayPoint, RAY_DIRECTIONS, type Ray } from './rimRays';
import type { CircleSearchImage } from './sampleCircleSearch';

const GRID_STEP_PX = 4;

/** A vignette is no brighter than this, flare included. */
const MAX_VIGNETTE_LEVEL = 48;
const MIN_CONTRAST_LEVELS = 10;

/** Fractions of the contrast above black. The lowest separates dark foliage from the vignette; the others, flare. */
const THRESHOLD_RATIOS = [0.02, 0.1, 0.3];
const MIN_THRESHOLD_LEVELS = 3;

const MIN_INLIER_COUNT = 14;
/** The fraction of the rim inside the frame that must show as an edge. */
const MIN_RIM_SUPPORT = 0.5;
/** The fraction of the area outside the circle that must be dark. The rest allows for light leaks at the adapter. */
const MIN_DARK_SURROUND_RATIO = 0.85;
/** With less of the frame dark than this, a view without a circle has no vignette. */
const MAX_OPEN_VIEW_DARK_RATIO = 0.25;
const BLACK_LEVEL = 16;

/** A threshold near black meets a soft rim at its outer edge, so the steepest radius is searched mostly inwards. */
const RADIUS_OFFSETS_PX = [-4, -3, -2, -1.5, -1, -0.5, 0, 0.5, 1];

/** `inconclusive`: the view is too dark to tell whether it has a vignette. */
export type CircleDetection = { status: 'found'; circle: Circle } | { status: 'noVignette' | 'inconclusive' };

type Sample = Point & { level: number };
type Candidate = { circle: PixelCircle; rimContrast: number };

function hasDarkCorner({ luma, size: { width } }: CircleSearchImage): boolean {
  return [0, width - 1, luma.length - width, luma.length - 1].some((index) => luma[index] <= MAX_VIGNETTE_LEVEL);
}

function sampleGrid({ luma, size }: CircleSearchImage): Sample[] {
  const samples: Sample[] = [];
  for (let y = 1; y < size.height; y += GRID_STEP_PX) {
    for (let x = 1; x < size.width; x += GRID_STEP_PX) samples.push({ x, y, level: luma[y * size.width + x] });
  }
  return samples;
}

function computeDarkRatio(samples: Sample[], threshold: number): number {
  return samples.filter((sample) => sample.level <= threshold).length / samples.length;
}

function isOutsideCircle(point: Point, { x, y, radius }: PixelCircle): boolean {
  return (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y) > radius * radius;
}

/** Returns the circle on which the rays fall to `threshold`, or `null` when it is not that of a vignette. */
function fitVignette(rays: Ray[], samples: Sample[], threshold: number): PixelCircle | null {
  const fit = fitCircle(rays.flatMap((ray) => findRimPoints(ray, threshold)));
  if (fit === null) return null;
  const { circle, inlierCount } = fit;
  const crossingCount = rays.filter((ray) => isOutsideCircle(getRayPoint(ray, ray.levels.length - 1), circle)).length;
  if (inlierCount < Math.max(MIN_INLIER_COUNT, MIN_RIM_SUPPORT * crossingCount)) return null;
  const surround = samples.filter((sample) => isOutsideCircle(sample, circle));
  return computeDarkRatio(surround, Math.min(threshold, MAX_VIGNETTE_LEVEL)) >= MIN_DARK_SURROUND_RATIO ? circle : null;
}

/** Sums the fall in luma across the part of the rim that is inside the frame. */
function computeRimContrast({ luma, size: { width, height } }: CircleSearchImage, circle: PixelCircle): number {
  let contrast = 0;
  for (const direction of RAY_DIRECTIONS) {
    const x = circle.x + direction.x * (circle.radius + 1);
    const y = circle.y + direction.y * (circle.radius + 1);
    if (x < 0 || x >= width || y < 0 || y >= height) continue;
    const innerLevel = luma[Math.floor(y - 2 * direction.y) * width + Math.floor(x - 2 * direction.x)];
    contrast += innerLevel - luma[Math.floor(y) * width + Math.floor(x)];
  }
  return contrast;
}

/** Finds the bright circle of an eyepiece in its black vignette. The frame may cut the circle off. */
export function detectCircle(image: CircleSearchImage): CircleDetection {
  if (!hasDarkCorner(image)) return { status: 'noVignette' };
  const { width, height } = image.size;
  const shortSide = Math.min(width, height);
  const samples = sampleGrid(image);
  const sortedLevels = Uint8Array.from(samples, (sample) => sample.level).sort();
  const darkLevel = sortedLevels[Math.floor(samples.length * 0.01)];
  const contrast = sortedLevels[Math.floor(samples.length * 0.97)] - darkLevel;
  if (contrast < MIN_CONTRAST_LEVELS) return { status: 'inconclusive' };

  const thresholds = THRESHOLD_RATIOS.map((ratio) => darkLevel + Math.max(MIN_THRESHOLD_LEVELS, ratio * contrast));
  const rays = castRays(image, computeCentroid(samples.filter((sample) => sample.level > thresholds[1])));
  const candidates: Candidate[] = thresholds
    .flatMap((threshold) => fitVignette(rays, samples, threshold) ?? [])
    .filter((circle) => circle.radius >= MIN_RADIUS * shortSide && containsPoint({ x: 0, y: 0, width, height }, circle))
    .flatMap((circle) => RADIUS_OFFSETS_PX.map((offset) => ({ ...circle, radius: circle.radius + offset })))
    .map((circle) => ({ circle, rimContrast: computeRimContrast(image, circle) }))
    .sort((first, second) => second.rimContrast - first.rimContrast);

  if (candidates.length === 0) {
    return {
      status: computeDarkRatio(samples, BLACK_LEVEL) < MAX_OPEN_VIEW_DARK_RATIO ? 'noVignette' : 'inconclusive',
    };
  }
  const { x, y, radius } = candidates[0].circle;
  return { status: 'found', circle: { cx: x / width, cy: y / height, r: radius / shortSide } };
}
