import { CLIP_RESOLUTION_LABELS } from '@/lib/format/cameraLabels';
import { formatCount, formatDuration } from '@/lib/format/quantities';
import { computeArea, type Size } from '@/lib/geometry/rect';
import { CLIP_RESOLUTIONS, CLIP_SIZES } from '@/lib/services/cameraSession';

import type { Capture } from './capture';

const KIND_LABELS: Record<Capture['kind'], string> = { photo: 'Photo', clip: 'Clip' };

/** An offset within this of the press is the press frame. */
const PRESS_FRAME_TOLERANCE_MS = 50;

/** Describes a row, as in "11 photos · 5 s before". */
export function describeGroup({ kind, prerollSeconds }: Capture, captureCount: number): string {
  const content = captureCount > 1 ? formatCount(captureCount, kind) : KIND_LABELS[kind];
  const wholeSeconds = Math.round(prerollSeconds);
  return wholeSeconds > 0 ? `${content} · ${wholeSeconds} s before` : content;
}

/** Rounds to the nearest second, so that a clip one frame short of 10 s reads "0:10". */
export function formatClipLength(durationMs: number): string {
  return formatDuration(Math.max(1, Math.round(durationMs / 1000)) * 1000);
}

function describeTiming({ source, pressOffsetMs }: Capture, isBurst: boolean): string | null {
  if (source === 'trap') return 'Trap';
  if (!isBurst || pressOffsetMs === null) return null;
  if (pressOffsetMs >= -PRESS_FRAME_TOLERANCE_MS) return 'at the press';
  return `${(-pressOffsetMs / 1000).toFixed(1)} s before the press`;
}

/** Describes one capture of a group, as in "9 of 11 · 0.4 s before the press". */
export function describeCapture(capture: Capture, index: number, captureCount: number): string {
  const isBurst = captureCount > 1;
  return [
    isBurst ? `${index + 1} of ${captureCount}` : KIND_LABELS[capture.kind],
    capture.durationMs === null ? null : formatClipLength(capture.durationMs),
    describeTiming(capture, isBurst),
  ]
    .filter((part) => part !== null)
    .join(' · ');
}

/** Formats a video size as "1080p", and any other as "12 MP". */
export function formatMediaSize(size: Size): string {
  const pixelCount = computeArea(size);
  const resolution = CLIP_RESOLUTIONS.find((candidate) => computeArea(CLIP_SIZES[candidate]) === pixelCount);
  return resolution ? CLIP_RESOLUTION_LABELS[resolution] : `${Number((pixelCount / 1e6).toPrecision(2))} MP`;
}
