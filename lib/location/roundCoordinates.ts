import type { Coordinates } from '@/lib/services/locationProvider';

const METRES_PER_DEGREE = 111_320;
const DECIMAL_PLACES = 6;

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(DECIMAL_PLACES)) + 0;
}

/**
 * Snaps to a grid whose points are about `precisionM` apart. The longitude step derives from the rounded latitude,
 * because a step derived from the exact latitude would reveal it. Both steps divide their range evenly, so the poles
 * are grid points and the grid has no seam at the antimeridian.
 */
export function roundCoordinates({ lat, lon }: Coordinates, precisionM: number): Coordinates {
  const latStep = 90 / Math.round((90 * METRES_PER_DEGREE) / precisionM);
  const roundedLat = Math.round(lat / latStep) * latStep;

  const columnCount = Math.max(1, Math.round((360 * Math.cos((roundedLat * Math.PI) / 180)) / latStep));
  const lonStep = 360 / columnCount;
  const columnIndex = Math.round((lon + 180) / lonStep) % columnCount;

  return { lat: roundDegrees(roundedLat), lon: roundDegrees(columnIndex * lonStep - 180) };
}
