import { INITIAL_AUTOFOCUS, updateFocus } from '@/lib/focus/updateFocus';
import { CENTER_BIRD, createTrackingFixture, RIGHT_BIRD } from '@/test/support/createTrackingFixture';

const RIGHT_BIRD_CENTER = { x: expect.closeTo(0.76, 1), y: expect.closeTo(0.5, 1) };
const TAP_POINT = { x: 0.8, y: 0.1 };

/** Returns the effects of one box a frame at 30 fps. */
function listEffects(boxes) {
  let autofocus = INITIAL_AUTOFOCUS;
  return boxes.flatMap((box, frameIndex) => {
    const result = updateFocus(autofocus, { timestampMs: (frameIndex * 1000) / 30, track: { box } }, null);
    autofocus = result.autofocus;
    return result.effect ?? [];
  });
}

describe('following the box', () => {
  it.each([0.05, 0.4])('sends one request for 150 boxes of size %d with 1%% jitter', (size) => {
    const boxes = Array.from({ length: 150 }, (_, index) => {
      const jitter = index % 2 === 0 ? 0.01 : -0.01;
      return { x: 0.3 + jitter, y: 0.3 - jitter, width: size, height: size };
    });

    expect(listEffects(boxes)).toHaveLength(1);
  });

  it('sends three requests a second for a box that never stops', () => {
    const boxes = Array.from({ length: 30 }, (_, index) => ({ x: 0.03 * index, y: 0.4, width: 0.1, height: 0.1 }));

    expect(listEffects(boxes)).toHaveLength(3);
  });

  it('focuses on the centre of the box', async () => {
    const { playFrames, focusControl } = await createTrackingFixture();

    await playFrames(10, { birds: [RIGHT_BIRD] });

    expect(focusControl.focusAtPoint.mock.calls).toEqual([[RIGHT_BIRD_CENTER]]);
  });

  it('shows no error for a cancelled request', async () => {
    const { playFrames, focusControl, notices } = await createTrackingFixture();
    focusControl.focusAtPoint.mockRejectedValue(new Error('cancelled'));

    await playFrames(4, { birds: [RIGHT_BIRD] });

    expect(focusControl.focusAtPoint).toHaveBeenCalled();
    expect(notices).toEqual([]);
  });
});

describe('a lost box', () => {
  async function createLostBoxFixture() {
    const fixture = await createTrackingFixture();
    await fixture.playFrames(4, { birds: [CENTER_BIRD] });
    while (fixture.tracking.getTrack() !== null) await fixture.playFrames(1, {});
    fixture.focusControl.focusAtPoint.mockClear();
    return fixture;
  }

  it('leaves the focus alone for the first second', async () => {
    const { playFrames, focusControl } = await createLostBoxFixture();

    await playFrames(27, {});

    expect(focusControl.holdFocus).not.toHaveBeenCalled();
    expect(focusControl.focusAtPoint).not.toHaveBeenCalled();
  });

  it('holds the lens, once, after a second', async () => {
    const { playFrames, focusControl, focus } = await createLostBoxFixture();

    await playFrames(35, {});

    expect(focusControl.holdFocus).toHaveBeenCalledTimes(1);
    expect(focus.store.getState().isHeld).toBe(true);
  });

  it('resumes autofocus when a bird returns to the same point', async () => {
    const { playFrames, focusControl, focus } = await createLostBoxFixture();
    await playFrames(35, {});

    await playFrames(10, { birds: [CENTER_BIRD] });

    expect(focusControl.focusAtPoint).toHaveBeenCalledTimes(1);
    expect(focus.store.getState().isHeld).toBe(false);
  });

  it('returns to the rest point instead of holding', async () => {
    const { playFrames, focusControl, focus } = await createTrackingFixture();
    await playFrames(4, { birds: [CENTER_BIRD] });
    focus.setRestPoint({ x: 0.6, y: 0.7 });

    await playFrames(50, {});

    expect(focusControl.focusAtPoint).toHaveBeenLastCalledWith({ x: 0.6, y: 0.7 });
    expect(focusControl.holdFocus).not.toHaveBeenCalled();
  });

  it('does not hold the lens because detection was switched off and on', async () => {
    const { playFrames, focusControl, tracking } = await createTrackingFixture();
    await playFrames(4, { birds: [CENTER_BIRD] });

    tracking.setEnabled(false);
    await playFrames(60, {});
    tracking.setEnabled(true);
    await playFrames(2, {});

    expect(focusControl.holdFocus).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  it('focuses there with detection off', async () => {
    const { focus, focusControl } = await createTrackingFixture({ settings: { detectionDefault: false } });

    focus.handlePreviewTap(TAP_POINT);

    expect(focusControl.focusAtPoint.mock.calls).toEqual([[TAP_POINT]]);
  });

  it.each([
    ['keeps the focus from a track elsewhere for 1 s', 30, TAP_POINT],
    ['gives the focus back to the track after 2 s', 65, RIGHT_BIRD_CENTER],
  ])('%s', async (_, frameCount, expectedPoint) => {
    const { playFrames, focus, focusControl } = await createTrackingFixture();
    await playFrames(4, { birds: [RIGHT_BIRD] });

    focus.handlePreviewTap(TAP_POINT);
    await playFrames(frameCount, { birds: [RIGHT_BIRD] });

    expect(focusControl.focusAtPoint).toHaveBeenLastCalledWith(expectedPoint);
  });
});
