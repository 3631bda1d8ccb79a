import { createEmitter, type AddListener } from '@/lib/events/emitter';
import { clampValue } from '@/lib/geometry/scalar';
import { FRAME_RATE } from '@/lib/services/cameraSession';
import type { AudioFormat, MediaPacket, VideoFormat } from '@/lib/services/packetEncoder';

import { FRAME_DURATION_US } from './packetReader';
import { PacketRingBuffer } from './packetRingBuffer';

/** A press is timed at touch-down, which can be this long before the tap is reported. */
const RETENTION_MARGIN_US = 500_000;

const CLOCK_SAMPLE_COUNT = FRAME_RATE;
const MAX_BACKLOG_US = 1_000_000;

/** The packets of one run of the encoder. */
export type PacketStream = {
  addPacket: (packet: MediaPacket) => void;
  /** Reports the packets that arrive from now on. Earlier ones are in `ring`. */
  addPacketListener: AddListener<MediaPacket>;
  ring: Pick<PacketRingBuffer, 'listVideoPackets' | 'listAudioPackets'>;
  /** Returns the camera time of the video that was due to reach the app at `epochMs`, limited to the buffer. */
  getTimestampUs: (epochMs: number) => number;
  getEpochMs: (timestampUs: number) => number;
};

/** A stream that holds at least one frame, with the formats of its tracks. */
export type EncodedStream = PacketStream & { videoFormat: VideoFormat; audioFormat: AudioFormat | null };

export function createPacketStream(getPrerollSeconds: () => number): PacketStream {
  const ring = new PacketRingBuffer();
  const packets = createEmitter<MediaPacket>();
  const clockOffsetsMs: number[] = [];
  const newestUs = { video: -Infinity, audio: -Infinity };

  /** The smallest recent offset belongs to the packet that the JS thread delayed least. */
  function getClockOffsetMs(): number {
    return Math.min(...clockOffsetsMs);
  }

  function getTimestampUs(epochMs: number): number {
    const timestampUs = Math.round((epochMs - getClockOffsetMs()) * 1000);
    // Normally the newest frame is the current one. When the encoder has fallen behind, that frame is yet to come.
    const isBehind = timestampUs - newestUs.video > 2 * FRAME_DURATION_US;
    return clampValue(timestampUs, ring.getOldestVideoUs(), newestUs.video + (isBehind ? MAX_BACKLOG_US : 0));
  }

  function addPacket(packet: MediaPacket): void {
    const track = packet.kind === 'audio' ? 'audio' : 'video';
    // The muxer rejects a whole clip for one non-monotonic timestamp.
    if (packet.timestampUs <= newestUs[track]) return;
    newestUs[track] = packet.timestampUs;
    if (track === 'video') {
      clockOffsetsMs.push(Date.now() - packet.timestampUs / 1000);
      if (clockOffsetsMs.length > CLOCK_SAMPLE_COUNT) clockOffsetsMs.shift();
    }
    ring.addPacket(packet, getPrerollSeconds() * 1e6 + RETENTION_MARGIN_US);
    packets.emitEvent(packet);
  }

  return {
    addPacket,
    addPacketListener: packets.addListener,
    ring,
    getTimestampUs,
    getEpochMs: (timestampUs) => Math.round(timestampUs / 1000 + getClockOffsetMs()),
  };
}
