import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import LibraryBanner from '@/components/captures/LibraryBanner';
import Banner from '@/components/ui/Banner';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';

/** Shows the most severe condition that blocks capture, or soon will. Without one, it shows the library banner. */
export default function CameraBanner(): ReactNode {
  const { cameraScreen, thermal, freeSpace } = useRuntime();
  const navigation = useAppNavigation();
  const isTooHot = useStore(thermal.store, (state) => state.thermalState === 'critical');
  const freeSpaceLevel = useStore(freeSpace.store, (state) => state.level);
  const isLibraryBannerDismissed = useCameraScreenState((state) => state.isLibraryBannerDismissed);

  function selectBanner(): ComponentProps<typeof Banner> | null {
    const action = { label: 'Captures', onPress: () => navigation.popTo('Tabs', { screen: 'Captures' }) };
    if (isTooHot) {
      return { icon: 'thermometer', message: 'Your phone is too hot to capture. Shade it and let it cool.' };
    }
    if (freeSpaceLevel === 'full') {
      return { icon: 'server', message: 'Storage is full. Free some space to capture.', action };
    }
    if (freeSpaceLevel === 'low') return { icon: 'server', message: 'Under 500 MB of space left.', action };
    return null;
  }

  const banner = selectBanner();
  const style = tw`mx-4 mt-3`;
  if (banner !== null) {
    return (
      <View style={style}>
        <Banner {...banner} />
      </View>
    );
  }
  if (isLibraryBannerDismissed) return null;
  return <LibraryBanner style={style} onDismiss={() => cameraScreen.setState({ isLibraryBannerDismissed: true })} />;
}
