import pTimeout from 'p-timeout';

import { FRAME_RATE } from '@/lib/services/cameraSession';
import type { MediaPacket } from '@/lib/services/packetEncoder';

export const FRAME_DURATION_US = 1e6 / FRAME_RATE;

/** Audio that trails the video by more than this counts as lost, for example to a phone call. */
export const MAX_AUDIO_LAG_US = 1_000_000;

/** A range ends when the encoder has emitted nothing for this long, so that a stalled one leaves no clip open. */
const PACKET_TIMEOUT_MS = 10_000;

/** `startUs` is the timestamp of a key frame, and `lastUs` the latest timestamp of a frame to include. */
export type PacketRange = { startUs: number; lastUs: number; hasAudio: boolean };

export type PacketReader = {
  addPacket: (packet: MediaPacket) => void;
  /** Resolves with the next packet, interleaved by time, or with `null` at the end. Calls must not overlap. */
  readPacket: () => Promise<MediaPacket | null>;
  /** Ends the range at the packets that have been added. */
  endRange: () => void;
};

/** Queues the packets of one clip between the encoder, which pushes them, and the clip writer, which pulls them. */
export function createPacketReader({ startUs, lastUs, hasAudio }: PacketRange): PacketReader {
  const videoQueue: MediaPacket[] = [];
  const audioQueue: MediaPacket[] = [];
  let newestVideoUs = -Infinity;
  let newestAudioUs = -Infinity;
  let readVideoEndUs = startUs;
  let hasEnded = false;
  let resumeReading = (): void => {};

  function addPacket(packet: MediaPacket): void {
    const { kind, timestampUs } = packet;
    if (hasEnded || (kind === 'audio' && !hasAudio)) return;
    if (kind === 'audio') newestAudioUs = timestampUs;
    else newestVideoUs = timestampUs;
    if (timestampUs >= startUs && timestampUs <= lastUs) (kind === 'audio' ? audioQueue : videoQueue).push(packet);
    const isAudioComplete = !hasAudio || newestAudioUs >= lastUs || newestVideoUs - newestAudioUs > MAX_AUDIO_LAG_US;
    hasEnded = newestVideoUs >= lastUs && isAudioComplete;
    resumeReading();
  }

  /** Audio waits for the video of the same instant, so it cannot outlast the video when the range ends early. */
  function dequeuePacket(): MediaPacket | undefined {
    if (audioQueue.length > 0 && audioQueue[0].timestampUs < readVideoEndUs) return audioQueue.shift();
    if (videoQueue.length > 0) readVideoEndUs = videoQueue[0].timestampUs + FRAME_DURATION_US;
    return videoQueue.shift();
  }

  function endRange(): void {
    hasEnded = true;
    resumeReading();
  }

  return {
    addPacket,
    async readPacket() {
      let packet = dequeuePacket();
      while (packet === undefined && !hasEnded) {
        const packetAdded = new Promise<void>((resolve) => (resumeReading = resolve));
        await pTimeout(packetAdded, { milliseconds: PACKET_TIMEOUT_MS, fallback: endRange });
        packet = dequeuePacket();
      }
      return packet ?? null;
    },
    endRange,
  };
}
