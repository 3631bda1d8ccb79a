import { measureTile, TILE_SAMPLE_COUNT } from '@/lib/fringe/analysis/measureTile';

function createTile(getColor) {
  const row = Array.from({ length: TILE_SAMPLE_COUNT }, (_, x) => [...getColor(x), 255]).flat();
  return Uint8ClampedArray.from(Array(TILE_SAMPLE_COUNT).fill(row).flat());
}

function getEdgeLevel(x) {
  return 120 + 80 * Math.tanh((x - 5.5) / 3);
}

it('measures the displacement of a channel whose contrast is opposite to that of green', () => {
  const tile = createTile((x) => [200 - 0.5 * getEdgeLevel(x - 0.4), getEdgeLevel(x), 0]);

  const { red } = measureTile(tile, 250);

  expect(red.x / red.xx).toBeCloseTo(0.4, 1);
});

it('excludes clipped samples from the residual', () => {
  const tile = createTile((x) => [2 * getEdgeLevel(x), getEdgeLevel(x), 0]);

  expect(measureTile(tile, 250).red.residualVariance).toBeLessThan(1);
  expect(measureTile(tile, 255).red.residualVariance).toBeGreaterThan(100);
});
