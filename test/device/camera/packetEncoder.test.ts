import '@/test/fakes/phone/mockCameraPackages';

import { createRunningDeviceCamera, PHOTO_OUTPUT, PREROLL_OUTPUT } from '@/test/support/createDeviceCameraFixture';

const SLEEP_DURATION_US = 3_600_000_000;

const createBuffer = (...bytes) => new Uint8Array(bytes).buffer;

async function startEncoding() {
  const camera = await createRunningDeviceCamera('android', { output: PREROLL_OUTPUT });
  const listener = { onVideoFormat: jest.fn(), onAudioFormat: jest.fn(), onPacket: jest.fn(), onError: jest.fn() };
  await camera.packetEncoder.startEncoding({ bitRate: 45e6, keyFrameIntervalS: 0.5 }, listener);
  return { ...camera, listener, encoder: camera.phone.encoder, frameClockUs: performance.now() * 1000 };
}

it("creates the encoder for the profile's resolution and audio", async () => {
  const { phone } = await startEncoding();

  expect(phone.createEncoder).toHaveBeenCalledWith({ width: 2160, height: 3840, frameRate: 30, isAudioEnabled: true });
});

it('converts the video format', async () => {
  const { encoder, listener } = await startEncoding();
  const parameterSets = { sequenceParameterSet: createBuffer(0x67, 1), pictureParameterSet: createBuffer(0x68) };

  encoder.listener.onVideoFormat({ width: 3840, height: 2160, rotation: 90, ...parameterSets });

  expect(listener.onVideoFormat).toHaveBeenCalledWith({
    size: { width: 3840, height: 2160 },
    rotation: 90,
    sequenceParameterSet: new Uint8Array([0x67, 1]),
    pictureParameterSet: new Uint8Array([0x68]),
  });
});

it.each([
  ['aac', createBuffer(0x11, 0x88), new Uint8Array([0x11, 0x88])],
  ['pcm-s16', undefined, null],
])('converts the %s audio format', async (codec, audioSpecificConfig, description) => {
  const { encoder, listener } = await startEncoding();

  encoder.listener.onAudioFormat({ codec, sampleRate: 48_000, channelCount: 1, audioSpecificConfig });

  expect(listener.onAudioFormat).toHaveBeenCalledWith({ codec, sampleRate: 48_000, channelCount: 1, description });
});

it("moves each track from its own clock to the frames' clock", async () => {
  const { encoder, listener, frameClockUs } = await startEncoding();
  const uptimeUs = frameClockUs - SLEEP_DURATION_US;
  encoder.readClocksUs.mockReturnValue([uptimeUs, frameClockUs]);

  encoder.listener.onPacket({ kind: 'video-key', timestampUs: frameClockUs - 20_000, data: createBuffer(1) });
  encoder.listener.onPacket({ kind: 'audio', timestampUs: uptimeUs - 10_000, data: createBuffer(2) });

  expect(listener.onPacket.mock.calls).toEqual([
    [{ kind: 'video-key', timestampUs: frameClockUs - 20_000, data: new Uint8Array([1]) }],
    [{ kind: 'audio', timestampUs: frameClockUs - 10_000, data: new Uint8Array([2]) }],
  ]);
});

it('reports a native failure as an Error', async () => {
  const { encoder, listener } = await startEncoding();

  encoder.listener.onError('codec reclaimed');

  expect(listener.onError).toHaveBeenCalledWith(new Error('codec reclaimed'));
});

it('drops a packet that arrives after stopEncoding', async () => {
  const { packetEncoder, encoder, listener } = await startEncoding();

  await packetEncoder.stopEncoding();
  encoder.listener.onPacket({ kind: 'video-delta', timestampUs: 0, data: createBuffer(1) });

  expect(listener.onPacket).not.toHaveBeenCalled();
});

it('stops the encoder when the session is reconfigured', async () => {
  const { startSession, encoder } = await startEncoding();

  await startSession({ output: PHOTO_OUTPUT });

  expect(encoder.stopEncoding).toHaveBeenCalledTimes(1);
});
