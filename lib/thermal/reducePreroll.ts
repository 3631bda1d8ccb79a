const MIN_PREROLL_SECONDS = 2;

/** Halves `prerollSeconds` `halvingCount` times: 10, 5, 2. No pre-roll stays none. */
export function reducePreroll(prerollSeconds: number, halvingCount: number): number {
  if (prerollSeconds === 0) return 0;
  return Math.max(MIN_PREROLL_SECONDS, Math.floor(prerollSeconds / 2 ** halvingCount));
}
