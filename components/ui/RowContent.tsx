import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import IconTile, { type IconTileProps } from './IconTile';
import tw from './tw';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconTileProps;
  /** Shown at the trailing edge. */
  children?: ReactNode;
};

/** The layout of a row in a `Group`. Use it directly for a row that is not itself a control. */
export default function RowContent({ title, subtitle, icon, children }: RowContentProps): ReactNode {
  return (
    <View style={tw`min-h-13 flex-row items-center gap-3 px-4`}>
      {icon && <IconTile {...icon} />}
      <View style={tw`flex-1 py-2.5`}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText tone="secondary" style={tw`text-caption`}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
