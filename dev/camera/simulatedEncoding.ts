import type { AddListener } from '@/lib/events/emitter';
import { waitForState } from '@/lib/events/store';
import type { Rotation } from '@/lib/geometry/rotation';
import { createPrerollEncoder } from '@/lib/recording/prerollEncoder';
import { findClipStartUs, writeClip } from '@/lib/recording/writeClip';
import { CLIP_SIZES, type CameraOutput } from '@/lib/services/cameraSession';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { PacketEncoder } from '@/lib/services/packetEncoder';
import type { CameraServices } from '@/lib/services/services';
import type { VideoRecorder } from '@/lib/services/videoRecorder';

import type { RenderedFrame } from './simulatedFrameSource';
import { createSimulatedMicrophone } from './simulatedMicrophone';
import { createSimulatedVideoEncoder, type TrackEncoder } from './simulatedVideoEncoder';

type EncodingSource = {
  fileSystem: FileSystem;
  getOutput: () => CameraOutput | null;
  getRotation: () => Rotation;
  addFrameListener: AddListener<RenderedFrame>;
  addSessionEndListener: AddListener<void>;
};

type ClipOutput = Exclude<CameraOutput, { profile: 'photo' }>;

function requireOutput(source: EncodingSource, profile: ClipOutput['profile']): ClipOutput {
  const output = source.getOutput();
  if (output?.profile !== profile) throw new Error(`profile must be ${profile}, received ${output?.profile}`);
  return output;
}

function createSimulatedPacketEncoder(source: EncodingSource, profile: ClipOutput['profile']): PacketEncoder {
  const trackEncoders: TrackEncoder[] = [];

  async function stopEncoding(): Promise<void> {
    for (const trackEncoder of trackEncoders.splice(0)) trackEncoder.closeEncoder();
  }

  source.addFrameListener((frame) => trackEncoders.forEach((trackEncoder) => trackEncoder.encodeFrame(frame)));
  source.addSessionEndListener(stopEncoding);

  return {
    async startEncoding(options, listener) {
      const { resolution, isAudioEnabled } = requireOutput(source, profile);
      trackEncoders.push(createSimulatedVideoEncoder(CLIP_SIZES[resolution], options, listener));
      if (isAudioEnabled) trackEncoders.push(createSimulatedMicrophone(listener));
    },
    stopEncoding,
  };
}

/** The browser has no recorder with the phone's behaviour, so this one is the app's clip writer with no pre-roll. */
function createSimulatedRecorder(source: EncodingSource): VideoRecorder {
  const packetEncoder = createSimulatedPacketEncoder(source, 'video');
  return {
    fileExtension: 'mp4',
    async startRecording(path, onEnded) {
      const onFailure = (cause: unknown): void => onEnded(new Error('The simulated encoder failed', { cause }));
      const encoder = createPrerollEncoder({ packetEncoder, getPrerollSeconds: () => 0, onFailure });
      encoder.startEncoder(requireOutput(source, 'video'));
      const { stream } = await waitForState(encoder.store, (state) => !state.isStarting);
      if (stream === null) throw new Error('The simulated encoder did not start');
      const written = writeClip(source, {
        path,
        isFragmented: false,
        stream,
        mountRotation: source.getRotation(),
        startUs: findClipStartUs(stream, 0),
        lastUs: Infinity,
        stopped: waitForState(encoder.store, (state) => state.stream === null),
      });
      written.catch(onEnded);
      return {
        async stopRecording() {
          encoder.stopEncoder();
          await written;
        },
      };
    },
  };
}

/** Encodes the simulated camera's frames as H.264, with Opus audio, through WebCodecs. */
export function createSimulatedEncoding(
  source: EncodingSource,
): Pick<CameraServices, 'packetEncoder' | 'videoRecorder'> {
  return {
    packetEncoder: createSimulatedPacketEncoder(source, 'preroll'),
    videoRecorder: createSimulatedRecorder(source),
  };
}
