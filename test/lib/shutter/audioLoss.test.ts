import { createShutterFixture } from '@/test/support/createShutterFixture';

const MESSAGE = 'The microphone is not available, so sound is missing from this clip.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function failMicrophoneAfter({ packetEncoder }, delayMs) {
  const startEncoding = packetEncoder.startEncoding.getMockImplementation();
  const failsAtMs = Date.now() + delayMs;
  const isWorking = () => Date.now() < failsAtMs;
  packetEncoder.startEncoding.mockImplementation((options, listener) =>
    startEncoding(options, {
      ...listener,
      onAudioFormat: (format) => isWorking() && listener.onAudioFormat(format),
      onPacket: (packet) => (packet.kind !== 'audio' || isWorking()) && listener.onPacket(packet),
    }),
  );
}

/** Taps 2 s after the encoder has started. */
async function recordClip({ settings, tapShutter }) {
  settings.updateSettings({ prerollSeconds: 5, prerollOutput: 'clip' });
  await jest.advanceTimersByTimeAsync(2000);
  const completion = tapShutter();
  await jest.advanceTimersByTimeAsync(3100);
  return completion;
}

it.each([
  ['never starts', 0],
  ['stops during the clip', 3000],
])('saves the clip and warns when the microphone %s', async (_description, delayMs) => {
  const fixture = await createShutterFixture();
  failMicrophoneAfter(fixture, delayMs);

  expect(await recordClip(fixture)).toMatchObject([{ durationMs: 5000 }]);
  expect(fixture.listMessages()).toEqual([MESSAGE]);
});

it.each(['granted', 'denied'])('does not warn about a working microphone whose access is %s', async (microphone) => {
  const fixture = await createShutterFixture();
  fixture.fakePermissions.store.setState({ microphone });
  await fixture.permissions.refreshStatuses();

  await recordClip(fixture);

  expect(fixture.listMessages()).toEqual([]);
});
