import { z } from 'zod';

import { SENSITIVITY_LEVELS } from './sensitivity';

export const MIN_COOLDOWN_S = 5;
export const MAX_COOLDOWN_S = 120;

const timestampSchema = z.iso.datetime({ offset: true });

export const trapSessionSchema = z.object({
  id: z.string(),
  startedAt: timestampSchema,
  /** The time of the last change, so also the start of the current `state`. */
  updatedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** In sensor space. */
  zone: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  sensitivity: z.literal(SENSITIVITY_LEVELS),
  cooldownS: z.int().min(MIN_COOLDOWN_S).max(MAX_COOLDOWN_S),
  output: z.enum(['photos', 'clip', 'untilLeaves']),
  triggerCount: z.int().nonnegative(),
  state: z.enum(['armed', 'capturing', 'cooldown', 'stopped', 'thermalStopped']),
  /** `appClosed` marks a session that was still open at the next start. */
  stopReason: z
    .enum(['disarm', 'thermalCritical', 'lowStorage', 'background', 'cameraError', 'reconfiguration', 'appClosed'])
    .nullable(),
});

export type TrapSession = z.infer<typeof trapSessionSchema>;
export type TrapOptions = Pick<TrapSession, 'sensitivity' | 'cooldownS' | 'output'>;
export type TrapStopReason = NonNullable<TrapSession['stopReason']>;

export const DEFAULT_TRAP_OPTIONS: TrapOptions = { sensitivity: 3, cooldownS: 10, output: 'photos' };

/** Ends a session that was open when the app was killed, at its last stored change. */
export function closeAbandonedSession(session: TrapSession): TrapSession {
  return { ...session, state: 'stopped', stopReason: 'appClosed', endedAt: session.updatedAt };
}
