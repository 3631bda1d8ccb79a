import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { formatDuration } from '@/lib/format/quantities';

type RecordingTimerProps = { startedAtMs: number };

export default function RecordingTimer({ startedAtMs }: RecordingTimerProps): ReactNode {
  const durationText = formatDuration(useCurrentTimeMs(250) - startedAtMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Recording ${durationText}`}
      style={tw`min-h-9 flex-row items-center gap-1.5 self-center rounded-full bg-red-600 px-4`}
    >
      <View style={tw`h-2 w-2 rounded-full bg-white`} />
      <AppText style={tw`font-semibold tabular-nums`}>{durationText}</AppText>
    </View>
  );
}
