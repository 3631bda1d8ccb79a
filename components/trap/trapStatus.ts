import type { IconName } from '@/components/ui/Icon';
import type { TrapState } from '@/lib/trap/trapState';

/** Colours are Tailwind colour names. */
type TrapStatus = { title: string; icon: IconName; color: string; zoneColor: string };

const STATUSES = {
  watching: { title: 'Watching', icon: 'radio-button-on', color: 'emerald-400', zoneColor: 'white' },
  capturing: { title: 'Capturing', icon: 'camera', color: 'red-500', zoneColor: 'red-500' },
  recording: { title: 'Recording', icon: 'videocam', color: 'red-500', zoneColor: 'red-500' },
  cooldown: { title: 'Cooldown', icon: 'hourglass', color: 'amber-400', zoneColor: 'amber-400' },
  paused: { title: 'Paused', icon: 'pause-circle', color: 'gray-300', zoneColor: 'gray-400' },
} satisfies Record<string, TrapStatus>;

/** Selects how the running session is shown. */
export function selectTrapStatus({ session, pauseReason }: TrapState): TrapStatus {
  if (session?.state === 'capturing') return session.output === 'photos' ? STATUSES.capturing : STATUSES.recording;
  if (pauseReason !== null) return STATUSES.paused;
  return session?.state === 'cooldown' ? STATUSES.cooldown : STATUSES.watching;
}
