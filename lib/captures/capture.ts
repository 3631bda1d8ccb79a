import { z } from 'zod';

import { LENSES } from '@/lib/services/cameraSession';

export const MAX_NOTE_LENGTH = 2000;

/** The fields are described in docs/data.md. `null` means unknown or not applicable. */
export const captureSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  kind: z.enum(['photo', 'clip']),
  source: z.enum(['manual', 'preroll', 'trap', 'remote']),
  /** Relative to the media directory. The corrected file once `correctionState` is `applied`. */
  mediaPath: z.string(),
  originalPath: z.string().nullable(),
  correctionState: z.enum(['off', 'applied', 'skipped']),
  width: z.number(),
  height: z.number(),
  durationMs: z.number().nullable(),
  prerollSeconds: z.number(),
  /** `createdAt` minus the time of the press; negative for a pre-roll frame. */
  pressOffsetMs: z.number().nullable(),
  burstId: z.string().nullable(),
  trapSessionId: z.string().nullable(),
  detectionUsed: z.boolean(),
  focusMode: z.enum(['auto', 'manual']).nullable(),
  iso: z.number().nullable(),
  shutterS: z.number().nullable(),
  lens: z.enum(LENSES).nullable(),
  zoom: z.number().nullable(),
  thermalReduced: z.boolean(),
  savedToLibrary: z.boolean(),
  note: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  precisionM: z.number().nullable(),
  updatedAt: z.string(),
});

export type Capture = z.infer<typeof captureSchema>;
