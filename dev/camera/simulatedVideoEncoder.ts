import type { Size } from '@/lib/geometry/rect';
import { FRAME_RATE } from '@/lib/services/cameraSession';
import type { EncoderListener, EncoderOptions, VideoFormat } from '@/lib/services/packetEncoder';

import type { RenderedFrame } from './simulatedFrameSource';

/** Baseline profile, which has no B-frames, at level 5.2, which allows 4K. */
const CODEC = 'avc1.420034';
const MAX_QUEUED_FRAME_COUNT = 3;

export type TrackEncoder = { encodeFrame: (frame: RenderedFrame) => void; closeEncoder: () => void };

/** Reads the one SPS and the one PPS of an AVCDecoderConfigurationRecord. */
function parseVideoFormat(description: ArrayBuffer, size: Size): VideoFormat {
  const view = new DataView(description);
  const sequenceParameterSet = new Uint8Array(description, 8, view.getUint16(6));
  const lengthOffset = 9 + sequenceParameterSet.length;
  const pictureParameterSet = new Uint8Array(description, lengthOffset + 2, view.getUint16(lengthOffset));
  return { size, rotation: 0, sequenceParameterSet, pictureParameterSet };
}

export function copyChunkData(chunk: EncodedVideoChunk | EncodedAudioChunk): Uint8Array {
  const data = new Uint8Array(chunk.byteLength);
  chunk.copyTo(data);
  return data;
}

export function createSimulatedVideoEncoder(
  size: Size,
  options: EncoderOptions,
  listener: EncoderListener,
): TrackEncoder {
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      const description = metadata?.decoderConfig?.description;
      if (description) listener.onVideoFormat(parseVideoFormat(description as ArrayBuffer, size));
      listener.onPacket({ kind: `video-${chunk.type}`, timestampUs: chunk.timestamp, data: copyChunkData(chunk) });
    },
    error: listener.onError,
  });
  encoder.configure({
    codec: CODEC,
    ...size,
    bitrate: options.bitRate,
    framerate: FRAME_RATE,
    latencyMode: 'realtime',
  });
  let nextKeyFrameMs = -Infinity;

  return {
    encodeFrame({ canvas, timestampMs }) {
      if (encoder.state === 'closed' || encoder.encodeQueueSize >= MAX_QUEUED_FRAME_COUNT) return;
      const keyFrame = timestampMs >= nextKeyFrameMs;
      if (keyFrame) nextKeyFrameMs = timestampMs + 1000 * (options.keyFrameIntervalS - 1 / FRAME_RATE);
      const frame = new VideoFrame(canvas, { timestamp: Math.round(timestampMs * 1000) });
      encoder.encode(frame, { keyFrame });
      frame.close();
    },
    closeEncoder: () => encoder.state !== 'closed' && encoder.close(),
  };
}
