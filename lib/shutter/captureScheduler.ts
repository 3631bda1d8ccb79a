import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import type { CameraController } from '@/lib/camera/cameraController';
import type { CameraStatus } from '@/lib/camera/cameraState';
import { subscribeToValue, waitForState } from '@/lib/events/store';
import type { EncodedStream } from '@/lib/recording/packetStream';
import type { PrerollEncoder } from '@/lib/recording/prerollEncoder';

import type { CaptureKind } from './cameraOutput';
import type { StopReason } from './captureRequest';
import type { OutputSelector } from './outputSelector';
import { createStopSignal, type StopSignal } from './stopSignal';

/** Each attempt waits for one reconfiguration. More than a few in a row means that the camera is not going to run. */
const MAX_ATTEMPT_COUNT = 8;

/** `stream` is `null` outside the `preroll` profile. The task must settle soon after `stopSignal` fires. */
export type CaptureTask<Result> = (stream: EncodedStream | null, stopSignal: StopSignal) => Promise<Result>;

export type CaptureScheduler = {
  /**
   * Starts `task` once the camera runs an output for `kind`, and rejects when it cannot. Tasks start in order and may
   * overlap. The camera session is neither stopped nor reconfigured before they have settled.
   */
  runTask: <Result>(kind: CaptureKind, task: CaptureTask<Result>) => Promise<Result>;
  stopTasks: (reason: StopReason) => void;
};

type Dependencies = {
  camera: Pick<CameraController, 'store' | 'acquireLease' | 'setOutput' | 'setSessionFinalizer'>;
  outputSelector: OutputSelector;
  encoder: PrerollEncoder;
};

export function createCaptureScheduler({ camera, outputSelector, encoder }: Dependencies): CaptureScheduler {
  const runSerially = pLimit(1);
  const runningTasks = new Map<StopSignal, Promise<unknown>>();
  // The camera's status is still `running` while a session is being finalized.
  let isSessionOpen = false;

  function isCameraReady(): boolean {
    const isOutputCurrent = shallow(camera.store.getState().output, outputSelector.store.getState().output);
    return isSessionOpen && isOutputCurrent && !encoder.store.getState().isStarting;
  }

  async function waitForReconfiguration(attemptCount: number): Promise<void> {
    const { status } = camera.store.getState();
    const { output, prerollStatus } = outputSelector.store.getState();
    if (attemptCount === MAX_ATTEMPT_COUNT || (status === 'failed' && prerollStatus !== 'fallingBack')) {
      throw new Error(`The camera must be running in the ${output.profile} profile, received status ${status}`);
    }
    await camera.setOutput(output);
    await waitForState(encoder.store, (state) => !state.isStarting);
  }

  async function runTask<Result>(kind: CaptureKind, task: CaptureTask<Result>): Promise<Result> {
    const stopSignal = createStopSignal();
    const releaseLease = camera.acquireLease();
    let releaseOutput = (): void => {};
    try {
      const { result } = await runSerially(async () => {
        releaseOutput = outputSelector.holdOutput(kind);
        for (let attemptCount = 0; !isCameraReady(); attemptCount++) await waitForReconfiguration(attemptCount);
        const result = task(encoder.store.getState().stream, stopSignal);
        runningTasks.set(stopSignal, result);
        // Wrapped, so that the queue does not wait for the task to settle.
        return { result };
      });
      return await result;
    } finally {
      runningTasks.delete(stopSignal);
      releaseOutput();
      releaseLease();
    }
  }

  function stopTasks(reason: StopReason): void {
    for (const stopSignal of runningTasks.keys()) stopSignal.requestStop(reason);
  }

  async function finalizeSession(): Promise<void> {
    isSessionOpen = false;
    stopTasks('reconfiguration');
    await Promise.allSettled(runningTasks.values());
    encoder.stopEncoder();
  }

  function handleCameraStatus(status: CameraStatus): void {
    const { output } = camera.store.getState();
    isSessionOpen = status === 'running';
    if (!isSessionOpen) {
      stopTasks('cameraError');
      encoder.stopEncoder();
    } else if (output.profile === 'preroll') {
      encoder.startEncoder(output);
    }
  }

  camera.setSessionFinalizer(finalizeSession);
  subscribeToValue(camera.store, (state) => state.status, handleCameraStatus);
  handleCameraStatus(camera.store.getState().status);

  return { runTask, stopTasks };
}
