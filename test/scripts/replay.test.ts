import { computeMetrics } from '@/scripts/benchmarks/tracking/metrics';
import { loadBundledScene } from '@/scripts/replay/bundledScene';
import { parseReplayArguments } from '@/scripts/replay/parseReplayArguments';
import { createReplay } from '@/scripts/replay/replayVideo';

describe('parseReplayArguments', () => {
  it('reads the circle and the zone', () => {
    expect(parseReplayArguments(['a b.mp4', '--circle', '0.5,0.4,0.45', '--zone=0,0.25,1,0.5'])).toEqual({
      videoPath: 'a b.mp4',
      circle: { cx: 0.5, cy: 0.4, r: 0.45 },
      zone: { x: 0, y: 0.25, width: 1, height: 0.5 },
    });
  });

  it.each([
    [[], 'Usage:'],
    [['a.mp4', '--circle', '0.5,,0.4'], '--circle must be'],
    [['a.mp4', '--circle', '540,720,480'], '--circle must be'],
    [['a.mp4', '--zone', '0.5,0.5,0.6,0.2'], '--zone must be'],
    [['a.mp4', '--zone', '0.1,0.1,0.5'], '--zone must be'],
    [['a.mp4', '--speed', '2'], 'Unknown option'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(() => parseReplayArguments(args)).toThrow(expectedMessage);
  });
});

describe('createReplay', () => {
  it('shows a detection on the first landscape frame that is 50 ms after its own', async () => {
    const frameSize = { width: 320, height: 180 };
    const bird = { x: 0.75, y: 0.3, width: 0.2, height: 0.45 };
    const renderScene = await loadBundledScene(frameSize);
    const { replayFrame } = createReplay(frameSize, {
      detector: { detect: async () => [{ box: bird, confidence: 0.9 }] },
    });

    const records = [];
    for (const timestampMs of [0, 20, 40, 60]) {
      records.push(await replayFrame(renderScene({ birds: [bird] }, timestampMs)));
    }

    expect(records.map(({ box }) => box && box.x)).toEqual([null, null, null, expect.closeTo(0.75, 1)]);
  });
});

describe('computeMetrics', () => {
  const FIRST = { x: 0.1, y: 0.1, width: 0.2, height: 0.2 };
  const SECOND = { x: 0.6, y: 0.1, width: 0.2, height: 0.2 };

  it.each([
    ['successRate', 3 / 4],
    ['falsePositiveRate', 1 / 2],
    ['idSwitchCount', 1],
    ['jitter', 0.1],
    ['inferencesPerSecond', 2],
  ])('computes %s', (metricName, expectedValue) => {
    const pair = [FIRST, SECOND];
    const clip = { frameRate: 3, boxesByFrame: [pair, pair, pair, pair, [], []] };
    const output = { boxes: [FIRST, { ...FIRST, x: 0.12 }, null, SECOND, SECOND, null], inferenceCount: 4 };

    expect(computeMetrics([{ clip, output }])[metricName]).toBeCloseTo(expectedValue);
  });
});
