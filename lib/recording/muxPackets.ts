import { EncodedAudioPacketSource, EncodedPacket, EncodedVideoPacketSource, type Output } from 'mediabunny';

import { addRotations, rotateSize, type Rotation } from '@/lib/geometry/rotation';
import type { AudioFormat, MediaPacket, VideoFormat } from '@/lib/services/packetEncoder';

import { computeAudioDurationS, createAudioDecoderConfig, createVideoDecoderConfig } from './decoderConfig';
import { FRAME_DURATION_US, MAX_AUDIO_LAG_US } from './packetReader';
import type { ClipInfo } from './readClipInfo';

export type MuxSource = {
  videoFormat: VideoFormat;
  audioFormat: AudioFormat | null;
  /** Turns the portrait frame upright. */
  mountRotation: Rotation;
  /** The timestamp that becomes time 0. */
  startUs: number;
  readPacket: () => Promise<MediaPacket | null>;
  /** Called when the audio track ends before the video. */
  onAudioLoss?: () => void;
};

type AudioTrack = { source: EncodedAudioPacketSource; format: AudioFormat; newestUs: number };

function addAudioTrack(output: Output, format: AudioFormat): AudioTrack {
  const source = new EncodedAudioPacketSource(format.codec);
  output.addAudioTrack(source);
  return { source, format, newestUs: 0 };
}

function addAudioPacket(track: AudioTrack, data: Uint8Array, timeUs: number): Promise<void> {
  track.newestUs = timeUs;
  const packet = new EncodedPacket(data, 'key', timeUs / 1e6, computeAudioDurationS(track.format, data.length));
  return track.source.add(packet, { decoderConfig: createAudioDecoderConfig(track.format) });
}

/** Starts `output` and adds every packet of `source` to it. */
export async function muxPackets(output: Output, source: MuxSource): Promise<ClipInfo> {
  const { videoFormat, audioFormat, startUs, readPacket } = source;
  const rotation = addRotations(videoFormat.rotation, source.mountRotation);
  const videoSource = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(videoSource, { rotation, decoderConfig: createVideoDecoderConfig(videoFormat) });
  let audioTrack = audioFormat && addAudioTrack(output, audioFormat);
  let durationUs = 0;
  await output.start();

  for (let packet = await readPacket(); packet !== null; packet = await readPacket()) {
    const timeUs = packet.timestampUs - startUs;
    if (packet.kind === 'audio') {
      if (audioTrack !== null) await addAudioPacket(audioTrack, packet.data, timeUs);
      continue;
    }
    // The muxer holds video in memory until the audio has caught up or has been closed.
    if (audioTrack !== null && timeUs - audioTrack.newestUs > MAX_AUDIO_LAG_US) {
      audioTrack.source.close();
      audioTrack = null;
      source.onAudioLoss?.();
    }
    const type = packet.kind === 'video-key' ? 'key' : 'delta';
    await videoSource.add(new EncodedPacket(packet.data, type, timeUs / 1e6, FRAME_DURATION_US / 1e6));
    durationUs = timeUs + FRAME_DURATION_US;
  }
  return { size: rotateSize(videoFormat.size, rotation), durationMs: Math.round(durationUs / 1000) };
}
