const DELAY_MS = 2000;

export type SelfTimer = {
  /** Resolves with `true` when the delay has passed, or with `false` when the timer is cancelled. */
  startTimer: () => Promise<boolean>;
  cancelTimer: () => void;
};

/** `onChange` receives the epoch time at which the running timer ends, or `null` once none is running. */
export function createSelfTimer(onChange: (endsAtMs: number | null) => void): SelfTimer {
  let endTimer: ((hasElapsed: boolean) => void) | null = null;

  return {
    startTimer: () =>
      new Promise((resolve) => {
        const timeoutId = setTimeout(() => endTimer?.(true), DELAY_MS);
        endTimer = (hasElapsed) => {
          endTimer = null;
          clearTimeout(timeoutId);
          onChange(null);
          resolve(hasElapsed);
        };
        onChange(Date.now() + DELAY_MS);
      }),
    cancelTimer: () => endTimer?.(false),
  };
}
