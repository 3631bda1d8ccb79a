import { readFileSync } from 'node:fs';
import path from 'node:path';

// One picture group, from: ffmpeg -f lavfi -i testsrc2=size=64x36:rate=30 -frames:v 15 -c:v libx264
//   -profile:v baseline -qp 45 -bsf:v filter_units=remove_types=6 testPattern.h264
const FIXTURE_PATH = path.join(__dirname, '../fixtures/testPattern.h264');
const [SEQUENCE_PARAMETER_SET, PICTURE_PARAMETER_SET, ...SLICES] = readFileSync(FIXTURE_PATH, 'latin1')
  .split(/\0{2,3}\x01/)
  .slice(1)
  .map((nalUnit) => Uint8Array.from(Buffer.from(nalUnit, 'latin1')));

export const VIDEO_FORMAT = {
  size: { width: 64, height: 36 },
  rotation: 90,
  sequenceParameterSet: SEQUENCE_PARAMETER_SET,
  pictureParameterSet: PICTURE_PARAMETER_SET,
};
export const AAC_FORMAT = { codec: 'aac', sampleRate: 48000, channelCount: 1, description: Uint8Array.of(0x11, 0x88) };
export const PCM_FORMAT = { codec: 'pcm-s16', sampleRate: 48000, channelCount: 1, description: null };

/** The packets of both audio formats hold 1,024 samples. */
export const AUDIO_PACKET_DURATION_US = (1024 / 48000) * 1e6;
export const SILENT_AAC_FRAME = Uint8Array.of(0x01, 0x18, 0x20, 0x07);

export function createFrameLabel(frameIndex) {
  return Buffer.from(`eyering-test-frame ${frameIndex};`);
}

/** Reads the label of a video packet or of an extracted photo. */
export function readFrameIndex(bytes) {
  return Number(/eyering-test-frame (\d+);/.exec(Buffer.from(bytes).toString('latin1'))[1]);
}

/** A decodable H.264 access unit with its `frameIndex` in an SEI message. Every 15th is a key frame. */
export function createVideoPacket(frameIndex, timestampUs = Math.round((frameIndex * 1e6) / 30)) {
  const label = createFrameLabel(frameIndex);
  const nalUnits = [[0x06, 0x05, label.length, ...label, 0x80], SLICES[frameIndex % SLICES.length]];
  const data = Uint8Array.from(nalUnits.flatMap((unit) => [0, 0, unit.length >> 8, unit.length & 0xff, ...unit]));
  return { kind: frameIndex % SLICES.length === 0 ? 'video-key' : 'video-delta', timestampUs, data };
}
