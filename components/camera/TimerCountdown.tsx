import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';

type TimerCountdownProps = { endsAtMs: number };

export default function TimerCountdown({ endsAtMs }: TimerCountdownProps): ReactNode {
  const remainingSeconds = Math.max(1, Math.ceil((endsAtMs - useCurrentTimeMs(100)) / 1000));
  return (
    <View style={tw`pointer-events-none absolute inset-0 items-center justify-center`}>
      <View style={tw`h-22 w-22 items-center justify-center rounded-full bg-black/75`}>
        <AppText role="timer" style={tw`text-4xl font-bold tabular-nums`}>
          {remainingSeconds}
        </AppText>
      </View>
    </View>
  );
}
