import { matchScoredFrames, selectSharpestFrames } from '@/lib/recording/selectFrames';

function createFrames(analyses) {
  return analyses.map((analysis, frameIndex) => ({ timestampUs: Math.round((frameIndex * 1e6) / 30), analysis }));
}

it('selects one frame from each bin, although the sharpest frames are adjacent', () => {
  const frames = createFrames([9, 8, 7, 1, 2, 1, 1, 1, 3].map((score) => ({ subject: 'circle', score })));

  expect(selectSharpestFrames(frames, 3)).toEqual([frames[0], frames[4], frames[8]]);
});

it('prefers a frame scored on the bird to a higher score on the empty circle', () => {
  const frames = createFrames([
    { subject: 'circle', score: 90 },
    { subject: 'bird', score: 5 },
    { subject: 'circle', score: 99 },
  ]);

  expect(selectSharpestFrames(frames, 1)).toEqual([frames[1]]);
});

it('selects an unscored frame only from a bin with no scored frame', () => {
  const frames = createFrames([null, { subject: 'circle', score: 0 }, null, null]);

  expect(selectSharpestFrames(frames, 2)).toEqual([frames[1], frames[2]]);
});

it('matches a score to the packet of its own frame, and not to a neighbour', () => {
  const scoredFrames = [{ timestampUs: -33_000 }, { timestampUs: 32_900 }, { timestampUs: 100_600 }];

  const frames = matchScoredFrames([0, 33_333, 66_667, 100_000, 133_333], scoredFrames);

  expect(frames.map((frame) => frame.analysis)).toEqual([null, scoredFrames[1], null, scoredFrames[2], null]);
});
