import { parseArgs } from 'node:util';

import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';

const USAGE = 'Usage: npm run -s replay -- VIDEO [--circle cx,cy,r] [--zone x,y,w,h]';
/** Allows for values that were rounded to a few decimals. */
const MAX_ZONE_EDGE = 1.001;

type ReplayArguments = { videoPath: string; circle?: Circle; zone?: Rect };

/** Returns no numbers unless `text` is exactly `count` finite numbers. */
function parseNumbers(text: string, count: number): number[] {
  const numbers = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  return numbers.length === count && numbers.every(Number.isFinite) ? numbers : [];
}

function parseCircle(text: string): Circle {
  const [cx, cy, r] = parseNumbers(text, 3);
  if (cx >= 0 && cx <= 1 && cy >= 0 && cy <= 1 && r > 0) return { cx, cy, r };
  throw new Error(`--circle must be cx,cy,r with cx and cy in 0-1 and r above 0, received "${text}"`);
}

function parseZone(text: string): Rect {
  const [x, y, width, height] = parseNumbers(text, 4);
  const isInsideFrame = x >= 0 && y >= 0 && x + width <= MAX_ZONE_EDGE && y + height <= MAX_ZONE_EDGE;
  if (isInsideFrame && width > 0 && height > 0) return { x, y, width, height };
  throw new Error(`--zone must be x,y,w,h of a non-empty rect inside 0-1, received "${text}"`);
}

export function parseReplayArguments(args: string[]): ReplayArguments {
  const options = { circle: { type: 'string' }, zone: { type: 'string' } } as const;
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  return {
    videoPath: positionals[0],
    circle: values.circle === undefined ? undefined : parseCircle(values.circle),
    zone: values.zone === undefined ? undefined : parseZone(values.zone),
  };
}
