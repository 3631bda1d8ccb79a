import type { EncoderListener } from '@/lib/services/packetEncoder';

import { copyChunkData, type TrackEncoder } from './simulatedVideoEncoder';

const SAMPLE_RATE = 48_000;
const CHIRP = { periodS: 2, durationS: 0.15, startHz: 2500, sweepHzPerS: 8000, amplitude: 0.03 };

function computeSample(timeS: number): number {
  const chirpTimeS = timeS % CHIRP.periodS;
  if (chirpTimeS > CHIRP.durationS) return 0;
  const phase = 2 * Math.PI * chirpTimeS * (CHIRP.startHz + (CHIRP.sweepHzPerS * chirpTimeS) / 2);
  return CHIRP.amplitude * Math.sin((Math.PI * chirpTimeS) / CHIRP.durationS) * Math.sin(phase);
}

/** Encodes a quiet, repeating chirp as Opus. Each camera frame adds the samples since the previous one. */
export function createSimulatedMicrophone(listener: EncoderListener): TrackEncoder {
  const encoder = new AudioEncoder({
    output(chunk, metadata) {
      if (metadata?.decoderConfig) {
        const description = new Uint8Array(metadata.decoderConfig.description as ArrayBuffer);
        listener.onAudioFormat({ codec: 'opus', sampleRate: SAMPLE_RATE, channelCount: 1, description });
      }
      listener.onPacket({ kind: 'audio', timestampUs: chunk.timestamp, data: copyChunkData(chunk) });
    },
    error: listener.onError,
  });
  const layout = { sampleRate: SAMPLE_RATE, numberOfChannels: 1 };
  encoder.configure({ codec: 'opus', ...layout });
  let startS = performance.now() / 1000;

  return {
    encodeFrame({ timestampMs }) {
      const numberOfFrames = Math.floor((timestampMs / 1000 - startS) * SAMPLE_RATE);
      if (encoder.state === 'closed' || numberOfFrames <= 0) return;
      const data = Float32Array.from({ length: numberOfFrames }, (_, index) =>
        computeSample(startS + index / SAMPLE_RATE),
      );
      const audio = new AudioData({
        ...layout,
        format: 'f32',
        numberOfFrames,
        timestamp: Math.round(startS * 1e6),
        data,
      });
      encoder.encode(audio);
      audio.close();
      startS += numberOfFrames / SAMPLE_RATE;
    },
    closeEncoder: () => encoder.state !== 'closed' && encoder.close(),
  };
}
