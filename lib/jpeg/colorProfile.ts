import { hasIdentifier, joinJpeg, MARKERS, splitJpeg, type JpegSegment } from './segments';

export function isColorProfileSegment(segment: JpegSegment): boolean {
  return hasIdentifier(segment, MARKERS.app2, 'ICC_PROFILE\0');
}

/** Returns a copy of the JPEG that decodes to its stored RGB values, with no colour conversion. */
export function removeColorProfile(bytes: Uint8Array): Uint8Array {
  const { segments, scanBytes } = splitJpeg(bytes);
  return joinJpeg({ segments: segments.filter((segment) => !isColorProfileSegment(segment)), scanBytes });
}
