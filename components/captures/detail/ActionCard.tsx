import type { ReactNode } from 'react';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

type ActionCardProps = { icon: IconName; label: string; onPress: () => void };

export default function ActionCard({ icon, label, onPress }: ActionCardProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`min-h-13 flex-row items-center gap-3 rounded-2xl bg-white px-4 py-2.5`}
    >
      <Icon name={icon} size={22} color="emerald-700" />
      <AppText tone="accent" style={tw`flex-1 font-medium`}>
        {label}
      </AppText>
    </Touchable>
  );
}
