import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';

import { getDisplayedPath, type CaptureView } from './captureView';
import VersionToggle from './VersionToggle';

type PhotoPreviewProps = { view: CaptureView; onExpand: () => void; onError: () => void };

export default function PhotoPreview({ view, onExpand, onError }: PhotoPreviewProps): ReactNode {
  const { fileSystem } = useRuntime().services;
  return (
    <>
      <Touchable aria-label="View full screen" onPress={onExpand} style={tw`flex-1`}>
        <Image
          accessibilityLabel="Photo"
          source={fileSystem.getUri(getDisplayedPath(view))}
          cachePolicy="memory"
          onError={onError}
          style={tw`flex-1`}
        />
        <View style={tw`absolute right-3 top-3 h-9 w-9 items-center justify-center rounded-full bg-gray-800/90`}>
          <Icon name="expand" size={18} color="white" />
        </View>
      </Touchable>
      <View style={tw`absolute bottom-1.5 self-center`}>
        <VersionToggle view={view} />
      </View>
    </>
  );
}
