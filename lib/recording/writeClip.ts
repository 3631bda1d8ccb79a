import type { Rotation } from '@/lib/geometry/rotation';
import type { MediaPacket } from '@/lib/services/packetEncoder';

import { withClipOutput, type ClipStorage, type ClipTarget } from './clipOutput';
import { muxPackets } from './muxPackets';
import { createPacketReader, type PacketRange } from './packetReader';
import type { EncodedStream } from './packetStream';
import type { ClipInfo } from './readClipInfo';

export type ClipRequest = ClipTarget &
  Omit<PacketRange, 'hasAudio'> & {
    stream: EncodedStream;
    /** Turns the portrait frame upright. */
    mountRotation: Rotation;
    /** Ends the clip before `lastUs` when it resolves. */
    stopped: Promise<unknown>;
    onFrame?: (timestampUs: number) => void;
    onAudioLoss?: () => void;
  };

/** Returns the timestamp of the buffered key frame that is nearest to `timestampUs`. */
export function findClipStartUs(stream: EncodedStream, timestampUs: number): number {
  const keyFrame = stream.ring.listVideoPackets(timestampUs).at(0);
  if (keyFrame === undefined) throw new Error('The ring buffer holds no key frame');
  return keyFrame.timestampUs;
}

/** Streams the buffered packets from `startUs` to disk, and then the arriving ones up to `lastUs`. */
export async function writeClip(storage: ClipStorage, request: ClipRequest): Promise<ClipInfo> {
  const { stream, startUs, lastUs, mountRotation, onFrame, onAudioLoss } = request;
  const { videoFormat, audioFormat } = stream;
  const reader = createPacketReader({ startUs, lastUs, hasAudio: audioFormat !== null });
  stream.ring.listAudioPackets().forEach(reader.addPacket);
  stream.ring.listVideoPackets(startUs).forEach(reader.addPacket);
  const removeListener = stream.addPacketListener(reader.addPacket);
  void request.stopped.then(reader.endRange);

  async function readPacket(): Promise<MediaPacket | null> {
    const packet = await reader.readPacket();
    if (packet !== null && packet.kind !== 'audio') onFrame?.(packet.timestampUs);
    return packet;
  }

  try {
    return await withClipOutput(storage, request, (output) =>
      muxPackets(output, { videoFormat, audioFormat, mountRotation, startUs, readPacket, onAudioLoss }),
    );
  } finally {
    removeListener();
  }
}
