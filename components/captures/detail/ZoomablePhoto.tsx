import { Image } from 'expo-image';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type ResumableZoomRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import type { Size } from '@/lib/geometry/rect';

import { getDisplayedPath, type CaptureView } from './captureView';

/** Also the scale of a double tap. A 12 MP photo passes one image pixel per screen pixel at about 2.6. */
const MAX_SCALE = 4;

type ZoomablePhotoProps = { view: CaptureView; zoomRef: Ref<ResumableZoomRefType> };

/** Only the image source changes with the version or the frame, so the zoom position is kept. */
export default function ZoomablePhoto({ view, zoomRef }: ZoomablePhotoProps): ReactNode {
  const { fileSystem } = useRuntime().services;
  const [containerSize, setContainerSize] = useState<Size>(useSafeAreaFrame());
  const { width, height } = view.entry.capture;
  // An unreadable record has no size, so the size of the decoded image replaces this value.
  const [aspectRatio, setAspectRatio] = useState(height > 0 ? width / height : 1);

  function selectAdjacentEntry(direction: SwipeDirection): void {
    if (direction !== 'left' && direction !== 'right') return;
    const adjacentEntry = view.entries[view.entries.indexOf(view.entry) + (direction === 'left' ? 1 : -1)];
    if (adjacentEntry) view.selectEntry(adjacentEntry.key);
  }

  /** The library calls `onSwipe` on the UI thread. */
  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    scheduleOnRN(selectAdjacentEntry, direction);
  }

  return (
    <View style={tw`absolute inset-0`} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE} onSwipe={handleSwipe}>
        <Image
          accessibilityLabel="Full-screen photo"
          source={fileSystem.getUri(getDisplayedPath(view))}
          cachePolicy="memory"
          // Full resolution on both platforms. With `fill`, Android downscales only a bitmap too large to draw.
          contentFit="fill"
          allowDownscaling={Platform.OS === 'android'}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}
