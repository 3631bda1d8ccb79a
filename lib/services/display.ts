export type Display = {
  /** Disables or restores auto-lock. */
  setKeepAwake: (isKeptAwake: boolean) => Promise<void>;
  /** Lowers the brightness to its minimum, or restores the user's brightness. */
  setDimmed: (isDimmed: boolean) => Promise<void>;
};
