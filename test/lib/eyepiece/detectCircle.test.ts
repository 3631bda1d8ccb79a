import { detectCircle } from '@/lib/eyepiece/detectCircle';
import { sampleCircleSearch } from '@/lib/eyepiece/sampleCircleSearch';
import {
  BLACK,
  createEyepieceScene,
  createTexturedScene,
  decodeColor,
  EYEPIECE_CIRCLE,
  GREY,
  isInsideCircle,
  scaleColor,
} from '@/test/support/eyepieceScenes';
import { applyGamma, createProceduralFrame } from '@/test/support/simulatedSensor';

function detectSceneCircle(scene) {
  const frame = createProceduralFrame((x, y) => scene(x, y).map((value) => 255 * applyGamma(value)));
  return detectCircle(sampleCircleSearch(frame, { dueAtMs: 0 }));
}

/** Expects the centre and the radius within 1.5% of the diameter. */
function expectCircle({ status, circle }, { cx, cy, r }) {
  expect(status).toBe('found');
  expect(Math.hypot(circle.cx - cx, ((circle.cy - cy) * 4) / 3)).toBeLessThan(0.03 * r);
  expect(Math.abs(circle.r - r)).toBeLessThan(0.03 * r);
}

it.each([
  ['inside the frame', EYEPIECE_CIRCLE],
  ['as small as an ultra-wide lens shows it', { cx: 0.45, cy: 0.55, r: 0.18 }],
  ['cut off on one side', { cx: 0.75, cy: 0.4, r: 0.45 }],
  ['cut off on both sides', { cx: 0.48, cy: 0.52, r: 0.6 }],
  ['that leaves only the corners dark', { cx: 0.5, cy: 0.5, r: 0.73 }],
])('finds a circle %s', (_, circle) => {
  expectCircle(detectSceneCircle(createEyepieceScene({ circle })), circle);
});

it.each([
  ['a dark scene', { inside: createTexturedScene(decodeColor([16, 16, 16])) }],
  ['dark woodland under a bright sky', { inside: (_, y) => decodeColor(y < 0.35 ? [240, 240, 240] : [14, 14, 14]) }],
  ['a black trunk across the view', { inside: (x) => (Math.abs(x - 0.6) < 0.08 ? BLACK : GREY) }],
  ['a black bank across a third of the rim', { inside: (_, y) => (y > 0.61 ? BLACK : GREY) }],
  ['flare in the vignette', { outside: (x) => decodeColor([20 + 10 * x, 20 + 10 * x, 20 + 10 * x]) }],
  ['light leaking past the adapter', { outside: (x, y) => (x + y < 0.25 ? GREY : BLACK) }],
])('finds the circle with %s', (_, sceneOptions) => {
  expectCircle(detectSceneCircle(createEyepieceScene(sceneOptions)), EYEPIECE_CIRCLE);
});

it('places the circle in the middle of a soft rim', () => {
  const getColor = (x, y) => {
    const distance = Math.hypot(x - 0.5, ((y - 0.5) * 4) / 3);
    return decodeColor(scaleColor([160, 160, 160], 1 / (1 + Math.exp((distance - 0.4) / 0.015))));
  };

  expectCircle(detectSceneCircle(getColor), { cx: 0.5, cy: 0.5, r: 0.4 });
});

it.each([
  ['an evenly lit view', createTexturedScene()],
  ['a black strip of ground', (_, y) => (y > 0.85 ? BLACK : GREY)],
  ['one black corner', (x, y) => (x + y < 0.4 ? BLACK : GREY)],
])('reports no vignette for %s', (_, scene) => {
  expect(detectSceneCircle(scene)).toEqual({ status: 'noVignette' });
});

it.each([
  ['a black frame', () => BLACK],
  ['the moon in a black sky', (x, y) => (isInsideCircle({ cx: 0.5, cy: 0.5, r: 0.13 }, x, y) ? GREY : BLACK)],
  ['the window of a dark hide', (x, y) => (Math.abs(x - 0.5) < 0.4 && Math.abs(y - 0.5) < 0.3 ? GREY : BLACK)],
])('is inconclusive for %s', (_, scene) => {
  expect(detectSceneCircle(scene)).toEqual({ status: 'inconclusive' });
});
