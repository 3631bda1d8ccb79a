import type { ReactNode } from 'react';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';

type CameraLinkBarProps = {
  icon: IconName;
  iconColor: string;
  title: string;
  detail: string;
  /** Read by screen readers; not shown. */
  actionLabel: string;
};

export default function CameraLinkBar({ icon, iconColor, title, detail, actionLabel }: CameraLinkBarProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${title}, ${detail}. ${actionLabel}`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Camera' })}
      style={tw`flex-row items-center gap-2 bg-gray-900 px-4 py-2`}
    >
      <Icon name={icon} size={20} color={iconColor} />
      <AppText style={tw`font-semibold text-white`}>{title}</AppText>
      <AppText style={tw`flex-1 text-right text-sm tabular-nums text-gray-300`}>{detail}</AppText>
      <Icon name="chevron-forward" size={18} color="gray-300" />
    </Touchable>
  );
}
