import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppearanceContext, type Appearance } from './appearance';
import tw from './tw';

type ScreenProps = { appearance?: Appearance; children: ReactNode };

/** The root of a screen: its background, its status bar and the top safe-area inset. */
export default function Screen({ appearance = 'light', children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = appearance === 'dark';
  return (
    <AppearanceContext value={appearance}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <View style={[tw`flex-1 overflow-hidden ${isDark ? 'bg-black' : 'bg-gray-50'}`, { paddingTop: insets.top }]}>
        {children}
      </View>
    </AppearanceContext>
  );
}
