import { CENTER_BIRD, createTrackingFixture, RIGHT_BIRD } from '@/test/support/createTrackingFixture';

const RIGHT_BIRD_CENTER = { x: 0.76, y: 0.5 };

function createPair(centerConfidence, rightConfidence) {
  return {
    birds: [CENTER_BIRD, RIGHT_BIRD],
    detections: [
      { box: CENTER_BIRD, confidence: centerConfidence },
      { box: RIGHT_BIRD, confidence: rightConfidence },
    ],
  };
}

describe('one bird', () => {
  it('shows a confident detection on the next frame', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();

    await playFrames(2, { birds: [CENTER_BIRD] });

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.9);
  });

  it('never shows a detection that stays weak in closer crops', async () => {
    const { playFrames, tracking } = await createTrackingFixture();
    const listener = jest.fn();
    tracking.store.subscribe(listener);

    await playFrames(30, { birds: [CENTER_BIRD], detections: [{ box: CENTER_BIRD, confidence: 0.3 }] });

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a detection outside the eyepiece circle', async () => {
    const { playFrames, tracking } = await createTrackingFixture({ circle: { cx: 0.5, cy: 0.5, r: 0.45 } });

    await playFrames(10, { birds: [{ x: 0.05, y: 0.17, width: 0.12, height: 0.1 }] });

    expect(tracking.getTrack()).toBeNull();
  });

  it.each([30, 60])('follows a moving bird without detections at %i fps', async (frameRate) => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();
    await playFrames(10, { birds: [CENTER_BIRD] }, frameRate);
    const getBird = (frameIndex) => ({ ...CENTER_BIRD, x: 0.4 + 0.01 * frameIndex });

    await playFrames(21, (frameIndex) => ({ birds: [getBird(frameIndex)], detections: [] }), frameRate);

    expect(getTrackOverlap({ ...CENTER_BIRD, x: 0.6 })).toBeGreaterThan(0.8);
  });

  it('follows a hop that does not overlap the previous box', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();
    await playFrames(10, { birds: [CENTER_BIRD] });

    await playFrames(12, { birds: [RIGHT_BIRD] });

    expect(getTrackOverlap(RIGHT_BIRD)).toBeGreaterThan(0.7);
  });

  it('applies a late detection to where the bird is now', async () => {
    const { playFrames, getTrackOverlap, detector } = await createTrackingFixture();
    await playFrames(2, { birds: [CENTER_BIRD] });
    const detectAtOnce = detector.detect.getMockImplementation();
    let deliverResult;
    detector.detect.mockImplementation(() => {
      const result = detectAtOnce();
      return new Promise((resolve) => (deliverResult = () => resolve(result)));
    });
    await playFrames(9, (frameIndex) => ({ birds: [{ ...CENTER_BIRD, y: 0.4 - 0.04 * frameIndex }] }));

    deliverResult();
    await playFrames(2, { birds: [{ ...CENTER_BIRD, y: 0.08 }] });

    expect(getTrackOverlap({ ...CENTER_BIRD, y: 0.08 })).toBeGreaterThan(0.8);
  });

  it('hides the box within half a second of a take-off', async () => {
    const { playFrames, tracking } = await createTrackingFixture();
    await playFrames(10, { birds: [CENTER_BIRD] });

    await playFrames(15, {});

    expect(tracking.getTrack()).toBeNull();
  });

  it('follows a bird out of the frame without sampling outside it', async () => {
    const { playFrames, tracking } = await createTrackingFixture();

    await playFrames(45, (frameIndex) => ({ birds: [{ ...CENTER_BIRD, x: 0.4 + 0.03 * frameIndex }] }));

    expect(tracking.getTrack()).toBeNull();
  });
});

describe('two birds', () => {
  it('starts on the one with the higher confidence', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();

    await playFrames(4, createPair(0.8, 0.9));

    expect(getTrackOverlap(RIGHT_BIRD)).toBeGreaterThan(0.8);
  });

  it('stays on its bird when the neighbour scores higher', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();
    await playFrames(6, createPair(0.9, 0.8));

    await playFrames(45, createPair(0.4, 0.99));

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.8);
  });

  it('returns to its bird, not the neighbour, after an occlusion of 0.8 s', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();
    await playFrames(20, createPair(0.9, 0.8));

    await playFrames(24, { birds: [RIGHT_BIRD] });
    await playFrames(6, createPair(0.7, 0.9));

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.8);
  });

  it('moves to the bird that is tapped', async () => {
    const { playFrames, getTrackOverlap, tracking } = await createTrackingFixture();
    await playFrames(6, createPair(0.99, 0.6));

    tracking.selectBirdAt(RIGHT_BIRD_CENTER);
    await playFrames(10, createPair(0.99, 0.6));

    expect(getTrackOverlap(RIGHT_BIRD)).toBeGreaterThan(0.8);
  });

  it('keeps its bird when there is none at the tap', async () => {
    const { playFrames, getTrackOverlap, tracking } = await createTrackingFixture();
    await playFrames(6, createPair(0.9, 0.8));

    tracking.selectBirdAt({ x: 0.8, y: 0.1 });
    await playFrames(20, createPair(0.8, 0.9));

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.8);
  });

  it('leaves an object that scored high only once for a bird that arrives', async () => {
    const { playFrames, getTrackOverlap } = await createTrackingFixture();
    await playFrames(1, { birds: [CENTER_BIRD] });
    await playFrames(20, { birds: [CENTER_BIRD], detections: [{ box: CENTER_BIRD, confidence: 0.25 }] });

    await playFrames(15, createPair(0.25, 0.9));

    expect(getTrackOverlap(RIGHT_BIRD)).toBeGreaterThan(0.8);
  });
});
