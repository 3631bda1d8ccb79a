import type { ThermalState } from '@/lib/services/deviceHealth';

export type ThermalStatus = {
  thermalState: ThermalState;
  /** The pre-roll in effect, which heat or memory pressure can put below the setting. */
  prerollSeconds: number;
  isPrerollReduced: boolean;
  /** Clips are limited to 1080p from a serious thermal state until the next nominal one. */
  isQualityReduced: boolean;
};
