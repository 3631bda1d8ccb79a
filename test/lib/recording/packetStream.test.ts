import { createPacketStream } from '@/lib/recording/packetStream';
import { createVideoPacket } from '@/test/fakes/encodedPackets';

const EPOCH_MS = 1_800_000_000_000;

/** Frames are taken 40 ms apart from camera time 0, and each arrives after its delay. */
function createStream(delaysMs) {
  jest.useFakeTimers();
  const stream = createPacketStream(() => 2);
  delaysMs.forEach((delayMs, frameIndex) => {
    jest.setSystemTime(EPOCH_MS + frameIndex * 40 + delayMs);
    stream.addPacket(createVideoPacket(frameIndex, frameIndex * 40_000));
  });
  return stream;
}

it('dates frames by the least delayed packet', () => {
  expect(createStream([30, 10, 300]).getEpochMs(80_000)).toBe(EPOCH_MS + 90);
});

it.each([
  ['before the first frame', -500, 0],
  ['within the buffer', 50, 50_000],
  ['just after the newest frame', 100, 80_000],
  ['while the encoder is behind', 500, 500_000],
  ['after a clock change of an hour', 3_600_000, 1_080_000],
])('converts a press %s to camera time', (_, elapsedMs, expectedUs) => {
  expect(createStream([0, 0, 0]).getTimestampUs(EPOCH_MS + elapsedMs)).toBe(expectedUs);
});

it('drops a packet with a non-monotonic timestamp', () => {
  const stream = createStream([]);

  for (const timestampUs of [20_000, 19_000, 41_000]) {
    stream.addPacket({ kind: 'audio', timestampUs, data: new Uint8Array(4) });
  }

  expect(stream.ring.listAudioPackets().map((packet) => packet.timestampUs)).toEqual([20_000, 41_000]);
});
