import type { MediaPacket } from '@/lib/services/packetEncoder';

/** Bounds memory when an encoder overshoots its bit rate. Eleven seconds of 4K at the requested rate is 62 MB. */
const MAX_VIDEO_BYTES = 66e6;

/** Audio outlives the retention by this much, because video is kept back to a key frame and arrives later. */
const AUDIO_MARGIN_US = 1_500_000;

/** A key frame and the delta frames that depend on it. */
type PictureGroup = { startUs: number; packets: MediaPacket[]; sizeBytes: number };

/** Holds the most recent encoded packets. Video is evicted a picture group at a time, so it starts on a key frame. */
export class PacketRingBuffer {
  private readonly groups: PictureGroup[] = [];
  private readonly audioPackets: MediaPacket[] = [];
  private videoBytes = 0;

  /** Adds `packet`, then evicts what is not needed to play the last `retentionUs`. */
  addPacket(packet: MediaPacket, retentionUs: number): void {
    const oldestUs = packet.timestampUs - retentionUs;
    if (packet.kind === 'audio') {
      this.audioPackets.push(packet);
      while (this.audioPackets[0].timestampUs < oldestUs - AUDIO_MARGIN_US) this.audioPackets.shift();
    } else {
      this.addVideoPacket(packet);
      while (this.videoBytes > MAX_VIDEO_BYTES || (this.groups.length > 1 && this.groups[1].startUs <= oldestUs)) {
        this.videoBytes -= this.groups[0].sizeBytes;
        this.groups.shift();
      }
    }
  }

  /** Returns the video from the key frame that is nearest to `startUs`. */
  listVideoPackets(startUs: number): MediaPacket[] {
    const distancesUs = this.groups.map((group) => Math.abs(group.startUs - startUs));
    return this.groups.slice(distancesUs.indexOf(Math.min(...distancesUs))).flatMap((group) => group.packets);
  }

  getOldestVideoUs(): number {
    return this.groups.at(0)?.startUs ?? Infinity;
  }

  listAudioPackets(): MediaPacket[] {
    return [...this.audioPackets];
  }

  private addVideoPacket(packet: MediaPacket): void {
    if (packet.kind === 'video-key') this.groups.push({ startUs: packet.timestampUs, packets: [], sizeBytes: 0 });
    const group = this.groups.at(-1);
    if (group === undefined) return;
    group.packets.push(packet);
    group.sizeBytes += packet.data.length;
    this.videoBytes += packet.data.length;
  }
}
