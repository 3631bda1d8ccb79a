import type { ScoredFrame } from './frameHistory';
import { FRAME_DURATION_US } from './packetReader';

/** A frame and its packet have the same camera time, apart from rounding and clock conversion. */
const MATCH_TOLERANCE_US = FRAME_DURATION_US / 4;

/** `analysis` is `null` for a frame that the frame thread skipped. */
export type CandidateFrame = { timestampUs: number; analysis: ScoredFrame | null };

/** Pairs each video packet with the analysis of the same frame. Both lists are in time order. */
export function matchScoredFrames(timestampsUs: number[], scoredFrames: ScoredFrame[]): CandidateFrame[] {
  let scoreIndex = 0;
  return timestampsUs.map((timestampUs) => {
    const getOffsetUs = (): number => (scoredFrames.at(scoreIndex)?.timestampUs ?? Infinity) - timestampUs;
    while (getOffsetUs() < -MATCH_TOLERANCE_US) scoreIndex++;
    return { timestampUs, analysis: getOffsetUs() <= MATCH_TOLERANCE_US ? scoredFrames[scoreIndex++] : null };
  });
}

/** Scores of different subjects are not comparable, so a frame that shows the bird wins over one that does not. */
function isSharper({ analysis }: CandidateFrame, { analysis: bestAnalysis }: CandidateFrame): boolean {
  if (analysis === null || bestAnalysis === null) return analysis !== null;
  if (analysis.subject !== bestAnalysis.subject) return analysis.subject === 'bird';
  return analysis.score > bestAnalysis.score;
}

/** Splits the time that `frames` span into `binCount` equal bins, and returns the sharpest frame of each. */
export function selectSharpestFrames(frames: CandidateFrame[], binCount: number): CandidateFrame[] {
  if (frames.length <= binCount) return frames;
  const startUs = frames[0].timestampUs;
  const spanUs = frames[frames.length - 1].timestampUs - startUs + FRAME_DURATION_US;
  const bestFrameByBin = new Map<number, CandidateFrame>();
  for (const frame of frames) {
    const frameCenterUs = frame.timestampUs - startUs + FRAME_DURATION_US / 2;
    const binIndex = Math.floor((frameCenterUs / spanUs) * binCount);
    const bestFrame = bestFrameByBin.get(binIndex);
    if (bestFrame === undefined || isSharper(frame, bestFrame)) bestFrameByBin.set(binIndex, frame);
  }
  return [...bestFrameByBin.values()];
}
