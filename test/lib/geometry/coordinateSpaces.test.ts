import { rotateRect } from '@/lib/geometry/rotation';
import { mapFrameRectToSensor, mapSensorCircleToFrame } from '@/lib/geometry/sensorSpace';
import { computeCoverRect } from '@/lib/geometry/viewSpace';

const PHOTO_FRAME_SIZE = { width: 1080, height: 1440 };
const VIDEO_FRAME_SIZE = { width: 1080, height: 1920 };

it.each([
  [0, { x: 0.125, y: 0.25, width: 0.5, height: 0.125 }],
  [90, { x: 0.625, y: 0.125, width: 0.125, height: 0.5 }],
  [180, { x: 0.375, y: 0.625, width: 0.5, height: 0.125 }],
  [270, { x: 0.25, y: 0.375, width: 0.125, height: 0.5 }],
])('rotates an off-centre rect by %d degrees', (rotation, expectedRect) => {
  expect(rotateRect({ x: 0.125, y: 0.25, width: 0.5, height: 0.125 }, rotation)).toEqual(expectedRect);
});

it('scales a sensor circle about the frame centre with zoom', () => {
  const circle = mapSensorCircleToFrame({ cx: 0.625, cy: 0.375, r: 0.25 }, { frameSize: PHOTO_FRAME_SIZE, zoom: 2 });

  expect(circle).toEqual({ cx: 0.75, cy: 0.25, r: 0.5 });
});

it('maps a whole 9:16 frame to the middle three quarters of the sensor width', () => {
  const rect = mapFrameRectToSensor({ x: 0, y: 0, width: 1, height: 1 }, { frameSize: VIDEO_FRAME_SIZE, zoom: 1 });

  expect(rect).toEqual({ x: 0.125, y: 0, width: 0.75, height: 1 });
});

it('crops the top and bottom of a 3:4 frame that covers a square view', () => {
  expect(computeCoverRect(PHOTO_FRAME_SIZE, { width: 270, height: 270 })).toEqual({
    x: 0,
    y: -45,
    width: 270,
    height: 360,
  });
});
