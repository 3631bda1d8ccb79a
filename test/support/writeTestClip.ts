import { createPacketStream } from '@/lib/recording/packetStream';
import { writeClip } from '@/lib/recording/writeClip';
import {
  AAC_FORMAT,
  AUDIO_PACKET_DURATION_US,
  createVideoPacket,
  SILENT_AAC_FRAME,
  VIDEO_FORMAT,
} from '@/test/fakes/encodedPackets';

/** Writes `durationS` (at most 10) of test packets. The audio ends at `audioDurationS`. */
export function writeTestClip(
  storage,
  { durationS, audioDurationS = durationS, audioFormat = AAC_FORMAT, ...request },
) {
  const stream = { ...createPacketStream(() => 10), videoFormat: VIDEO_FORMAT, audioFormat };
  const audioData = audioFormat.codec === 'aac' ? SILENT_AAC_FRAME : new Uint8Array(2048);
  for (let frameIndex = 0; frameIndex < durationS * 30; frameIndex++) stream.addPacket(createVideoPacket(frameIndex));
  for (let timestampUs = 0; timestampUs < audioDurationS * 1e6; timestampUs += AUDIO_PACKET_DURATION_US) {
    stream.addPacket({ kind: 'audio', timestampUs: Math.round(timestampUs), data: audioData });
  }
  const defaults = { isFragmented: false, mountRotation: 0, startUs: 0, lastUs: Infinity, stopped: Promise.resolve() };
  return writeClip(storage, { ...defaults, stream, ...request });
}

/** Cuts the file off inside the packet of `frameIndex`, as a crash would. */
export function truncateInFrame(fileSystem, path, frameIndex) {
  const bytes = fileSystem.files.get(path);
  fileSystem.files.set(path, bytes.slice(0, Buffer.from(bytes).indexOf(`frame ${frameIndex};`)));
}
