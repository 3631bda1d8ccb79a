import type { Rotation } from '@/lib/geometry/rotation';
import type { EncoderListener, PacketEncoder } from '@/lib/services/packetEncoder';
import type { PacketListener } from '@/modules/packet-encoder';

import type { DeviceCameraSession } from './cameraSession';
import { requireProfile } from './captureOutput';
import type { DeviceFrameSource } from './frameSource';

/** Returns the current time on the clock that a recent `timestampUs` was taken from. */
function findNearestClockUs(clocksUs: number[], timestampUs: number): number {
  const distancesUs = clocksUs.map((clockUs) => Math.abs(clockUs - timestampUs));
  return clocksUs[distancesUs.indexOf(Math.min(...distancesUs))];
}

function createPacketListener(
  getListener: () => EncoderListener | null,
  measureClockOffsetUs: (timestampUs: number) => number,
): PacketListener {
  // Measured once for each track, so that the timestamps gain no jitter.
  const clockOffsetsUs: { video?: number; audio?: number } = {};
  return {
    onVideoFormat: ({ width, height, rotation, sequenceParameterSet, pictureParameterSet }) =>
      getListener()?.onVideoFormat({
        size: { width, height },
        rotation: rotation as Rotation,
        sequenceParameterSet: new Uint8Array(sequenceParameterSet),
        pictureParameterSet: new Uint8Array(pictureParameterSet),
      }),
    onAudioFormat: ({ audioSpecificConfig, ...format }) =>
      getListener()?.onAudioFormat({
        ...format,
        description: audioSpecificConfig ? new Uint8Array(audioSpecificConfig) : null,
      }),
    onPacket({ kind, timestampUs, data }) {
      const track = kind === 'audio' ? 'audio' : 'video';
      clockOffsetsUs[track] ??= measureClockOffsetUs(timestampUs);
      getListener()?.onPacket({ kind, timestampUs: timestampUs + clockOffsetsUs[track], data: new Uint8Array(data) });
    },
    onError: (message) => getListener()?.onError(new Error(message)),
  };
}

export function createPacketEncoder(cameraSession: DeviceCameraSession, frameSource: DeviceFrameSource): PacketEncoder {
  let activeListener: EncoderListener | null = null;

  return {
    async startEncoding(options, listener) {
      const { encoder } = requireProfile(cameraSession.getCaptureOutput(), 'preroll');
      activeListener = listener;

      // Android stamps each stream with uptime or with time since boot, which differ by all the time spent asleep.
      function measureClockOffsetUs(timestampUs: number): number {
        const clocksUs = encoder.readClocksUs();
        const frameClockUs = findNearestClockUs(clocksUs, frameSource.getLatestTimestampMs() * 1000);
        return Math.round(frameClockUs - findNearestClockUs(clocksUs, timestampUs));
      }

      // Callbacks that were queued before a stop still arrive after it.
      const getListener = (): EncoderListener | null => (activeListener === listener ? listener : null);
      await encoder.startEncoding(options, createPacketListener(getListener, measureClockOffsetUs));
    },
    async stopEncoding() {
      activeListener = null;
      const captureOutput = cameraSession.getCaptureOutput();
      if (captureOutput?.profile === 'preroll') await captureOutput.encoder.stopEncoding();
    },
  };
}
