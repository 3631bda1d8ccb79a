export const SENSITIVITY_LEVELS = [1, 2, 3, 4, 5] as const;
export type Sensitivity = (typeof SENSITIVITY_LEVELS)[number];

export type TriggerThresholds = {
  /** The fraction of the zone that must differ from the background. */
  minAreaFraction: number;
  minConfidence: number;
};

export const THRESHOLDS_BY_SENSITIVITY: Record<Sensitivity, TriggerThresholds> = {
  1: { minAreaFraction: 0.06, minConfidence: 0.6 },
  2: { minAreaFraction: 0.03, minConfidence: 0.45 },
  3: { minAreaFraction: 0.015, minConfidence: 0.3 },
  4: { minAreaFraction: 0.01, minConfidence: 0.22 },
  5: { minAreaFraction: 0.006, minConfidence: 0.15 },
};
