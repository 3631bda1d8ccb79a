/** `payload` excludes the marker and the length field. */
export type JpegSegment = { marker: number; payload: Uint8Array };

/** `scanBytes` runs from the first start-of-scan marker to the end of the file. */
export type JpegParts = { segments: JpegSegment[]; scanBytes: Uint8Array };

export const MARKER_PREFIX = 0xff;
export const MARKERS = { startOfImage: 0xd8, endOfImage: 0xd9, startOfScan: 0xda, app0: 0xe0, app1: 0xe1, app2: 0xe2 };

const SEGMENT_HEADER_LENGTH = 4;
const MAX_PAYLOAD_LENGTH = 0xffff - 2;

/** When `bytes` ends before the scan, returns the complete segments and empty `scanBytes`. */
export function splitJpeg(bytes: Uint8Array): JpegParts {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) {
    throw new Error('bytes is not a JPEG: the start-of-image marker is missing');
  }
  const segments: JpegSegment[] = [];
  let offset = 2;
  while (offset + SEGMENT_HEADER_LENGTH <= bytes.length) {
    if (bytes[offset] !== MARKER_PREFIX) throw new Error(`JPEG has no marker at offset ${offset}`);
    const marker = bytes[offset + 1];
    if (marker === MARKERS.startOfScan) return { segments, scanBytes: bytes.subarray(offset) };
    // Any number of 0xff fill bytes may precede a marker.
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    const endOffset = offset + 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
    if (endOffset > bytes.length) break;
    segments.push({ marker, payload: bytes.subarray(offset + SEGMENT_HEADER_LENGTH, endOffset) });
    offset = endOffset;
  }
  return { segments, scanBytes: new Uint8Array() };
}

function createSegmentHeader({ marker, payload }: JpegSegment): Uint8Array {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    throw new Error(`JPEG segment payload must be at most ${MAX_PAYLOAD_LENGTH} bytes, received ${payload.length}`);
  }
  const length = payload.length + 2;
  return Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length & 0xff);
}

export function joinJpeg({ segments, scanBytes }: JpegParts): Uint8Array {
  const chunks = [
    Uint8Array.of(MARKER_PREFIX, MARKERS.startOfImage),
    ...segments.flatMap((segment) => [createSegmentHeader(segment), segment.payload]),
    scanBytes,
  ];
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Application segments that share a marker differ in the identifier at the start of their payload. */
export function hasIdentifier(segment: JpegSegment, marker: number, identifier: string): boolean {
  return segment.marker === marker && encodeAscii(identifier).every((byte, index) => segment.payload[index] === byte);
}
