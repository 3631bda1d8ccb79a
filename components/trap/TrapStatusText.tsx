import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';
import { formatElapsedTime } from '@/lib/format/elapsedTime';
import { formatBytes, formatCount, formatDuration } from '@/lib/format/quantities';
import { clampValue } from '@/lib/geometry/scalar';
import type { TrapSession } from '@/lib/trap/trapSession';

/** Returns the length of the recording so far, or the rest of the cooldown. */
function formatStateTime({ state, output, cooldownS, updatedAt }: TrapSession, currentTimeMs: number): string | null {
  const elapsedMs = currentTimeMs - Date.parse(updatedAt);
  if (state === 'cooldown') return `${clampValue(Math.ceil(cooldownS - elapsedMs / 1000), 1, cooldownS)} s`;
  return state === 'capturing' && output !== 'photos' ? formatDuration(elapsedMs) : null;
}

type TrapStatusTextProps = { title: string; session: TrapSession };

export default function TrapStatusText({ title, session }: TrapStatusTextProps): ReactNode {
  const { freeSpace } = useRuntime();
  const freeSpaceText = useStore(freeSpace.store, (state) => formatBytes(state.freeBytes));
  const isPaused = useTrapState((state) => state.pauseReason !== null);
  const currentTimeMs = useCurrentTimeMs(1000);
  const elapsedText = formatElapsedTime(currentTimeMs - Date.parse(session.startedAt));

  return (
    <View style={tw`flex-1`}>
      <View style={tw`flex-row gap-2`}>
        <AppText role="heading" aria-live="polite" style={tw`text-lg font-bold`}>
          {title}
        </AppText>
        {!isPaused && (
          <AppText tone="secondary" style={tw`text-lg font-medium tabular-nums`}>
            {formatStateTime(session, currentTimeMs)}
          </AppText>
        )}
      </View>
      <AppText tone="secondary" style={tw`text-caption tabular-nums`}>
        {formatCount(session.triggerCount, 'trigger')} · {elapsedText} · {freeSpaceText} free
      </AppText>
    </View>
  );
}
