import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import tw from './tw';

/** `children` are the actions at the trailing edge. */
type ScreenHeaderProps = { title: string; children?: ReactNode };

/** The large title of a tab. */
export default function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={tw`min-h-14 flex-row items-center gap-1 pb-1 pl-5 pr-3.5`}>
      <AppText role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} style={tw`flex-1 text-3xl font-bold`}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
