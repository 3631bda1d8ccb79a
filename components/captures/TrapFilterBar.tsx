import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

type TrapFilterBarProps = { onClear: () => void };

export default function TrapFilterBar({ onClear }: TrapFilterBarProps): ReactNode {
  return (
    <View style={tw`mx-4 mb-2 flex-row items-center gap-2.5 rounded-2xl bg-emerald-100 px-3.5`}>
      <Icon name="funnel" size={18} color="emerald-800" />
      <AppText style={tw`flex-1 py-3 text-sm text-emerald-900`}>From one Trap session</AppText>
      <Touchable aria-label="Show all" onPress={onClear}>
        <AppText style={tw`text-sm font-bold text-emerald-900`}>Show all</AppText>
      </Touchable>
    </View>
  );
}
