import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppearance } from '@/components/ui/appearance';
import Icon, { type IconName } from '@/components/ui/Icon';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { getThumbnailPath } from '@/lib/captures/capturePaths';
import type { CaptureEntry } from '@/lib/captures/readGroup';

const BACKGROUNDS = { light: 'bg-gray-200', dark: 'bg-gray-800' };

function getPlaceholderIcon(entry: CaptureEntry | undefined): IconName {
  if (entry?.hasMediaFile === false) return 'alert-circle-outline';
  return entry?.capture.kind === 'clip' ? 'videocam-outline' : 'image-outline';
}

/** `children` are drawn over the image. */
type ThumbnailProps = { entry: CaptureEntry | undefined; style: StyleProp<ViewStyle>; children?: ReactNode };

export default function Thumbnail({ entry, style, children }: ThumbnailProps): ReactNode {
  const { fileSystem } = useRuntime().services;
  const background = BACKGROUNDS[useAppearance()];
  return (
    <View aria-hidden style={[tw`items-center justify-center overflow-hidden ${background}`, style]}>
      {entry?.hasThumbnail ? (
        <Image
          source={fileSystem.getUri(getThumbnailPath(entry.key))}
          recyclingKey={entry.key}
          // A disk cache would keep copies of deleted captures.
          cachePolicy="memory"
          style={tw`absolute inset-0`}
        />
      ) : (
        <Icon name={getPlaceholderIcon(entry)} size={24} color="gray-500" />
      )}
      {children}
    </View>
  );
}
