import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import type { Size } from '@/lib/geometry/rect';

import PeakingCanvas from './PeakingCanvas';

type PeakingOverlayProps = { previewSize: Size };

export default function PeakingOverlay({ previewSize }: PeakingOverlayProps): ReactNode {
  const isEnabled = useStore(useRuntime().peaking.store, (state) => state.isEnabled);
  if (!isEnabled) return null;

  return (
    <View testID="peaking-overlay" style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
      <PeakingCanvas {...previewSize} />
    </View>
  );
}
