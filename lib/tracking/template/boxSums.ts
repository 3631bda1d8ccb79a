/** Scores the square whose top left corner is at cell `x`, `y` of a search window. */
export type PositionScorer = (x: number, y: number) => number;

/** Builds the integral image of `values`, which has rows of `width`, to sum any square of `side` in constant time. */
export function createBoxSummer(values: ArrayLike<number>, width: number, side: number): PositionScorer {
  'worklet';
  const stride = width + 1;
  const integral = new Int32Array(stride * (values.length / width + 1));
  for (let index = stride + 1, valueIndex = 0; index < integral.length; index++) {
    let rowSum = 0;
    for (const rowEnd = index + width; index < rowEnd; index++) {
      rowSum += values[valueIndex++];
      integral[index] = integral[index - stride] + rowSum;
    }
  }
  return (x, y) => {
    const top = y * stride + x;
    const bottom = top + side * stride;
    return integral[bottom + side] - integral[bottom] - integral[top + side] + integral[top];
  };
}
