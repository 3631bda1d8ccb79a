import { computeArea, FULL_FRAME, intersectRects } from '@/lib/geometry/rect';
import { mapFrameRectToRegion } from '@/lib/geometry/rectTransforms';
import { rotateRect } from '@/lib/geometry/rotation';

/** The fraction of a bird that must be inside the crop for it to be detected. */
const MIN_VISIBLE_FRACTION = 0.5;

function detectInCrop(birds, { region, rotation }) {
  return birds
    .filter(({ box }) => computeArea(intersectRects(box, region)) >= MIN_VISIBLE_FRACTION * computeArea(box))
    .map(({ box, confidence = 0.9 }) => {
      const cropBox = mapFrameRectToRegion(box, region);
      return { box: rotateRect(intersectRects(cropBox, FULL_FRAME), rotation), confidence };
    })
    .sort((first, second) => second.confidence - first.confidence);
}

/**
 * A `Detector` that reports the birds given to `setBirds` (`{ box, confidence? }`, in frame space) wherever they fall in
 * the examined crop. Create it before the tracking controller, so that it sees each crop first.
 */
export function createScriptedDetector(frameSource) {
  let birds = [];
  let request = null;
  frameSource.addAnalysisListener(({ tracking }) => {
    request = tracking?.detectorInput?.request ?? request;
  });
  return {
    detect: jest.fn(async () => detectInCrop(birds, request)),
    setBirds: (nextBirds) => void (birds = nextBirds),
  };
}
