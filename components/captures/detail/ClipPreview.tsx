import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import Thumbnail from '@/components/captures/Thumbnail';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { getMediaPath } from '@/lib/captures/capturePaths';
import type { CaptureEntry } from '@/lib/captures/readGroup';

import ClipPlayer from './ClipPlayer';

type ClipPreviewProps = { entry: CaptureEntry; onError: () => void };

/** Shows the thumbnail until the user plays the clip, so that opening a capture does not pause Trap. */
export default function ClipPreview({ entry, onError }: ClipPreviewProps): ReactNode {
  const { fileSystem } = useRuntime().services;
  const [isPlaying, setIsPlaying] = useState(false);

  if (isPlaying) {
    const uri = fileSystem.getUri(getMediaPath(entry.capture.mediaPath));
    return <ClipPlayer uri={uri} onEnd={() => setIsPlaying(false)} onError={onError} />;
  }
  return (
    <Touchable aria-label="Play clip" onPress={() => setIsPlaying(true)} style={tw`flex-1`}>
      <Thumbnail entry={entry} style={tw`flex-1`}>
        <View style={tw`absolute h-18 w-18 items-center justify-center rounded-full bg-gray-900/90 pl-1`}>
          <Icon name="play" size={34} color="white" />
        </View>
      </Thumbnail>
    </Touchable>
  );
}
