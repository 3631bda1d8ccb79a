import { updateSharpnessRequest } from '@/lib/recording/sharpnessRequest';

const SCENE = { birdBox: null, circle: { cx: 0.5, cy: 0.5, r: 0.5 }, frameSize: { width: 1000, height: 2000 } };
const BIRD_REQUEST = { subject: 'bird', region: { x: 0.25, y: 0.25, width: 0.25, height: 0.25 } };

it('scores a square inside the rim when no bird is tracked', () => {
  const region = {
    x: expect.closeTo(0.2),
    y: expect.closeTo(0.35),
    width: expect.closeTo(0.6),
    height: expect.closeTo(0.3),
  };

  expect(updateSharpnessRequest(BIRD_REQUEST, SCENE)).toEqual({ subject: 'circle', region });
});

it('scores the part of the bird that is inside the frame', () => {
  const birdBox = { x: 0.75, y: -0.25, width: 0.5, height: 0.5 };

  expect(updateSharpnessRequest(BIRD_REQUEST, { ...SCENE, birdBox })).toEqual({
    subject: 'bird',
    region: { x: 0.75, y: 0, width: 0.25, height: 0.25 },
  });
});

it('keeps the request through box jitter', () => {
  const birdBox = { x: 0.26, y: 0.24, width: 0.26, height: 0.25 };

  expect(updateSharpnessRequest(BIRD_REQUEST, { ...SCENE, birdBox })).toBe(BIRD_REQUEST);
});
