import { PRECISION_EXACT } from '@/lib/settings/settings';

import type { StoredLocation } from './requestLocation';

/** Shows no more digits than the grid resolves: 0.001° is about 110 m. */
function getDecimalPlaces(precisionM: number): number {
  if (precisionM === PRECISION_EXACT) return 5;
  if (precisionM < 200) return 4;
  return precisionM < 1000 ? 3 : 2;
}

/** Formats a location as "50.731° N, 1.754° W". */
export function formatCoordinates({ lat, lon, precisionM }: StoredLocation): string {
  const [latText, lonText] = [lat, lon].map((degrees) => Math.abs(degrees).toFixed(getDecimalPlaces(precisionM)));
  return `${latText}° ${lat < 0 ? 'S' : 'N'}, ${lonText}° ${lon < 0 ? 'W' : 'E'}`;
}

/** Formats 200 as "to about 200 m". */
export function describePrecision(precisionM: number): string {
  if (precisionM === PRECISION_EXACT) return 'exact';
  return precisionM < 1000 ? `to about ${precisionM} m` : `to about ${precisionM / 1000} km`;
}
