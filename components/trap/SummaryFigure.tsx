import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';

type SummaryFigureProps = { label: string; value: string };

export default function SummaryFigure({ label, value }: SummaryFigureProps): ReactNode {
  return (
    <View accessible style={tw`flex-1 gap-0.5 rounded-2xl bg-white px-4 py-3.5`}>
      <AppText tone="secondary" style={tw`text-sm`}>
        {label}
      </AppText>
      <AppText style={tw`text-xl font-bold tabular-nums`}>{value}</AppText>
    </View>
  );
}
