import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/components/ui/tw';
import { useTrapState } from '@/hooks/useTrapState';
import { denormalizeRect, type Size } from '@/lib/geometry/rect';

import { selectTrapStatus } from './trapStatus';
import ZoneEditor from './ZoneEditor';
import ZoneOutline from './ZoneOutline';

type TrapZoneOverlayProps = { previewSize: Size };

/** The zone is editable until Trap is armed. */
export default function TrapZoneOverlay({ previewSize }: TrapZoneOverlayProps): ReactNode {
  const zone = useTrapState((state) => state.zone);
  const sessionState = useTrapState((state) => state.session?.state);
  const { zoneColor } = useTrapState(selectTrapStatus);

  if (sessionState === undefined || zone === null) return <ZoneEditor zone={zone} previewSize={previewSize} />;

  const { x, y, width, height } = denormalizeRect(zone, previewSize);
  return (
    <View style={[tw`pointer-events-none absolute`, { left: x, top: y, width, height }]}>
      <ZoneOutline color={zoneColor} isSolid={sessionState === 'capturing'} />
    </View>
  );
}
