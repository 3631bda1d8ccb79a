import type { LimitFunction } from 'p-limit';

import type { ClipStorage } from '@/lib/recording/clipOutput';
import type { FrameHistory } from '@/lib/recording/frameHistory';
import { FRAME_DURATION_US } from '@/lib/recording/packetReader';
import { matchScoredFrames, selectSharpestFrames, type CandidateFrame } from '@/lib/recording/selectFrames';
import { findClipStartUs, writeClip } from '@/lib/recording/writeClip';
import { computePrerollSeconds, KEY_FRAME_TOLERANCE_MS, TRAP_PHOTO_COUNT } from '@/lib/shutter/capturePlan';

import { extractPhotos, type ExtractionContext } from './extractPhotos';
import type { PrerollRequest } from './prerollRequest';
import { saveMedia, type PendingSave } from './saveMedia';

const PREROLL_PHOTO_COUNT = 10;

/** A Trap burst runs this long past the trigger, so that it also shows the bird settled. */
const TRAP_POSTROLL_US = 500_000;

/** `runExtraction` limits the bursts that are decoded at once. */
type Context = ExtractionContext & ClipStorage & { frameHistory: FrameHistory; runExtraction: LimitFunction };

type BurstPlan = { firstUs: number; lastUs: number; selectFrames: (frames: CandidateFrame[]) => CandidateFrame[] };

function planBurst({ trigger, prerollMs }: PrerollRequest, pressUs: number): BurstPlan {
  if (trigger.source === 'trap') {
    return {
      firstUs: Math.min(trigger.firstMotionTimestampMs * 1000, pressUs) - FRAME_DURATION_US / 2,
      lastUs: pressUs + TRAP_POSTROLL_US,
      selectFrames: (frames) => selectSharpestFrames(frames, TRAP_PHOTO_COUNT),
    };
  }
  return {
    firstUs: pressUs - prerollMs * 1000,
    lastUs: pressUs,
    selectFrames: (frames) => [...selectSharpestFrames(frames.slice(0, -1), PREROLL_PHOTO_COUNT), ...frames.slice(-1)],
  };
}

/**
 * Writes the buffered video to a silent clip, and then extracts the sharpest frames from it. The clip is a media file
 * meanwhile, so start-up recovery adopts it after a crash.
 */
export async function takePrerollPhotos(context: Context, request: PrerollRequest): Promise<PendingSave> {
  const { writer, frameHistory, runExtraction } = context;
  const { trigger, stream, stopSignal, mountRotation } = request;
  const pressUs = stream.getTimestampUs(trigger.pressedAtMs);
  const { firstUs, lastUs, selectFrames } = planBurst(request, pressUs);
  const startUs = findClipStartUs(stream, firstUs - KEY_FRAME_TOLERANCE_MS * 1000);
  const prerollSeconds = computePrerollSeconds(Math.max(firstUs, startUs), pressUs);
  const file = writer.allocateFile('mp4', stream.getEpochMs(startUs));

  const timestampsUs: number[] = [];
  const pendingDetails = writeClip(context, {
    path: file.path,
    isFragmented: false,
    stream: { ...stream, audioFormat: null },
    mountRotation,
    startUs,
    lastUs,
    stopped: stopSignal.stopped,
    onFrame: (timestampUs) => timestampsUs.push(timestampUs),
  }).then(({ size, durationMs }) => ({ ...size, durationMs, prerollSeconds, iso: null, shutterS: null }));
  const [written] = await Promise.allSettled([pendingDetails]);
  if (written.status === 'rejected') return { saved: saveMedia(context, file, pendingDetails) };

  // A clip that was stopped before `firstUs` gives index -1, and so its last frame.
  const firstIndex = timestampsUs.findIndex((timestampUs) => timestampUs >= firstUs);
  const candidates = matchScoredFrames(timestampsUs.slice(firstIndex), frameHistory.listScoredFrames());
  const frames = selectFrames(candidates).map((frame) => ({
    // A quarter of a frame in, both "the frame shown at" (iOS) and "the nearest frame" (Android) mean this frame.
    timeS: (frame.timestampUs - startUs + FRAME_DURATION_US / 4) / 1e6,
    capturedAtMs: file.capturedAtMs + Math.round((frame.timestampUs - startUs) / 1000),
    exposure: frame.analysis?.exposure ?? null,
  }));
  return { saved: runExtraction(() => extractPhotos(context, { file, details: written.value }, frames)) };
}
