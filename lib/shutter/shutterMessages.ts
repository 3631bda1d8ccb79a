import type { BlockReason, StopReason } from './captureRequest';

export const BLOCK_MESSAGES: Record<BlockReason, string> = {
  cameraUnavailable: 'The camera is not running.',
  storageFull: 'Storage is full. Free up some space to keep shooting.',
  tooHot: 'Your phone is too hot. Let it cool first.',
};

/** The other reasons are ends that the user asked for, and need no message. */
export const STOP_MESSAGES: Partial<Record<StopReason, string>> = {
  thermalCritical: 'Too hot to keep recording. The clip is saved.',
  lowStorage: 'No room to keep recording. The clip is saved.',
  background: 'Recording stopped when you left Eyering. The clip is saved.',
  cameraError: 'Recording was interrupted. The clip is saved up to that point.',
};
