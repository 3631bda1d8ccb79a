import type { ClipResolution, Lens } from '@/lib/services/cameraSession';

export const LENS_LABELS: Record<Lens, string> = { ultra: 'Ultra', wide: 'Wide', tele: 'Tele' };

export const CLIP_RESOLUTION_LABELS: Record<ClipResolution, string> = { '720': '720p', '1080': '1080p', '4K': '4K' };

/** Formats 0.002 as "1/500", and 0.5 as "0.5 s". */
export function formatShutter(shutterS: number): string {
  return shutterS < 0.3 ? `1/${Math.round(1 / shutterS)}` : `${shutterS.toFixed(1)} s`;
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
