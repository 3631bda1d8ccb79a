import type { StopReason } from './captureRequest';

/** The first requested reason stands. */
export type StopSignal = {
  stopped: Promise<StopReason>;
  getStopReason: () => StopReason | null;
  requestStop: (reason: StopReason) => void;
};

export function createStopSignal(): StopSignal {
  let stopReason: StopReason | null = null;
  let resolveStopped: (reason: StopReason) => void;
  return {
    stopped: new Promise((resolve) => (resolveStopped = resolve)),
    getStopReason: () => stopReason,
    requestStop(reason) {
      stopReason ??= reason;
      resolveStopped(stopReason);
    },
  };
}
