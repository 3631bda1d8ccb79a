import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

import CameraActivityBar from './CameraActivityBar';

const TABS = [
  { name: 'Camera', icon: 'camera' },
  { name: 'Captures', icon: 'images' },
  { name: 'Settings', icon: 'settings' },
] as const;

const DARK_COLORS = { bar: 'border-black bg-black', selected: 'emerald-400', unselected: 'gray-400' };
const LIGHT_COLORS = { bar: 'border-gray-100 bg-white', selected: 'emerald-700', unselected: 'gray-500' };

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedName = state.routes[state.index].name;
  const isCameraSelected = selectedName === 'Camera';
  const colors = isCameraSelected ? DARK_COLORS : LIGHT_COLORS;

  return (
    <View style={tw.style(isCameraSelected ? 'bg-black' : 'bg-gray-50')}>
      {!isCameraSelected && <CameraActivityBar />}
      <View role="tablist" style={[tw`flex-row border-t ${colors.bar}`, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? colors.selected : colors.unselected;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={tw`flex-1 items-center py-1`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText maxFontSizeMultiplier={1.3} style={tw`text-2xs font-semibold text-${color}`}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
