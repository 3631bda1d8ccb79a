import type { Size } from '@/lib/geometry/rect';
import type { Rotation } from '@/lib/geometry/rotation';

export type VideoFormat = {
  /** Size of the encoded pictures. */
  size: Size;
  /** Turns an encoded picture into the portrait frame. */
  rotation: Rotation;
  /** The H.264 SPS and PPS NAL units, without start codes. */
  sequenceParameterSet: Uint8Array;
  pictureParameterSet: Uint8Array;
};

export type AudioFormat = {
  /** `pcm-s16` is interleaved little-endian. */
  codec: 'aac' | 'opus' | 'pcm-s16';
  sampleRate: number;
  channelCount: number;
  /** The AudioSpecificConfig or Opus header; `null` for PCM. */
  description: Uint8Array | null;
};

export type MediaPacket = {
  kind: 'video-key' | 'video-delta' | 'audio';
  /** On the clock of `CameraFrame.timestampMs`. */
  timestampUs: number;
  /** Video data is one access unit of NAL units with 4-byte length prefixes. */
  data: Uint8Array;
};

/** Each format is reported before the first packet of its track. */
export type EncoderListener = {
  onVideoFormat: (format: VideoFormat) => void;
  onAudioFormat: (format: AudioFormat) => void;
  onPacket: (packet: MediaPacket) => void;
  onError: (error: Error) => void;
};

export type EncoderOptions = { bitRate: number; keyFrameIntervalS: number };

/** Available in the `preroll` profile. Emits H.264 without B-frames, and audio when the profile enables it. */
export type PacketEncoder = {
  /** The first video packet is a key frame. Reconfiguring or stopping the session stops the encoder. */
  startEncoding: (options: EncoderOptions, listener: EncoderListener) => Promise<void>;
  stopEncoding: () => Promise<void>;
};
