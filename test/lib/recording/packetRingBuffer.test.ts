import fc from 'fast-check';

import { PacketRingBuffer } from '@/lib/recording/packetRingBuffer';
import { createVideoPacket } from '@/test/fakes/encodedPackets';

function createFilledRing(frameCount, retentionUs) {
  const ring = new PacketRingBuffer();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    ring.addPacket(createVideoPacket(frameIndex), retentionUs);
  }
  return ring;
}

it('keeps video back to the last key frame before the retention', () => {
  const ring = createFilledRing(310, 2e6);

  expect(ring.listVideoPackets(0)[0]).toMatchObject({ kind: 'video-key', timestampUs: 8e6 });
});

it.each([
  [1.2e6, 1e6],
  [1.3e6, 1.5e6],
  [60e6, 2.5e6],
])('lists video for startUs %i from the key frame at %i', (startUs, expectedUs) => {
  expect(createFilledRing(90, 5e6).listVideoPackets(startUs)[0].timestampUs).toBe(expectedUs);
});

it('drops delta frames that arrive before any key frame', () => {
  const ring = new PacketRingBuffer();

  ring.addPacket(createVideoPacket(7), 2e6);

  expect(ring.listVideoPackets(0)).toEqual([]);
});

it('stays bounded and starts on a key frame for any packet timing, size and retention', () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('video-key', 'video-delta', 'video-delta', 'audio'),
    repeatCount: fc.integer({ min: 1, max: 40 }),
    intervalUs: fc.integer({ min: 1000, max: 200_000 }),
    sizeBytes: fc.integer({ min: 1, max: 3e6 }),
    retentionUs: fc.constantFrom(2e6, 5e6, 10e6),
  });

  const property = fc.property(fc.array(stepArbitrary, { minLength: 30 }), (steps) => {
    const ring = new PacketRingBuffer();
    let timestampUs = 0;
    for (const { kind, repeatCount, intervalUs, sizeBytes, retentionUs } of steps) {
      for (let count = 0; count < repeatCount; count++) {
        timestampUs += intervalUs;
        ring.addPacket({ kind, timestampUs, data: { length: sizeBytes } }, retentionUs);
      }

      const videoPackets = ring.listVideoPackets(0);
      const keyFrames = videoPackets.filter((packet) => packet.kind === 'video-key');
      expect(videoPackets[0]).toBe(keyFrames[0]);
      expect(videoPackets.reduce((sum, packet) => sum + packet.data.length, 0)).toBeLessThanOrEqual(66e6);
      if (kind === 'audio') {
        expect(timestampUs - ring.listAudioPackets()[0].timestampUs).toBeLessThanOrEqual(retentionUs + 1.5e6);
      } else {
        expect(
          keyFrames.filter((packet) => packet.timestampUs <= timestampUs - retentionUs).length,
        ).toBeLessThanOrEqual(1);
      }
    }
  });

  fc.assert(property, { seed: 5, numRuns: 50 });
});
