import { mapRegionRectToFrame } from '@/lib/geometry/rectTransforms';
import { invertRotation, rotateRect } from '@/lib/geometry/rotation';
import type { Notifier } from '@/lib/notices/notifier';
import type { Detection, Detector } from '@/lib/services/detector';

import type { DetectorInput } from './analyzeTracking';

const REPORTED_FAILURE_COUNT = 15;

const SPANNING_FRACTION = 0.9;
const MIN_SPANNING_CONFIDENCE = 0.7;

/** On a smooth background, the model takes the eyepiece's disc or a trunk that crosses the whole crop for a bird. */
function isBackground({ box, confidence }: Detection): boolean {
  return Math.max(box.width, box.height) >= SPANNING_FRACTION && confidence < MIN_SPANNING_CONFIDENCE;
}

/** Returns the birds of one crop, in frame space. It never rejects. */
export type FrameDetector = (input: DetectorInput) => Promise<Detection[]>;

/** A failed inference counts as one without a bird. Only a run of failures shows a notice. */
export function createFrameDetector(detector: Detector, notifier: Notifier): FrameDetector {
  let consecutiveFailureCount = 0;
  return async ({ request, rgb }) => {
    try {
      const detections = (await detector.detect(rgb)).filter((detection) => !isBackground(detection));
      consecutiveFailureCount = 0;
      return detections.map(({ box, confidence }) => ({
        box: mapRegionRectToFrame(rotateRect(box, invertRotation(request.rotation)), request.region),
        confidence,
      }));
    } catch (error) {
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === REPORTED_FAILURE_COUNT) {
        notifier.showError('Bird detection is not working. Tap to focus instead.', error);
      }
      return [];
    }
  };
}
