import type { Capture } from '@/lib/captures/capture';

export type BlockReason = 'cameraUnavailable' | 'storageFull' | 'tooHot';

export type StopReason =
  | 'user'
  | 'disarm'
  | 'subjectLeft'
  | 'durationCap'
  | 'thermalCritical'
  | 'lowStorage'
  | 'background'
  | 'cameraError'
  | 'reconfiguration';

export type PressSource = 'manual' | 'remote';

/** `pressedAtMs` is the epoch time of touch-down. It defaults to the time of the call. */
export type ShutterPress = { source: PressSource; pressedAtMs?: number };

export type TrapOutput = 'photos' | 'clip' | 'untilLeaves';

/** `firstMotionTimestampMs` is on the clock of `CameraFrame.timestampMs`. */
export type TrapCaptureRequest = { trapSessionId: string; output: TrapOutput; firstMotionTimestampMs: number };

/**
 * `completion` never rejects. It resolves with the stored records once the capture has ended, and with none after a
 * cancelled timer or a failure, which the controller has reported.
 */
export type CaptureResponse =
  { status: 'accepted'; completion: Promise<Capture[]> } | { status: 'blocked'; reason: BlockReason };
