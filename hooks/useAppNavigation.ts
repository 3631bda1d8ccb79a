import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ChoiceSettingName } from '@/lib/settings/settings';

export type TabRoutes = {
  Camera: undefined;
  Captures: { trapSessionId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  CaptureDetail: { captureKey: string };
  SettingChoice: { settingName: ChoiceSettingName };
  RemoteShutter: undefined;
  WatchShutter: undefined;
  Licences: undefined;
};

/** Open a tab from any screen with `navigation.popTo('Tabs', { screen })`. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
