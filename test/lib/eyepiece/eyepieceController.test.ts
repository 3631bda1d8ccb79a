import { waitForState } from '@/lib/events/store';
import { WHOLE_FRAME_CIRCLE } from '@/lib/geometry/circle';
import { createOpticsFixture, VIDEO_OUTPUT } from '@/test/support/createOpticsFixture';
import {
  BLACK,
  createEyepieceScene,
  createTexturedScene,
  EYEPIECE_CIRCLE,
  matchCircle,
} from '@/test/support/eyepieceScenes';

const NO_VIGNETTE_NOTICE = { tone: 'info', message: 'No eyepiece circle in view. Metering the whole picture.' };
const MISALIGNED_CIRCLE = { cx: 0.4, cy: 0.55, r: 0.35 };

function getStoredCircles({ settings }) {
  return settings.store.getState().eyepieceCircle;
}

describe('a stored circle', () => {
  it('scales about the centre of the frame with the zoom', async () => {
    const { camera, eyepiece } = await createOpticsFixture();

    camera.setZoom(2);

    expect(eyepiece.store.getState().circle).toEqual(matchCircle({ cx: 0.56, cy: 0.42, r: 0.8 }));
  });

  it('stays on the eyepiece when the frame changes from 4:3 to 16:9', async () => {
    const { camera, eyepiece } = await createOpticsFixture({ eyepieceCircle: { wide: { cx: 0.65, cy: 0.4, r: 0.3 } } });

    await camera.setOutput(VIDEO_OUTPUT);

    expect(eyepiece.store.getState().circle).toEqual(matchCircle({ cx: 0.7, cy: 0.4, r: 0.4 }));
  });

  it('is not replaced without a request', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: { wide: MISALIGNED_CIRCLE } });

    fixture.sensor.runFrames(90);

    expect(getStoredCircles(fixture)).toEqual({ wide: MISALIGNED_CIRCLE });
  });
});

describe('on the first use of a lens', () => {
  it('finds and stores the circle within 1 s', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: {} });

    fixture.sensor.runFrames(30);

    expect(getStoredCircles(fixture)).toEqual({ wide: matchCircle(EYEPIECE_CIRCLE) });
  });

  it('keeps the circles of other lenses', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: { wide: MISALIGNED_CIRCLE } });

    fixture.camera.selectLens('tele');
    await waitForState(fixture.camera.store, (state) => state.lens === 'tele');
    fixture.sensor.runFrames(30);

    expect(getStoredCircles(fixture)).toEqual({ wide: MISALIGNED_CIRCLE, tele: matchCircle(EYEPIECE_CIRCLE) });
  });

  it('reports once that there is no vignette, and uses the whole frame', async () => {
    const { sensor, notices, eyepiece } = await createOpticsFixture({
      eyepieceCircle: {},
      scene: createTexturedScene(),
    });

    sensor.runFrames(180);

    expect(notices).toEqual([NO_VIGNETTE_NOTICE]);
    expect(eyepiece.store.getState().circle).toEqual(WHOLE_FRAME_CIRCLE);
  });

  it('stores no circle and shows no notice while frames are black', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: {}, scene: () => BLACK });

    fixture.sensor.runFrames(120);

    expect(getStoredCircles(fixture)).toEqual({});
    expect(fixture.notices).toEqual([]);
  });

  it('finds the circle when the phone goes on the scope later', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: {}, scene: createTexturedScene() });
    fixture.sensor.runFrames(120);

    fixture.sensor.scene = createEyepieceScene();
    fixture.sensor.runFrames(60);

    expect(getStoredCircles(fixture)).toEqual({ wide: matchCircle(EYEPIECE_CIRCLE) });
  });

  it('stores nothing while the circle moves', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: {} });

    for (let cx = 0.3; cx < 0.7; cx += 0.02) {
      fixture.sensor.scene = createEyepieceScene({ circle: { cx, cy: 0.5, r: 0.35 } });
      fixture.sensor.runFrames(3);
    }

    expect(getStoredCircles(fixture)).toEqual({});
  });

  it('follows an adapter that is aligned after the first result', async () => {
    const fixture = await createOpticsFixture({
      eyepieceCircle: {},
      scene: createEyepieceScene({ circle: MISALIGNED_CIRCLE }),
    });
    fixture.sensor.runFrames(60);

    fixture.sensor.scene = createEyepieceScene();
    fixture.sensor.runFrames(60);

    expect(getStoredCircles(fixture)).toEqual({ wide: matchCircle(EYEPIECE_CIRCLE) });
  });

  it('stops searching a minute after it stored a circle', async () => {
    const { sensor, fakeCamera } = await createOpticsFixture({ eyepieceCircle: {} });
    sensor.runFrames(30);

    const circleSearch = { luma: new Uint8Array(120 * 160), size: { width: 120, height: 160 } };
    fakeCamera.emitAnalysis({ timestampMs: 62_000, circleSearch });

    expect(fakeCamera.state.request.circleSearch).toBeNull();
  });

  it('leaves a circle that the user has set', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: {} });

    fixture.eyepiece.setCircle(MISALIGNED_CIRCLE);
    fixture.sensor.runFrames(60);

    expect(getStoredCircles(fixture)).toEqual({ wide: matchCircle(MISALIGNED_CIRCLE) });
  });
});

describe('findCircle', () => {
  function findCircle({ eyepiece, sensor }) {
    eyepiece.findCircle();
    sensor.runFrames(1);
  }

  it('stores the 1x, 4:3 circle from a zoomed 16:9 frame', async () => {
    const fixture = await createOpticsFixture({ eyepieceCircle: { wide: MISALIGNED_CIRCLE } });
    await fixture.camera.setOutput(VIDEO_OUTPUT);
    fixture.camera.setZoom(1.4);

    findCircle(fixture);

    expect(getStoredCircles(fixture)).toEqual({ wide: matchCircle(EYEPIECE_CIRCLE) });
  });

  it('removes the circle when the view has no vignette', async () => {
    const fixture = await createOpticsFixture({ scene: createTexturedScene() });

    findCircle(fixture);

    expect(getStoredCircles(fixture)).toEqual({});
    expect(fixture.notices).toEqual([NO_VIGNETTE_NOTICE]);
  });

  it('keeps a circle that the zoom has pushed out of view', async () => {
    const fixture = await createOpticsFixture();
    fixture.camera.setZoom(3);

    findCircle(fixture);

    expect(getStoredCircles(fixture)).toEqual({ wide: EYEPIECE_CIRCLE });
  });

  it('keeps the circle, and shows a notice, when the view is black', async () => {
    const fixture = await createOpticsFixture({ scene: () => BLACK });

    findCircle(fixture);

    expect(getStoredCircles(fixture)).toEqual({ wide: EYEPIECE_CIRCLE });
    expect(fixture.notices[0].message).toMatch(/^Too dark/);
  });

  it('ends when the camera stops before a frame arrives', async () => {
    const { eyepiece, camera, releaseLease } = await createOpticsFixture();
    eyepiece.findCircle();

    releaseLease();
    await waitForState(camera.store, (state) => state.status === 'off');

    expect(eyepiece.store.getState().isFinding).toBe(false);
  });
});
