import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import TabBar from '@/components/navigation/TabBar';
import TrapSummarySheet from '@/components/trap/TrapSummarySheet';
import type { TabRoutes } from '@/hooks/useAppNavigation';

import CameraScreen from './CameraScreen';
import CapturesScreen from './CapturesScreen';
import SettingsScreen from './SettingsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator(): ReactNode {
  return (
    <>
      {/* On Android a detached preview loses its surface, and Trap keeps the camera running on the other tabs. */}
      <Tabs.Navigator
        detachInactiveScreens={false}
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tabs.Screen name="Camera" component={CameraScreen} />
        <Tabs.Screen name="Captures" component={CapturesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <TrapSummarySheet />
    </>
  );
}
