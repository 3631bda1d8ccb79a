import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import tw from '@/components/ui/tw';

type StatusCardProps = { illustration: ReactNode; title: string; message: string; isWorking: boolean };

export default function StatusCard({ illustration, title, message, isWorking }: StatusCardProps): ReactNode {
  return (
    <View style={tw`items-center rounded-2xl bg-white px-6 py-5`}>
      <View aria-hidden>{illustration}</View>
      <View accessible role="status" aria-live="polite" style={tw`mt-3 items-center gap-1`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          {isWorking && <Icon name="checkmark-circle" size={22} color="emerald-700" />}
          <AppText tone={isWorking ? 'accent' : 'primary'} style={tw`shrink text-center text-xl font-bold`}>
            {title}
          </AppText>
        </View>
        <AppText tone="secondary" style={tw`max-w-68 text-center text-sm tabular-nums`}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
