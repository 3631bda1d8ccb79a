import type { ClipResolution, Lens } from '@/lib/services/cameraSession';

export const LENS_LABELS: Record<Lens, string> = { ultra: 'Ultra', wide: 'Wide', tele: 'Tele' };

export const CLIP_RESOLUTION_LABELS: Record<ClipResolution, string> = { '720': '720p', '1080': '1080p', '4K': '4K' };

/** Shorter times are written as fractions. */
const MIN_DECIMAL_SHUTTER_S = 0.3;

/** The denominators that cameras show, a third of a stop apart. From 100 they repeat at each power of ten. */
const THIRD_STOP_DENOMINATORS = [
  ...[4, 5, 6, 8, 10, 13, 15, 20, 25, 30, 40, 50, 60, 80],
  ...[100, 125, 160, 200, 250, 320, 400, 500, 640, 800].flatMap((value) => [value, value * 10, value * 100]),
];

/** Rounds 1/302 to 1/320. A time that is written as a decimal is returned unchanged. */
export function roundShutterToThirdStop(shutterS: number): number {
  if (shutterS >= MIN_DECIMAL_SHUTTER_S) return shutterS;
  const errorsEv = THIRD_STOP_DENOMINATORS.map((denominator) => Math.abs(Math.log2(shutterS * denominator)));
  return 1 / THIRD_STOP_DENOMINATORS[errorsEv.indexOf(Math.min(...errorsEv))];
}

/** Formats 0.002 as "1/500", and 0.5 as "0.5 s". */
export function formatShutter(shutterS: number): string {
  return shutterS < MIN_DECIMAL_SHUTTER_S ? `1/${Math.round(1 / shutterS)}` : `${shutterS.toFixed(1)} s`;
}

/** Formats 1.42 as "1.4×", and 2 as "2×". */
export function formatZoom(zoom: number): string {
  return `${Number(zoom.toFixed(1))}×`;
}

/** Formats -0.667 as "−0.7 EV". */
export function formatCompensation(compensationEv: number): string {
  const magnitude = Math.abs(compensationEv).toFixed(1);
  if (magnitude === '0.0') return '0 EV';
  return `${compensationEv < 0 ? '−' : '+'}${magnitude} EV`;
}
