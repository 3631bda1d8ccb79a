import type { StopReason } from '@/lib/shutter/captureRequest';

import type { TrapOptions, TrapStopReason } from './trapSession';
import type { ZoneObservation } from './zoneObservation';

const TRIGGER_PERSISTENCE_MS = 500;
export const EMPTY_ZONE_TIMEOUT_MS = 3000;
/** A subject that is missed for no longer than this does not restart TRIGGER_PERSISTENCE_MS. */
const MAX_SUBJECT_GAP_MS = 200;

/** The reasons that end a running session, and with it any open recording. */
export type SessionStopReason = TrapStopReason & StopReason;

type ArmedPhase = {
  name: 'armed';
  /** Set after a cooldown, until the foreground that was left in the zone moves or clears. */
  requiresMovement: boolean;
  firstMotionMs: number | null;
  subject: { firstDetectedMs: number; lastDetectedMs: number } | null;
};
type CapturingPhase = { name: 'capturing'; lastOccupiedMs: number; isStopRequested: boolean };
/** `endsAtMs` is set by the first frame after the capture, since all times are on the frame clock. */
type CooldownPhase = { name: 'cooldown'; endsAtMs: number | null };
type StoppedPhase = { name: 'stopped' | 'thermalStopped'; reason: SessionStopReason };
type TrapPhase = ArmedPhase | CapturingPhase | CooldownPhase | StoppedPhase;

export type TrapMachineState = { phase: TrapPhase; triggerCount: number };

export type TrapEvent =
  | { type: 'frame'; observation: ZoneObservation }
  | { type: 'captureEnded'; isSaved: boolean }
  /** No `frame` event arrives until the pause ends. */
  | { type: 'pause' }
  | { type: 'stop'; reason: SessionStopReason };

type TrapEffect =
  { type: 'startCapture'; firstMotionTimestampMs: number } | { type: 'stopRecording'; reason: StopReason };

type Transition = { phase: TrapPhase; effect?: TrapEffect };

const ARMED_PHASE: ArmedPhase = { name: 'armed', requiresMovement: false, firstMotionMs: null, subject: null };

export const INITIAL_TRAP_MACHINE_STATE: TrapMachineState = { phase: ARMED_PHASE, triggerCount: 0 };

function updateArmed(phase: ArmedPhase, observation: ZoneObservation): Transition {
  const { timestampMs, hasForeground, isMoving, hasSubject } = observation;
  if (phase.requiresMovement && hasForeground && !isMoving) return { phase };

  if (!hasSubject) {
    const isWithinGap = phase.subject !== null && timestampMs - phase.subject.lastDetectedMs <= MAX_SUBJECT_GAP_MS;
    if (isWithinGap) return { phase };
    return { phase: { ...ARMED_PHASE, firstMotionMs: hasForeground ? (phase.firstMotionMs ?? timestampMs) : null } };
  }

  const firstMotionMs = phase.firstMotionMs ?? timestampMs;
  const firstDetectedMs = phase.subject?.firstDetectedMs ?? timestampMs;
  if (timestampMs - firstDetectedMs < TRIGGER_PERSISTENCE_MS) {
    return { phase: { ...ARMED_PHASE, firstMotionMs, subject: { firstDetectedMs, lastDetectedMs: timestampMs } } };
  }
  return {
    phase: { name: 'capturing', lastOccupiedMs: timestampMs, isStopRequested: false },
    effect: { type: 'startCapture', firstMotionTimestampMs: firstMotionMs },
  };
}

function requestStop(phase: CapturingPhase, reason: StopReason): Transition {
  if (phase.isStopRequested) return { phase };
  return { phase: { ...phase, isStopRequested: true }, effect: { type: 'stopRecording', reason } };
}

/** The shutter controller ends a burst and a 10 s clip, and applies the 5-minute cap. */
function updateCapturing(phase: CapturingPhase, observation: ZoneObservation, options: TrapOptions): Transition {
  const { timestampMs, isOccupied } = observation;
  if (options.output !== 'untilLeaves') return { phase };
  if (isOccupied) return { phase: { ...phase, lastOccupiedMs: timestampMs } };
  return timestampMs - phase.lastOccupiedMs >= EMPTY_ZONE_TIMEOUT_MS ? requestStop(phase, 'subjectLeft') : { phase };
}

function updateCooldown(phase: CooldownPhase, { timestampMs }: ZoneObservation, options: TrapOptions): Transition {
  const endsAtMs = phase.endsAtMs ?? timestampMs + options.cooldownS * 1000;
  return {
    phase: timestampMs < endsAtMs ? { name: 'cooldown', endsAtMs } : { ...ARMED_PHASE, requiresMovement: true },
  };
}

function updatePhase(phase: TrapPhase, event: TrapEvent, options: TrapOptions): Transition {
  switch (event.type) {
    case 'frame':
      if (phase.name === 'armed') return updateArmed(phase, event.observation);
      if (phase.name === 'capturing') return updateCapturing(phase, event.observation, options);
      if (phase.name === 'cooldown') return updateCooldown(phase, event.observation, options);
      return { phase };
    case 'captureEnded':
      return { phase: phase.name === 'capturing' ? { name: 'cooldown', endsAtMs: null } : phase };
    case 'pause':
      if (phase.name === 'armed') return { phase: { ...phase, firstMotionMs: null, subject: null } };
      return phase.name === 'capturing' ? requestStop(phase, 'user') : { phase };
    case 'stop':
      if ('reason' in phase) return { phase };
      return {
        phase: { name: event.reason === 'thermalCritical' ? 'thermalStopped' : 'stopped', reason: event.reason },
        effect: phase.name === 'capturing' ? requestStop(phase, event.reason).effect : undefined,
      };
  }
}

/** The Trap state machine: armed, capturing, cooldown, armed, until a `stop` event. */
export function updateTrap(
  state: TrapMachineState,
  event: TrapEvent,
  options: TrapOptions,
): { state: TrapMachineState; effect?: TrapEffect } {
  const { phase, effect } = updatePhase(state.phase, event, options);
  let { triggerCount } = state;
  if (effect?.type === 'startCapture') triggerCount += 1;
  // A trigger that saved nothing is taken back, so that triggerCount matches the stored captures.
  if (event.type === 'captureEnded' && !event.isSaved) triggerCount -= 1;
  return { state: { phase, triggerCount }, effect };
}
