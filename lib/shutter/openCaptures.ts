import type { StoreApi } from 'zustand/vanilla';

import type { Capture } from '@/lib/captures/capture';
import { createEmitter, type AddListener } from '@/lib/events/emitter';
import type { Notifier } from '@/lib/notices/notifier';

import { CLIP_PLANS, type CaptureTrigger, type ClipPlan } from './capturePlan';
import type { StopReason } from './captureRequest';
import type { CaptureRunner } from './captureRunner';
import { STOP_MESSAGES } from './shutterMessages';
import type { ShutterState } from './shutterState';
import { createStopSignal, type StopSignal } from './stopSignal';

const TRAP_STOP_REASONS: StopReason[] = ['disarm', 'subjectLeft'];

/** Each promise resolves when its capture has been stored, and never rejects. */
export type OpenCaptures = {
  startPhotos: (trigger: CaptureTrigger) => Promise<Capture[]>;
  startPrerollClip: (trigger: CaptureTrigger) => Promise<Capture[]>;
  /** There is at most one recording. While it is open, this returns its completion. */
  startRecording: (trigger: CaptureTrigger, plan: ClipPlan) => Promise<Capture[]>;
  stopRecording: (reason: StopReason) => Promise<Capture[]>;
  addStartListener: AddListener<void>;
};

type Dependencies = { store: StoreApi<ShutterState>; runner: CaptureRunner; notifier: Notifier };

type Recording = { trigger: CaptureTrigger; stopSignal: StopSignal; completion: Promise<Capture[]> };

/** Starts and stops captures, and keeps their progress in `store` up to date. */
export function createOpenCaptures({ store, runner, notifier }: Dependencies): OpenCaptures {
  const starts = createEmitter();
  let recording: Recording | null = null;
  let openPostrollCount = 0;

  function trackPendingSave(completion: Promise<Capture[]>): Promise<Capture[]> {
    store.setState((state) => ({ pendingSaveCount: state.pendingSaveCount + 1 }));
    return completion.finally(() => store.setState((state) => ({ pendingSaveCount: state.pendingSaveCount - 1 })));
  }

  async function stopRecording(reason: StopReason): Promise<Capture[]> {
    if (recording === null || (TRAP_STOP_REASONS.includes(reason) && recording.trigger.source !== 'trap')) return [];
    const { stopSignal, completion } = recording;
    recording = null;
    stopSignal.requestStop(reason);
    const saved = trackPendingSave(completion);
    store.setState({ recording: null, lastStopReason: reason });
    const captures = await saved;
    const message = STOP_MESSAGES[reason];
    if (message !== undefined && captures.length > 0) notifier.showNotice('warning', message);
    return captures;
  }

  function startRecording(trigger: CaptureTrigger, plan: ClipPlan): Promise<Capture[]> {
    if (recording !== null) return recording.completion;
    const stopSignal = createStopSignal();
    const completion = runner.captureClip(trigger, plan, stopSignal);
    recording = { trigger, stopSignal, completion };
    // A clip that ends by itself takes the same stop path.
    void stopSignal.stopped.then((reason) => {
      if (recording?.stopSignal === stopSignal) void stopRecording(reason);
    });
    store.setState({ recording: { startedAtMs: Date.now(), source: trigger.source } });
    starts.emitEvent();
    return completion;
  }

  function trackCapture(completion: Promise<Capture[]>): Promise<Capture[]> {
    starts.emitEvent();
    return trackPendingSave(completion);
  }

  function startPrerollClip(trigger: CaptureTrigger): Promise<Capture[]> {
    const stopSignal = createStopSignal();
    openPostrollCount += 1;
    store.setState((state) => ({ postrollStartedAtMs: state.postrollStartedAtMs ?? Date.now() }));
    void stopSignal.stopped.then(() => {
      openPostrollCount -= 1;
      if (openPostrollCount === 0) store.setState({ postrollStartedAtMs: null });
    });
    return trackCapture(runner.captureClip(trigger, CLIP_PLANS.prerollTap, stopSignal));
  }

  return {
    startPhotos: (trigger) => trackCapture(runner.capturePhotos(trigger)),
    startPrerollClip,
    startRecording,
    stopRecording,
    addStartListener: starts.addListener,
  };
}
