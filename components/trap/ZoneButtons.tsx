import type { ReactNode } from 'react';
import { View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import type { Rect } from '@/lib/geometry/rect';
import { adjustZone } from '@/lib/trap/editZone';

import { ZONE_ADJUSTMENTS } from './zoneAdjustments';

type ZoneButtonsProps = { zone: Rect };

export default function ZoneButtons({ zone }: ZoneButtonsProps): ReactNode {
  const { trap } = useRuntime();
  return (
    <View style={tw`flex-row justify-between`}>
      {ZONE_ADJUSTMENTS.map(({ label, icon, adjustment }) => (
        <IconButton key={label} label={label} icon={icon} onPress={() => trap.setZone(adjustZone(zone, adjustment))} />
      ))}
    </View>
  );
}
