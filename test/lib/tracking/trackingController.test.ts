import { waitForState } from '@/lib/events/store';
import { CENTER_BIRD, createTrackingFixture, RIGHT_BIRD } from '@/test/support/createTrackingFixture';

describe('sideways mounting', () => {
  const UPRIGHT_BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.25 };

  it.each([
    [0, { x: 0.1, y: 0.2, width: 0.3, height: 0.25 }],
    [90, { x: 0.2, y: 0.6, width: 0.25, height: 0.3 }],
    [180, { x: 0.6, y: 0.55, width: 0.3, height: 0.25 }],
    [270, { x: 0.55, y: 0.1, width: 0.25, height: 0.3 }],
  ])('maps a box in the upright input to the frame at a rotation of %i', async (rotation, expectedBox) => {
    const { playFrames, getTrackOverlap, detector, fakeCamera } = await createTrackingFixture();
    fakeCamera.emitRotation(rotation);
    detector.detect.mockResolvedValueOnce([{ box: UPRIGHT_BOX, confidence: 0.9 }]);

    await playFrames(2, { birds: [expectedBox], rotation });

    expect(getTrackOverlap(expectedBox)).toBeGreaterThan(0.9);
  });
});

describe('camera changes', () => {
  it('keeps the box on the bird through a zoom, before any new detection', async () => {
    const { playFrames, getTrackOverlap, camera } = await createTrackingFixture();
    await playFrames(6, { birds: [RIGHT_BIRD] });
    const zoomedBird = { x: 0.7, y: 0.375, width: 0.25, height: 0.25 };

    camera.setZoom(1.25);
    await playFrames(1, { birds: [zoomedBird], detections: [] });

    expect(getTrackOverlap(zoomedBird)).toBeGreaterThan(0.85);
  });

  it('ends the track when a zoom moves the bird out of the frame', async () => {
    const { playFrames, tracking, camera } = await createTrackingFixture();
    await playFrames(6, { birds: [RIGHT_BIRD] });

    camera.setZoom(8);
    await playFrames(1, {});

    expect(tracking.getTrack()).toBeNull();
  });

  it('resumes the track after a profile change', async () => {
    const { playFrames, getTrackOverlap, camera } = await createTrackingFixture();
    await playFrames(6, { birds: [CENTER_BIRD] });

    await camera.setOutput({ profile: 'video', resolution: '1080', isAudioEnabled: false });
    await playFrames(1, { birds: [CENTER_BIRD], detections: [] });

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.85);
  });

  it('ends the track when the lens changes', async () => {
    const { playFrames, tracking, camera } = await createTrackingFixture();
    await playFrames(6, { birds: [CENTER_BIRD] });

    camera.selectLens('tele');
    await waitForState(camera.store, (state) => state.lens === 'tele');
    await playFrames(1, { birds: [CENTER_BIRD], detections: [] });

    expect(tracking.getTrack()).toBeNull();
  });
});

describe('the detection switch and the watch zone', () => {
  it('removes the box at once when detection is switched off', async () => {
    const { playFrames, tracking } = await createTrackingFixture();
    await playFrames(4, { birds: [CENTER_BIRD] });
    const listener = jest.fn();
    tracking.addTrackListener(listener);

    tracking.setEnabled(false);

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ track: null })]]);
  });

  it('does not track a bird outside the watch zone', async () => {
    const { playFrames, tracking } = await createTrackingFixture();
    await playFrames(4, { birds: [CENTER_BIRD] });

    tracking.setWatchZone({ region: { x: 0.6, y: 0.3, width: 0.4, height: 0.4 }, hasMotion: true, motionBounds: null });
    await playFrames(10, { birds: [CENTER_BIRD] });

    expect(tracking.getTrack()).toBeNull();
  });
});

describe('failures', () => {
  it('reports a model that fails to load', async () => {
    const { tracking, notices } = await createTrackingFixture({
      loadDetector: () => Promise.reject(new Error('load')),
    });

    expect(tracking.store.getState().modelStatus).toBe('failed');
    expect(notices).toMatchObject([{ message: 'Bird detection could not start. Tap to focus instead.' }]);
  });

  it('resumes, after one notice, when the detector has thrown for 100 frames', async () => {
    const { playFrames, getTrackOverlap, detector, notices } = await createTrackingFixture();
    const workingDetect = detector.detect.getMockImplementation();
    detector.detect.mockImplementation(() => {
      throw new Error('inference failed');
    });
    await playFrames(100, { birds: [CENTER_BIRD] });

    detector.detect.mockImplementation(workingDetect);
    await playFrames(30, { birds: [CENTER_BIRD] });

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.7);
    expect(notices).toHaveLength(1);
  });

  it('resumes when the sampler has thrown for 100 frames', async () => {
    const { playFrames, getTrackOverlap, fakeCamera } = await createTrackingFixture();
    const sampleRegion = () => {
      throw new Error('sampling failed');
    };
    for (let frameIndex = -100; frameIndex < 0; frameIndex++) {
      const frame = { size: { width: 270, height: 360 }, timestampMs: frameIndex * 33, sampleRegion };
      expect(() => fakeCamera.emitFrame(frame)).toThrow('sampling failed');
    }

    await playFrames(2, { birds: [CENTER_BIRD] });

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.9);
  });

  it('asks again for a detector input whose frame failed in a later analysis', async () => {
    const { playFrames, getTrackOverlap, frames } = await createTrackingFixture();
    frames.updateRequest({ sharpness: { subject: 'bird', region: { x: 2, y: 2, width: 1, height: 1 } } });
    await expect(playFrames(1, { birds: [CENTER_BIRD] })).rejects.toThrow('region must be');

    frames.updateRequest({ sharpness: null });
    await playFrames(3, { birds: [CENTER_BIRD] });

    expect(getTrackOverlap(CENTER_BIRD)).toBeGreaterThan(0.9);
  });
});
