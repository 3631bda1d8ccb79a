/** A scene maps a point of the 3 x 4 sensor, normalized, to linear RGB. */

export const EYEPIECE_CIRCLE = { cx: 0.53, cy: 0.46, r: 0.4 };
export const BLACK = [0, 0, 0];
export const GREY = [0.18, 0.18, 0.18];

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
