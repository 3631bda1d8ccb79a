import { createCanvas } from '@napi-rs/canvas';
import { EncodedPacketSink } from 'mediabunny';

import { rotateSize } from '@/lib/geometry/rotation';
import { withClipInput } from '@/lib/recording/clipInput';
import { withClipOutput } from '@/lib/recording/clipOutput';
import { muxPackets } from '@/lib/recording/muxPackets';
import { CLIP_SIZES } from '@/lib/services/cameraSession';

import {
  AAC_FORMAT,
  AUDIO_PACKET_DURATION_US,
  createFrameLabel,
  createVideoPacket,
  readFrameIndex,
  SILENT_AAC_FRAME,
  VIDEO_FORMAT,
} from './encodedPackets';

const FRAME_DURATION_MS = 1000 / 30;
const POLL_INTERVAL_MS = 20;
const FRAME_JPEG = createCanvas(18, 32).encodeSync('jpeg');

function requireOutput(fakeCamera, expectedProfile) {
  const output = fakeCamera.state.configuration?.output;
  if (output?.profile !== expectedProfile) {
    throw new Error(`profile must be ${expectedProfile}, received ${output?.profile}`);
  }
  return output;
}

/** The declared size is that of the requested resolution, although the coded pictures are 64 x 36. */
function getVideoFormat({ resolution }) {
  return { ...VIDEO_FORMAT, size: rotateSize(CLIP_SIZES[resolution], 90) };
}

function createFakePacketEncoder(fakeCamera, getTimestampMs) {
  const state = { listener: null, intervalId: undefined };

  function stopEncoding() {
    clearInterval(state.intervalId);
    state.listener = null;
  }

  async function startEncoding(_options, listener) {
    const output = requireOutput(fakeCamera, 'preroll');
    const startUs = getTimestampMs() * 1000;
    const getFrameUs = (frameIndex) => startUs + Math.round(frameIndex * FRAME_DURATION_MS * 1000);
    const getAudioUs = (audioIndex) => startUs + Math.round(audioIndex * AUDIO_PACKET_DURATION_US);
    let frameIndex = 0;
    let audioIndex = 0;

    function emitDuePackets() {
      for (; getFrameUs(frameIndex) <= getTimestampMs() * 1000; frameIndex++) {
        listener.onPacket(createVideoPacket(frameIndex, getFrameUs(frameIndex)));
      }
      for (; output.isAudioEnabled && getAudioUs(audioIndex) <= getTimestampMs() * 1000; audioIndex++) {
        listener.onPacket({ kind: 'audio', timestampUs: getAudioUs(audioIndex), data: SILENT_AAC_FRAME });
      }
    }

    state.listener = listener;
    state.intervalId = setInterval(emitDuePackets, POLL_INTERVAL_MS);
    listener.onVideoFormat(getVideoFormat(output));
    if (output.isAudioEnabled) listener.onAudioFormat(AAC_FORMAT);
    emitDuePackets();
  }

  fakeCamera.addSessionEndListener(stopEncoding);
  return {
    startEncoding: jest.fn(startEncoding),
    stopEncoding: jest.fn(async () => stopEncoding()),
    isEncoding: () => state.listener !== null,
    emitError: (error) => state.listener?.onError(error),
  };
}

function createFakeVideoRecorder(fakeCamera, fileSystem) {
  let openRecording = null;

  async function startRecording(path, onEnded) {
    const videoFormat = getVideoFormat(requireOutput(fakeCamera, 'video'));
    if (openRecording !== null) throw new Error('startRecording was called while a recording was open');
    const startedAtMs = Date.now();
    let written = null;

    function writeFile() {
      openRecording = null;
      const frameCount = Math.max(1, Math.round((Date.now() - startedAtMs) / FRAME_DURATION_MS));
      let frameIndex = 0;
      const readPacket = async () => (frameIndex < frameCount ? createVideoPacket(frameIndex++) : null);
      return withClipOutput({ fileSystem }, { path, isFragmented: false }, (output) =>
        muxPackets(output, { videoFormat, audioFormat: null, mountRotation: 0, startUs: 0, readPacket }),
      );
    }

    openRecording = { onEnded };
    return { stopRecording: async () => void (await (written ??= writeFile())) };
  }

  function endRecording(error) {
    const recording = openRecording;
    openRecording = null;
    recording?.onEnded(error);
  }

  fakeCamera.addSessionEndListener(() => endRecording(null));
  return {
    fileExtension: 'mp4',
    startRecording: jest.fn(startRecording),
    isRecording: () => openRecording !== null,
    endRecording,
  };
}

/** Returns a JPEG whose comment segment has the label of the packet that is shown at `timeS`. */
function readFrameJpeg(fileSystem, path, timeS) {
  return withClipInput(fileSystem, path, async ({ videoTrack }) => {
    const packet = await new EncodedPacketSink(videoTrack).getPacket(timeS);
    const label = createFrameLabel(readFrameIndex(packet.data));
    return Uint8Array.of(0xff, 0xd8, 0xff, 0xfe, 0, label.length + 2, ...label, ...FRAME_JPEG.subarray(2));
  });
}

/**
 * Encoding services for `fakeCamera`, on real H.264 and AAC packets. Use Jest fake timers: the encoder emits 30 frames
 * for each second that they advance. `getTimestampMs` reads the camera clock, which starts at 0.
 */
export function createFakeEncoding({ fakeCamera, fileSystem }) {
  const createdAtMs = Date.now();
  const getTimestampMs = () => Date.now() - createdAtMs;
  return {
    packetEncoder: { ...createFakePacketEncoder(fakeCamera, getTimestampMs), getTimestampMs },
    videoRecorder: createFakeVideoRecorder(fakeCamera, fileSystem),
    videoFrameExtractor: {
      openVideo: jest.fn(async (path) => ({
        readFrameJpeg: (timeS) => readFrameJpeg(fileSystem, path, timeS),
        closeVideo: () => {},
      })),
    },
  };
}
