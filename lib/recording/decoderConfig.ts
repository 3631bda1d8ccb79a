import type { AudioFormat, VideoFormat } from '@/lib/services/packetEncoder';

const AAC_FRAME_SAMPLE_COUNT = 1024;
const OPUS_FRAME_DURATION_S = 0.02;
const PCM_SAMPLE_BYTES = 2;

function prefixWithLength(bytes: Uint8Array): number[] {
  return [bytes.length >> 8, bytes.length & 0xff, ...bytes];
}

/** The description is an AVCDecoderConfigurationRecord (ISO 14496-15): 4-byte NAL lengths, one SPS and one PPS. */
export function createVideoDecoderConfig(format: VideoFormat): VideoDecoderConfig {
  const { size, sequenceParameterSet, pictureParameterSet } = format;
  const profileAndLevel = [...sequenceParameterSet.subarray(1, 4)];
  return {
    codec: `avc1.${profileAndLevel.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`,
    codedWidth: size.width,
    codedHeight: size.height,
    description: new Uint8Array([
      ...[1, ...profileAndLevel, 0xff],
      ...[0xe1, ...prefixWithLength(sequenceParameterSet)],
      ...[1, ...prefixWithLength(pictureParameterSet)],
    ]),
  };
}

export function createAudioDecoderConfig(format: AudioFormat): AudioDecoderConfig {
  return {
    codec: format.codec === 'aac' ? 'mp4a.40.2' : format.codec,
    sampleRate: format.sampleRate,
    numberOfChannels: format.channelCount,
    description: format.description ?? undefined,
  };
}

export function computeAudioDurationS({ codec, sampleRate, channelCount }: AudioFormat, packetBytes: number): number {
  switch (codec) {
    case 'aac':
      return AAC_FRAME_SAMPLE_COUNT / sampleRate;
    case 'opus':
      return OPUS_FRAME_DURATION_S;
    case 'pcm-s16':
      return packetBytes / (PCM_SAMPLE_BYTES * channelCount * sampleRate);
  }
}

/** Apple's players accept PCM in a QuickTime file, but not in an MP4 file. */
export function getClipExtension(audioFormat: AudioFormat | null): 'mp4' | 'mov' {
  return audioFormat?.codec === 'pcm-s16' ? 'mov' : 'mp4';
}
