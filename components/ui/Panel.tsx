import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import tw from './tw';

type PanelProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The opaque card that holds controls at the bottom of the Camera screen. */
export default function Panel({ children, style }: PanelProps): ReactNode {
  return <View style={[tw`mx-2 mb-2 rounded-3xl bg-gray-900 p-4`, style]}>{children}</View>;
}
