import type { Circle } from '@/lib/geometry/circle';

import type { CircleDetection } from './detectCircle';

const SEARCH_INTERVAL_MS = 1000;
const CONFIRMATION_INTERVAL_MS = 250;

/** A result counts once this many searches in a row agree, which they do not while the phone is being mounted. */
const CONFIRMATION_COUNT = 3;

/** The search continues for this long after it stores a circle, in case the adapter is still being aligned. */
const ALIGNMENT_PERIOD_MS = 60_000;

/** As a fraction of the radius. */
const MATCH_TOLERANCE_RATIO = 0.04;

/** The search that runs on the first use of a lens. Circles are in sensor space and times on the frame clock. */
export type AutoSearch = {
  lastDetection: CircleDetection;
  matchCount: number;
  storedAtMs: number | null;
  hasReportedNoVignette: boolean;
};

export const INITIAL_AUTO_SEARCH: AutoSearch = {
  lastDetection: { status: 'inconclusive' },
  matchCount: 0,
  storedAtMs: null,
  hasReportedNoVignette: false,
};

export type AutoSearchUpdate = {
  /** `null` once the search has ended. */
  search: AutoSearch | null;
  effect: { type: 'storeCircle'; circle: Circle } | { type: 'reportNoVignette' } | null;
};

function isSameCircle(first: Circle, second: Circle): boolean {
  return Math.hypot(first.cx - second.cx, first.cy - second.cy, first.r - second.r) < MATCH_TOLERANCE_RATIO * first.r;
}

function isSameDetection(first: CircleDetection, second: CircleDetection): boolean {
  if (first.status === 'found' && second.status === 'found') return isSameCircle(first.circle, second.circle);
  return first.status === second.status;
}

export function getSearchIntervalMs({ lastDetection, matchCount }: AutoSearch): number {
  const isConfirming = lastDetection.status === 'found' && matchCount < CONFIRMATION_COUNT;
  return isConfirming ? CONFIRMATION_INTERVAL_MS : SEARCH_INTERVAL_MS;
}

export function updateAutoSearch(
  previous: AutoSearch,
  detection: CircleDetection,
  storedCircle: Circle | undefined,
  timestampMs: number,
): AutoSearchUpdate {
  if (previous.storedAtMs !== null && timestampMs - previous.storedAtMs > ALIGNMENT_PERIOD_MS) {
    return { search: null, effect: null };
  }
  const matchCount = isSameDetection(previous.lastDetection, detection) ? previous.matchCount + 1 : 1;
  const search = { ...previous, lastDetection: detection, matchCount };
  if (matchCount < CONFIRMATION_COUNT) return { search, effect: null };

  if (detection.status === 'found' && (storedCircle === undefined || !isSameCircle(storedCircle, detection.circle))) {
    return {
      search: { ...search, storedAtMs: timestampMs },
      effect: { type: 'storeCircle', circle: detection.circle },
    };
  }
  if (detection.status === 'noVignette' && storedCircle === undefined && !search.hasReportedNoVignette) {
    return { search: { ...search, hasReportedNoVignette: true }, effect: { type: 'reportNoVignette' } };
  }
  return { search, effect: null };
}
