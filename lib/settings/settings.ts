import { z } from 'zod';

import { CLIP_RESOLUTIONS, LENSES } from '@/lib/services/cameraSession';

export const PREROLL_SECONDS_OPTIONS = [0, 2, 5, 10] as const;

export const PRECISION_OFF = 0;
export const PRECISION_EXACT = -1;
const PRECISION_OPTIONS_M = [PRECISION_OFF, PRECISION_EXACT, 50, 200, 1000, 5000] as const;

const circleSchema = z.object({ cx: z.number(), cy: z.number(), r: z.number().positive() });

export const settingsSchema = z.object({
  prerollSeconds: z.literal(PREROLL_SECONDS_OPTIONS),
  /** Also the Photos/Clip switch of the Camera screen. */
  prerollOutput: z.enum(['photos', 'clip']),
  slowestShutterS: z
    .number()
    .min(1 / 2000)
    .max(1 / 15),
  fringeCorrection: z.boolean(),
  detectionDefault: z.boolean(),
  precisionM: z.literal(PRECISION_OPTIONS_M),
  remoteEnabled: z.boolean(),
  clipResolution: z.enum(CLIP_RESOLUTIONS),
  /** In sensor space. A lens has no entry until its circle has been found or set. */
  eyepieceCircle: z.partialRecord(z.enum(LENSES), circleSchema),
  lens: z.enum(LENSES),
  firstRunCompleted: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  prerollSeconds: 0,
  prerollOutput: 'photos',
  slowestShutterS: 1 / 250,
  fringeCorrection: true,
  detectionDefault: true,
  precisionM: 200,
  remoteEnabled: false,
  clipResolution: '1080',
  eyepieceCircle: {},
  lens: 'wide',
  firstRunCompleted: false,
};

/** The settings that are chosen from a list on their own screen. */
export type ChoiceSettingName =
  'prerollSeconds' | 'prerollOutput' | 'clipResolution' | 'slowestShutterS' | 'precisionM';
