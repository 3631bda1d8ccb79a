import { analyzeFrame, createAnalysisState } from '@/lib/frames/analyzeFrame';
import { EMPTY_ANALYSIS_REQUEST } from '@/lib/frames/framePipeline';
import { loadBundledScene } from '@/scripts/replay/bundledScene';
import { loadSerializedWorklet } from '@/test/support/loadSerializedWorklet';

const CIRCLE = { cx: 0.5, cy: 0.5, r: 0.46 };
const BIRD = { x: 0.38, y: 0.38, width: 0.24, height: 0.24 };
const ZONE = { x: 0.2, y: 0.275, width: 0.6, height: 0.45 };
const ARRIVAL_FRAME_INDEX = 2;

function createFullRequest(frameIndex) {
  const motion = { modelId: 1, region: ZONE, circle: CIRCLE };
  const target = { trackId: 1, revision: frameIndex, box: BIRD, keyframeBox: BIRD };
  return {
    tracking: {
      target: frameIndex > ARRIVAL_FRAME_INDEX ? target : null,
      inference: { id: frameIndex + 1, purpose: 'track', region: ZONE, dueAtMs: 0, rotation: 90 },
      motion,
    },
    zoneMotion: motion,
    metering: { circle: CIRCLE, colorCorrection: { blueEv: 0, greenEv: 0 } },
    sharpness: { subject: 'bird', region: BIRD },
    circleSearch: { dueAtMs: 0 },
    peaking: { circle: CIRCLE, dueAtMs: 0 },
  };
}

/** Returns the analysis of the last of six frames in which a bird arrives and is tracked. */
async function analyzeArrival(runAnalysis, state) {
  const renderScene = await loadBundledScene({ width: 270, height: 360 });
  const analyses = [0, 1, 2, 3, 4, 5].map((frameIndex) => {
    const birds = frameIndex >= ARRIVAL_FRAME_INDEX ? [BIRD] : [];
    return runAnalysis(renderScene({ birds, circle: CIRCLE }, frameIndex * 100), createFullRequest(frameIndex), state);
  });
  return analyses.at(-1);
}

describe('the serialized analyzeFrame worklet, in an empty context', () => {
  let analysis;
  beforeAll(async () => {
    analysis = await analyzeArrival(loadSerializedWorklet(analyzeFrame), loadSerializedWorklet(createAnalysisState)());
  });

  it.each(Object.keys(EMPTY_ANALYSIS_REQUEST))('runs the %s analysis', (analysisName) => {
    expect(analysis[analysisName]).toBeTruthy();
  });

  it('matches the template', () => {
    expect(analysis.tracking.match.correlation).toBeGreaterThan(0.9);
  });

  it('returns what the original function returns', async () => {
    const expected = await analyzeArrival(analyzeFrame, createAnalysisState());

    expect(JSON.stringify(analysis)).toBe(JSON.stringify(expected));
  });
});

it('rejects a worklet that calls a function without the directive', () => {
  const getValue = () => 1;
  function callGetValue() {
    'worklet';
    return getValue();
  }

  expect(() => loadSerializedWorklet(callGetValue)).toThrow('getValue is captured by a worklet but is not one');
});
