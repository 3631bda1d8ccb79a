import type { WatchStatus } from '@/dev/fakes/fakeWatch';

export const WATCH_STATUS_TEXT: Record<WatchStatus, { label: string; color: string }> = {
  ready: { label: 'Ready', color: 'gray-400' },
  sent: { label: 'Sending…', color: 'gray-400' },
  captured: { label: 'Captured', color: 'emerald-400' },
  timerStarted: { label: 'Timer started', color: 'emerald-400' },
  recording: { label: 'Recording', color: 'red-500' },
  stopped: { label: 'Clip ended', color: 'emerald-400' },
  noReply: { label: 'No reply from phone', color: 'amber-400' },
  cameraUnavailable: { label: 'Camera not open', color: 'amber-400' },
  storageFull: { label: 'Phone storage full', color: 'amber-400' },
  tooHot: { label: 'Phone too hot', color: 'amber-400' },
  expired: { label: 'Too late. Tap again', color: 'amber-400' },
  saveFailed: { label: 'Could not save', color: 'amber-400' },
};
