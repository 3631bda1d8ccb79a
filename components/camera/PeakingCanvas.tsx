import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import type { Size } from '@/lib/geometry/rect';
import type { PeakingImage } from '@/lib/peaking/samplePeakingImage';

import { recordPeakingPicture } from './recordPeakingPicture';

export default function PeakingCanvas({ width, height }: Size): ReactNode {
  const { peaking } = useRuntime();
  const [emptyPicture] = useState(() => recordPeakingPicture(null, { width, height }));
  const picture = useSharedValue(emptyPicture);

  useEffect(() => {
    function showImage(image: PeakingImage | null): void {
      const nextPicture = recordPeakingPicture(image, { width, height });
      // Only the UI thread knows that it has finished drawing the previous picture.
      scheduleOnUI(() => {
        'worklet';
        const previousPicture = picture.get();
        picture.set(nextPicture);
        previousPicture.dispose();
      });
    }

    const removeListener = peaking.addImageListener(showImage);
    return () => {
      removeListener();
      showImage(null);
    };
  }, [peaking, picture, width, height]);

  return (
    <Canvas style={tw`flex-1`}>
      <Picture picture={picture} />
    </Canvas>
  );
}
