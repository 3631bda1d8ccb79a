/** A scene maps a point of the 3 x 4 sensor, normalized, to linear RGB. */

export const EYEPIECE_CIRCLE = { cx: 0.53, cy: 0.46, r: 0.4 };
export const BLACK = [0, 0, 0];
/** The brightness that the exposure loop aims for. */
export const GREY = [0.28, 0.28, 0.28];

export function isInsideCircle({ cx, cy, r }, x, y) {
  return Math.hypot(x - cx, ((y - cy) * 4) / 3) <= r;
}

export function scaleColor(color, factor) {
  return color.map((value) => value * factor);
}

export function decodeColor(levels) {
  return levels.map((level) => (level / 255) ** 2.2);
}

/** Varies the brightness of `color` by up to 50% around its mean. */
export function createTexturedScene(color = GREY) {
  return (x, y) => scaleColor(color, 1 + 0.5 * Math.sin(x * 70) * Math.sin(y * 90));
}

export function createEyepieceScene({
  circle = EYEPIECE_CIRCLE,
  inside = createTexturedScene(),
  outside = () => BLACK,
} = {}) {
  return (x, y) => (isInsideCircle(circle, x, y) ? inside(x, y) : outside(x, y));
}

/** An asymmetric matcher with a tolerance of 0.01 on each field. */
export function matchCircle({ cx, cy, r }) {
  return { cx: expect.closeTo(cx, 1.7), cy: expect.closeTo(cy, 1.7), r: expect.closeTo(r, 1.7) };
}
