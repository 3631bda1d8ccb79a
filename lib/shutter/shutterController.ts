import { createStore } from 'zustand/vanilla';

import type { Capture } from '@/lib/captures/capture';
import type { AddListener } from '@/lib/events/emitter';
import { subscribeToValue, type ReadonlyStore } from '@/lib/events/store';
import { createFrameHistory, type FrameHistoryDependencies } from '@/lib/recording/frameHistory';
import { createPrerollEncoder } from '@/lib/recording/prerollEncoder';
import type { PacketEncoder } from '@/lib/services/packetEncoder';

import { monitorCaptureBlock, type BlockMonitorDependencies, type CaptureBlock } from './blockMonitor';
import { CLIP_PLANS, type CaptureTrigger, type ClipPlan } from './capturePlan';
import type {
  CaptureResponse,
  PressSource,
  ShutterPress,
  StopReason,
  TrapCaptureRequest,
  TrapOutput,
} from './captureRequest';
import { createCaptureRunner, type CaptureRunnerDependencies } from './captureRunner';
import { createCaptureScheduler } from './captureScheduler';
import { createOpenCaptures } from './openCaptures';
import { createOutputSelector, type OutputSelectorDependencies } from './outputSelector';
import { createSelfTimer } from './selfTimer';
import { BLOCK_MESSAGES } from './shutterMessages';
import { INITIAL_SHUTTER_STATE, type ShutterState } from './shutterState';

/** The one capture path of the shutter button, the remote, the watch and Trap. */
export type ShutterController = {
  store: ReadonlyStore<ShutterState>;
  /** A tap. It stops an open recording or cancels a running timer; otherwise it captures as the settings say. */
  pressShutter: (press: ShutterPress) => CaptureResponse;
  /** Starts a clip that runs until it is stopped. */
  startRecording: (source: PressSource) => CaptureResponse;
  /** Resolves once the clip is stored. `disarm` and `subjectLeft` stop only a recording that Trap started. */
  stopRecording: (reason: StopReason) => Promise<void>;
  setTimerEnabled: (isEnabled: boolean) => void;
  /** Keeps the camera in the profile that `output` needs, until it is set to `null`. */
  setTrapOutput: (output: TrapOutput | null) => void;
  captureForTrap: (request: TrapCaptureRequest) => CaptureResponse;
  /** Reports the start of each capture. */
  addCaptureListener: AddListener<void>;
};

type Dependencies = CaptureRunnerDependencies &
  OutputSelectorDependencies &
  FrameHistoryDependencies &
  BlockMonitorDependencies & { packetEncoder: PacketEncoder };

export function createShutterController(dependencies: Dependencies): ShutterController {
  const { packetEncoder, camera, settings, thermal, notifier } = dependencies;
  const store = createStore<ShutterState>(() => INITIAL_SHUTTER_STATE);
  const outputSelector = createOutputSelector(dependencies);
  const getPrerollSeconds = (): number => thermal.store.getState().prerollSeconds;
  const encoder = createPrerollEncoder({ packetEncoder, getPrerollSeconds, onFailure: outputSelector.disablePreroll });
  const frameHistory = createFrameHistory(dependencies, encoder);
  const scheduler = createCaptureScheduler({ camera, outputSelector, encoder });
  const runner = createCaptureRunner({ ...dependencies, scheduler, frameHistory });
  const openCaptures = createOpenCaptures({ store, runner, notifier });
  const selfTimer = createSelfTimer((timerEndsAtMs) => store.setState({ timerEndsAtMs }));
  let trapOutput: TrapOutput | null = null;

  /** A recording keeps its profile between the files of a clip that a reconfiguration splits. */
  function applyKindOverride(): void {
    const isRecording = store.getState().recording !== null;
    outputSelector.setKindOverride(isRecording || trapOutput === 'untilLeaves' ? 'clip' : trapOutput);
  }

  function handleBlock(block: CaptureBlock | null): void {
    if (block !== null) {
      selfTimer.cancelTimer();
      void openCaptures.stopRecording(block.stopReason);
      scheduler.stopTasks(block.stopReason);
    }
    const blockReason = block?.blockReason ?? null;
    if (blockReason !== store.getState().blockReason) store.setState({ blockReason });
  }

  function acceptUnlessBlocked(startCapture: () => Promise<Capture[]>): CaptureResponse {
    const { blockReason } = store.getState();
    if (blockReason === null) return { status: 'accepted', completion: startCapture() };
    notifier.showNotice('warning', BLOCK_MESSAGES[blockReason]);
    return { status: 'blocked', reason: blockReason };
  }

  function captureTap(trigger: CaptureTrigger): Promise<Capture[]> {
    const hasPreroll = getPrerollSeconds() > 0 && store.getState().isPrerollAvailable;
    if (settings.store.getState().prerollOutput === 'photos') return openCaptures.startPhotos(trigger);
    if (hasPreroll) return openCaptures.startPrerollClip(trigger);
    return openCaptures.startRecording(trigger, CLIP_PLANS.untilStopped);
  }

  async function captureAfterTimer(source: PressSource): Promise<Capture[]> {
    const releaseLease = camera.acquireLease();
    const hasElapsed = await selfTimer.startTimer();
    const completion = hasElapsed ? captureTap({ source, pressedAtMs: Date.now() }) : [];
    releaseLease();
    return completion;
  }

  function pressShutter({ source, pressedAtMs = Date.now() }: ShutterPress): CaptureResponse {
    return acceptUnlessBlocked(async () => {
      const { recording, timerEndsAtMs, isTimerEnabled } = store.getState();
      if (recording !== null) return openCaptures.stopRecording('user');
      if (timerEndsAtMs !== null) {
        selfTimer.cancelTimer();
        return [];
      }
      return isTimerEnabled ? captureAfterTimer(source) : captureTap({ source, pressedAtMs });
    });
  }

  function startRecording(trigger: CaptureTrigger, plan: ClipPlan): Promise<Capture[]> {
    selfTimer.cancelTimer();
    return openCaptures.startRecording(trigger, plan);
  }

  function captureForTrap({ output, ...request }: TrapCaptureRequest): CaptureResponse {
    const trigger: CaptureTrigger = { ...request, source: 'trap', pressedAtMs: Date.now() };
    return acceptUnlessBlocked(async () => {
      // The user's own recording already shows the bird, and must not be interrupted.
      if (store.getState().recording !== null) return [];
      if (output === 'photos') return openCaptures.startPhotos(trigger);
      return startRecording(trigger, output === 'clip' ? CLIP_PLANS.trapClip : CLIP_PLANS.trapUntilLeaves);
    });
  }

  outputSelector.store.subscribe((state) =>
    store.setState({ isPrerollAvailable: state.prerollStatus === 'available' }),
  );
  subscribeToValue(store, (state) => state.recording, applyKindOverride);
  monitorCaptureBlock({ ...dependencies, outputSelector }, handleBlock);

  return {
    store,
    pressShutter,
    startRecording: (source) =>
      acceptUnlessBlocked(() => startRecording({ source, pressedAtMs: Date.now() }, CLIP_PLANS.untilStopped)),
    async stopRecording(reason) {
      await openCaptures.stopRecording(reason);
    },
    setTimerEnabled(isTimerEnabled) {
      if (!isTimerEnabled) selfTimer.cancelTimer();
      store.setState({ isTimerEnabled });
    },
    setTrapOutput(output) {
      trapOutput = output;
      applyKindOverride();
    },
    captureForTrap,
    addCaptureListener: openCaptures.addStartListener,
  };
}
