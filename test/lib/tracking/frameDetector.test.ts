import { FULL_FRAME } from '@/lib/geometry/rect';
import { createNotifier } from '@/lib/notices/notifier';
import { createFrameDetector } from '@/lib/tracking/frameDetector';

const SPANNING_BOX = { x: 0.25, y: 0, width: 0.5, height: 1 };
const INNER_BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

function detectBirds(detection) {
  const detect = createFrameDetector({ detect: async () => [detection] }, createNotifier());
  return detect({ request: { region: FULL_FRAME, rotation: 0 }, rgb: new Uint8Array() });
}

it('drops a weak detection that spans its crop', async () => {
  await expect(detectBirds({ box: SPANNING_BOX, confidence: 0.45 })).resolves.toEqual([]);
});

it('keeps a confident detection that spans its crop', async () => {
  await expect(detectBirds({ box: SPANNING_BOX, confidence: 0.9 })).resolves.toHaveLength(1);
});

it('keeps a weak detection inside its crop', async () => {
  await expect(detectBirds({ box: INNER_BOX, confidence: 0.2 })).resolves.toHaveLength(1);
});
