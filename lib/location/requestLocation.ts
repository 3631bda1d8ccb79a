import pTimeout from 'p-timeout';

import type { LocationProvider } from '@/lib/services/locationProvider';
import { PRECISION_EXACT, PRECISION_OFF } from '@/lib/settings/settings';

import { roundCoordinates } from './roundCoordinates';

const LOCATION_TIMEOUT_MS = 20_000;

export type StoredLocation = { lat: number; lon: number; precisionM: number };

export const NO_LOCATION = { lat: null, lon: null, precisionM: null };

/**
 * Takes one fix and rounds it to `precisionM`, so the unrounded value never leaves this function. Resolves with `null`
 * when the precision is off, or when the fix fails or times out. It does not retry: the user may have moved on.
 */
export async function requestLocation(provider: LocationProvider, precisionM: number): Promise<StoredLocation | null> {
  if (precisionM === PRECISION_OFF) return null;
  const fix = await pTimeout(provider.getCoordinates(), { milliseconds: LOCATION_TIMEOUT_MS }).catch(() => null);
  if (fix === null) return null;
  const { lat, lon } = precisionM === PRECISION_EXACT ? fix : roundCoordinates(fix, precisionM);
  return { lat, lon, precisionM };
}
