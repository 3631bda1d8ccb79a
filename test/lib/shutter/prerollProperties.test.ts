import fc from 'fast-check';

import {
  AAC_FORMAT,
  AUDIO_PACKET_DURATION_US,
  createVideoPacket,
  PCM_FORMAT,
  VIDEO_FORMAT,
} from '@/test/fakes/encodedPackets';
import { createShutterFixture } from '@/test/support/createShutterFixture';
import { createRange, readClipPackets } from '@/test/support/readClipPackets';

const FRAME_DURATION_S = 1 / 30;

const timingArbitrary = fc.record({
  clockOriginUs: fc.integer({ min: 0, max: 1e12 }),
  frameIntervalUs: fc.integer({ min: 33_000, max: 50_000 }),
  jitterUs: fc.array(fc.integer({ min: 0, max: 8000 }), { minLength: 7, maxLength: 7 }),
  videoLatencyUs: fc.integer({ min: 0, max: 200_000 }),
  audioLatencyUs: fc.integer({ min: 0, max: 200_000 }),
  audioStartUs: fc.integer({ min: 0, max: 300_000 }),
  deliveryIntervalMs: fc.integer({ min: 30, max: 150 }),
  audioFormat: fc.constantFrom(AAC_FORMAT, PCM_FORMAT),
});

const ACTIONS = {
  tap: ({ tapShutter }) => tapShutter(),
  longPress: ({ shutter }) => shutter.startRecording('manual').completion,
  memoryPressure: ({ deviceHealth }) => deviceHealth.emitMemoryPressure(),
  seriousHeat: ({ deviceHealth }) => deviceHealth.setThermalState('serious'),
  nominalHeat: ({ deviceHealth }) => deviceHealth.setThermalState('nominal'),
};

const stepsArbitrary = fc.array(
  fc.record({ delayMs: fc.integer({ min: 0, max: 4000 }), action: fc.constantFrom(...Object.keys(ACTIONS)) }),
  { maxLength: 5 },
);

beforeEach(() => jest.useFakeTimers());

function getFrameUs(timing, frameIndex) {
  return frameIndex * timing.frameIntervalUs + timing.jitterUs[frameIndex % 7];
}

/** Each audio packet starts with its own time, so that the time can be read back from the clip. */
function startTimedEncoder(timing, listener) {
  const startedAtMs = Date.now();
  const getAudioUs = (index) =>
    Math.round(timing.audioStartUs + index * AUDIO_PACKET_DURATION_US + timing.jitterUs[index % 7]);
  let frameIndex = 0;
  let audioIndex = 0;
  listener.onVideoFormat(VIDEO_FORMAT);
  return setInterval(() => {
    const elapsedUs = (Date.now() - startedAtMs) * 1000;
    for (; getFrameUs(timing, frameIndex) + timing.videoLatencyUs <= elapsedUs; frameIndex++) {
      listener.onPacket(createVideoPacket(frameIndex, timing.clockOriginUs + getFrameUs(timing, frameIndex)));
    }
    for (; getAudioUs(audioIndex) + timing.audioLatencyUs <= elapsedUs; audioIndex++) {
      if (audioIndex === 0) listener.onAudioFormat(timing.audioFormat);
      const data = new Uint8Array(timing.audioFormat === PCM_FORMAT ? 2048 : 4);
      new DataView(data.buffer).setUint32(0, getAudioUs(audioIndex));
      listener.onPacket({ kind: 'audio', timestampUs: timing.clockOriginUs + getAudioUs(audioIndex), data });
    }
  }, timing.deliveryIntervalMs);
}

/** Runs `steps` and a final tap. Returns the records of each press. */
async function runSteps(fixture, timing, steps) {
  let intervalId;
  fixture.packetEncoder.startEncoding.mockImplementation(
    async (_, listener) => (intervalId = startTimedEncoder(timing, listener)),
  );
  fixture.packetEncoder.stopEncoding.mockImplementation(async () => clearInterval(intervalId));
  fixture.settings.updateSettings({ prerollSeconds: 5, prerollOutput: 'clip', clipResolution: '4K' });
  const completions = [];
  for (const { delayMs, action } of [...steps, { delayMs: 2000, action: 'tap' }]) {
    await jest.advanceTimersByTimeAsync(delayMs);
    completions.push(ACTIONS[action](fixture));
  }
  await jest.advanceTimersByTimeAsync(4000);
  jest.clearAllTimers();
  return Promise.all(completions.filter(Boolean));
}

function assertForEachClip(checkClip) {
  const property = fc.asyncProperty(timingArbitrary, stepsArbitrary, async (timing, steps) => {
    const fixture = await createShutterFixture();
    for (const captures of await runSteps(fixture, timing, steps)) {
      expect(captures).not.toEqual([]);
      for (const capture of captures) checkClip(await readClipPackets(fixture.fileSystem, capture.mediaPath), timing);
    }
  });
  return fc.assert(property, { seed: 5, numRuns: 20 });
}

it('starts every clip on a key frame and drops no frame', async () => {
  await assertForEachClip(({ frameIndices }) => {
    expect(frameIndices[0] % 15).toBe(0);
    expect(frameIndices).toEqual(createRange(frameIndices[0], frameIndices.at(-1)));
  });
});

it('keeps audio within one frame of video', async () => {
  await assertForEachClip(({ frameIndices, videoPackets, audioPackets }, timing) => {
    const videoOffsetS = getFrameUs(timing, frameIndices.at(-1)) / 1e6 - videoPackets.at(-1).timestamp;
    const errorsS = audioPackets.map(
      ({ data, timestamp }) => Buffer.from(data).readUInt32BE() / 1e6 - timestamp - videoOffsetS,
    );

    expect(errorsS.length > 0 || frameIndices.length <= 15).toBe(true);
    expect(Math.max(...errorsS.map(Math.abs))).toBeLessThan(FRAME_DURATION_S);
  });
});
