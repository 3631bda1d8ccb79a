import { adjustZone, dragZone } from '@/lib/trap/editZone';

const ZONE = { x: 0.2, y: 0.2, width: 0.4, height: 0.4 };
const SMALL_ZONE = { x: 0.2, y: 0.2, width: 0.1, height: 0.1 };
const CORNER_TOLERANCE = { width: 0.07, height: 0.07 };

function listRoundedValues({ x, y, width, height }) {
  return [x, y, width, height].map((value) => Number(value.toFixed(3)));
}

it.each([
  ['draws a zone up and to the left', null, [0.7, 0.6], [0.3, 0.4], [0.3, 0.4, 0.4, 0.2]],
  ['gives a flat drag the minimum height', null, [0.2, 0.5], [0.6, 0.5], [0.2, 0.45, 0.4, 0.1]],
  ['ends a drawn zone at the frame edge', null, [0.7, 0.6], [1.4, 0.8], [0.7, 0.6, 0.3, 0.2]],
  ['replaces the zone from outside it', ZONE, [0.7, 0.7], [0.9, 0.9], [0.7, 0.7, 0.2, 0.2]],
  ['moves the zone from inside it', ZONE, [0.4, 0.4], [0.5, 0.3], [0.3, 0.1, 0.4, 0.4]],
  ['keeps a moved zone whole at the frame edge', ZONE, [0.4, 0.4], [1, 0.4], [0.6, 0.2, 0.4, 0.4]],
  ['resizes from near a corner without a jump', ZONE, [0.63, 0.18], [0.73, 0.08], [0.2, 0.1, 0.5, 0.5]],
  ['moves a small zone from its middle', SMALL_ZONE, [0.25, 0.25], [0.55, 0.25], [0.5, 0.2, 0.1, 0.1]],
])('%s', (_, zone, [startX, startY], [endX, endY], expected) => {
  const result = dragZone(zone, { x: startX, y: startY }, { x: endX, y: endY }, CORNER_TOLERANCE);

  expect(listRoundedValues(result)).toEqual(expected);
});

it('grows the zone by one step about its centre', () => {
  expect(listRoundedValues(adjustZone(ZONE, { growth: 1 }))).toEqual([0.18, 0.18, 0.44, 0.44]);
});
