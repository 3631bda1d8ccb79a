import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import appIcon from '@/assets/images/icon.png';
import CameraAccessMessage from '@/components/camera/CameraAccessMessage';
import LibraryBanner from '@/components/captures/LibraryBanner';
import PermissionRow from '@/components/settings/PermissionRow';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Group from '@/components/ui/Group';
import Icon from '@/components/ui/Icon';
import Screen from '@/components/ui/Screen';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { PERMISSION_NAMES, type PermissionName } from '@/lib/services/permissions';

/** Location is optional, so only its own button asks for it. */
const PERMISSIONS_REQUESTED_ON_CONTINUE: PermissionName[] = ['camera', 'microphone', 'photoLibrary'];

export default function FirstRunScreen(): ReactNode {
  const { permissions, settings } = useRuntime();
  const insets = useSafeAreaInsets();
  const statuses = useStore(permissions.store);
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeFirstRun(): Promise<void> {
    setIsRequesting(true);
    for (const name of PERMISSIONS_REQUESTED_ON_CONTINUE) {
      if (permissions.store.getState()[name] === 'undetermined') await permissions.requestPermission(name);
    }
    settings.updateSettings({ firstRunCompleted: true });
  }

  if (statuses.camera === 'denied' && !isRequesting) {
    return (
      <Screen appearance="dark">
        <CameraAccessMessage />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow justify-evenly gap-4 px-4 py-3`}>
        <View style={tw`items-center`}>
          <View style={[tw`rounded-3xl`, { boxShadow: '0 8px 24px rgba(4, 120, 87, 0.2)' }]}>
            <Image source={appIcon} accessible={false} style={tw`h-24 w-24 rounded-3xl`} />
          </View>
          <AppText role="heading" style={tw`mt-4 text-4xl font-bold`}>
            Eyering
          </AppText>
          <AppText tone="secondary" style={tw`mt-1 text-center`}>
            The camera for your scope.{'\n'}It finds the bird and keeps it sharp.
          </AppText>
        </View>
        <View style={tw`gap-3`}>
          <Group>
            {PERMISSION_NAMES.map((name) => (
              <PermissionRow key={name} name={name} />
            ))}
          </Group>
          {statuses.photoLibrary === 'denied' && <LibraryBanner />}
          <View style={tw`flex-row items-center justify-center gap-1.5`}>
            <Icon name="lock-closed" size={14} color="gray-500" />
            <AppText tone="secondary" style={tw`shrink text-caption`}>
              No account. Nothing is uploaded.
            </AppText>
          </View>
        </View>
      </ScrollView>
      <Button
        label="Continue"
        isBusy={isRequesting}
        onPress={completeFirstRun}
        style={[tw`mx-4 mt-2`, { marginBottom: insets.bottom + 16 }]}
      />
    </Screen>
  );
}
