import type { ReactNode } from 'react';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTrapState } from '@/hooks/useTrapState';
import { formatCount } from '@/lib/format/quantities';

import { selectTrapStatus } from './trapStatus';

/** Shows the running session on the other tabs, and leads back to the camera. */
export default function TrapWatchingBar(): ReactNode {
  const navigation = useAppNavigation();
  const triggerCount = useTrapState((state) => state.session?.triggerCount);
  const { title, icon, color } = useTrapState(selectTrapStatus);

  if (triggerCount === undefined) return null;
  const countText = formatCount(triggerCount, 'trigger');
  return (
    <Touchable
      aria-label={`${title}, ${countText}. Back to Trap`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Camera' })}
      style={tw`flex-row items-center gap-2 bg-gray-900 px-4 py-2`}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText style={tw`font-semibold text-white`}>{title}</AppText>
      <AppText style={tw`flex-1 text-right text-sm tabular-nums text-gray-300`}>{countText}</AppText>
      <Icon name="chevron-forward" size={18} color="gray-300" />
    </Touchable>
  );
}
