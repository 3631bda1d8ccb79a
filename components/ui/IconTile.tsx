import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from './Icon';
import tw from './tw';

/** `color` is the Tailwind colour name of the tile. */
export type IconTileProps = { name: IconName; color: string };

export default function IconTile({ name, color }: IconTileProps): ReactNode {
  return (
    <View style={tw`h-7.5 w-7.5 items-center justify-center rounded-lg bg-${color}`}>
      <Icon name={name} size={18} color="white" />
    </View>
  );
}
