import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import Banner from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';

type LibraryBannerProps = { style?: StyleProp<ViewStyle>; onDismiss?: () => void };

/** Renders nothing while photo library access is granted. */
export default function LibraryBanner({ style, onDismiss }: LibraryBannerProps): ReactNode {
  const { permissions } = useRuntime();
  const status = useStore(permissions.store, (state) => state.photoLibrary);
  if (status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: 'Settings', onPress: permissions.openSystemSettings }
      : { label: 'Allow', onPress: () => permissions.requestPermission('photoLibrary') };
  return (
    <View style={style}>
      <Banner
        icon="images"
        message="Photo library access is off, so captures are saved in Eyering only."
        action={action}
        onDismiss={onDismiss}
      />
    </View>
  );
}
