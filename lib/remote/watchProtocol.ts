import { z } from 'zod';

import type { BlockReason } from '@/lib/shutter/captureRequest';

const MAX_ID_LENGTH = 64;

const watchCommandSchema = z.object({
  id: z.string().min(1).max(MAX_ID_LENGTH),
  action: z.enum(['status', 'shutter', 'record', 'stop']),
  /** When the watch stops waiting for the reply, in epoch milliseconds on the phone's clock. */
  expiresAtMs: z.number(),
});

export type WatchCommand = z.infer<typeof watchCommandSchema>;
export type WatchAction = WatchCommand['action'];

export type AckResult = 'ready' | 'captured' | 'timerStarted' | 'recording' | 'stopped';
export type FailureReason = BlockReason | 'expired' | 'saveFailed';

export type WatchReply =
  { type: 'ack'; id: string; result: AckResult } | { type: 'failure'; id: string; reason: FailureReason };

/** A reply to a command, or the `status` that the phone sends when a clip starts or ends. */
export type PhoneMessageBody = WatchReply | { type: 'status' };

export type PhoneMessage = PhoneMessageBody & {
  /** The watch derives its clock offset from this, so that `expiresAtMs` does not depend on synchronized clocks. */
  phoneTimeMs: number;
  /** `null` when no clip is recording. */
  recordingElapsedMs: number | null;
};

/** Returns `null` when `text` is not JSON or is not a command. */
export function parseWatchCommand(text: string): WatchCommand | null {
  try {
    return watchCommandSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
