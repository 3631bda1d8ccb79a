import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/events/store';
import type { ClipResolution } from '@/lib/services/cameraSession';
import type { AudioFormat, MediaPacket, PacketEncoder, VideoFormat } from '@/lib/services/packetEncoder';

import { MAX_AUDIO_LAG_US } from './packetReader';
import { createPacketStream, type EncodedStream } from './packetStream';

export const KEY_FRAME_INTERVAL_S = 0.5;
export const BIT_RATES: Record<ClipResolution, number> = { '720': 8e6, '1080': 16e6, '4K': 45e6 };

const START_TIMEOUT_MS = 10_000;

/** `stream` is `null` unless the encoder is running and has produced enough to start a clip. */
export type PrerollEncoderState = { isStarting: boolean; stream: EncodedStream | null };

export type PrerollEncoder = {
  store: ReadonlyStore<PrerollEncoderState>;
  startEncoder: (output: { resolution: ClipResolution; isAudioEnabled: boolean }) => void;
  stopEncoder: () => void;
};

type Dependencies = {
  packetEncoder: PacketEncoder;
  getPrerollSeconds: () => number;
  /** Called once the failed encoder has been stopped. */
  onFailure: (error: unknown) => void;
};

/** Runs the encoder into a new `PacketStream` for each camera session. */
export function createPrerollEncoder({ packetEncoder, getPrerollSeconds, onFailure }: Dependencies): PrerollEncoder {
  const store = createStore<PrerollEncoderState>(() => ({ isStarting: false, stream: null }));
  let currentRun: symbol | null = null;
  let startTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function stopEncoder(): void {
    if (currentRun === null) return;
    currentRun = null;
    clearTimeout(startTimeoutId);
    store.setState({ isStarting: false, stream: null });
    packetEncoder.stopEncoding().catch((error) => console.warn('stopEncoding failed', error));
  }

  const startEncoder: PrerollEncoder['startEncoder'] = ({ resolution, isAudioEnabled }) => {
    const run = Symbol('encoder run');
    const stream = createPacketStream(getPrerollSeconds);
    let videoFormat: VideoFormat | null = null;
    let audioFormat: AudioFormat | null = null;
    let firstKeyFrameUs: number | null = null;

    function handleError(error: unknown): void {
      if (run !== currentRun) return;
      stopEncoder();
      onFailure(error);
    }

    function handlePacket(packet: MediaPacket): void {
      if (run !== currentRun) return;
      stream.addPacket(packet);
      if (packet.kind === 'video-key') firstKeyFrameUs ??= packet.timestampUs;
      if (videoFormat === null || firstKeyFrameUs === null) return;
      // The microphone starts after the camera, and a clip that starts without it stays silent.
      if (isAudioEnabled && audioFormat === null && packet.timestampUs - firstKeyFrameUs < MAX_AUDIO_LAG_US) return;
      const publishedStream = store.getState().stream;
      if (publishedStream !== null && publishedStream.audioFormat === audioFormat) return;
      clearTimeout(startTimeoutId);
      store.setState({ isStarting: false, stream: { ...stream, videoFormat, audioFormat } });
    }

    currentRun = run;
    store.setState({ isStarting: true, stream: null });
    startTimeoutId = setTimeout(
      () => handleError(new Error(`The encoder produced no key frame within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    packetEncoder
      .startEncoding(
        { bitRate: BIT_RATES[resolution], keyFrameIntervalS: KEY_FRAME_INTERVAL_S },
        {
          onVideoFormat: (format) => (videoFormat = format),
          onAudioFormat: (format) => (audioFormat = format),
          onPacket: handlePacket,
          onError: handleError,
        },
      )
      .catch(handleError);
  };

  return { store, startEncoder, stopEncoder };
}
