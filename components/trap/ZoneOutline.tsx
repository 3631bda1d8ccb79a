import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/components/ui/tw';

/** `color` is a Tailwind colour name. */
type ZoneOutlineProps = { color: string; isSolid?: boolean };

/** Fills its parent. The dark line underneath keeps the outline visible against a bright sky. */
export default function ZoneOutline({ color, isSolid }: ZoneOutlineProps): ReactNode {
  return (
    <>
      <View style={tw`absolute -inset-px rounded-[11px] border-4 border-black/25`} />
      <View style={tw.style(`absolute inset-0 rounded-[10px] border-2 border-${color}`, !isSolid && 'border-dashed')} />
    </>
  );
}
