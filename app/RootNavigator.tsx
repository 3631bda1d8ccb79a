import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import BlankScreen from '@/components/camera/BlankScreen';
import tw from '@/components/ui/tw';
import type { StackRoutes } from '@/hooks/useAppNavigation';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useCaptureQuerySync } from '@/hooks/useCaptureQueries';
import { useKeepAwake } from '@/hooks/useDisplay';
import { useSettings } from '@/hooks/useSettings';

import CaptureDetailScreen from './CaptureDetailScreen';
import FirstRunScreen from './FirstRunScreen';
import LicencesScreen from './LicencesScreen';
import RemoteShutterScreen from './RemoteShutterScreen';
import SettingChoiceScreen from './SettingChoiceScreen';
import TabNavigator from './TabNavigator';
import WatchShutterScreen from './WatchShutterScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

// Android detaches the screen under an opaque one, and a detached preview loses its surface.
const PUSHED_SCREEN_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'android' ? { presentation: 'transparentModal', animation: 'slide_from_right' } : {};

export default function RootNavigator(): ReactNode {
  const firstRunCompleted = useSettings((settings) => settings.firstRunCompleted);
  const isBlank = useCameraScreenState((state) => state.isBlank);
  useKeepAwake();
  useCaptureQuerySync();

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      {/* A flattened view would become a native one with aria-hidden, which detaches the preview. */}
      <View collapsable={false} aria-hidden={isBlank} style={tw`flex-1`}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {firstRunCompleted ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          )}
          <Stack.Group screenOptions={PUSHED_SCREEN_OPTIONS}>
            <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} />
            <Stack.Screen name="SettingChoice" component={SettingChoiceScreen} />
            <Stack.Screen name="RemoteShutter" component={RemoteShutterScreen} />
            <Stack.Screen name="WatchShutter" component={WatchShutterScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </View>
      {isBlank && <BlankScreen />}
    </NavigationContainer>
  );
}
