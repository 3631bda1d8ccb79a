import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import type { Size } from '@/lib/geometry/rect';

import PeakingCanvas from './PeakingCanvas';

type PeakingOverlayProps = { previewSize: Size };

/** Trap keeps the camera running on other tabs and under the blank screen, where peaking would only heat the phone. */
export default function PeakingOverlay({ previewSize }: PeakingOverlayProps): ReactNode {
  const isEnabled = useStore(useRuntime().peaking.store, (state) => state.isEnabled);
  const isBlank = useCameraScreenState((state) => state.isBlank);
  const isFocused = useIsFocused();
  if (!isEnabled || isBlank || !isFocused) return null;

  return (
    <View testID="peaking-overlay" style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
      <PeakingCanvas {...previewSize} />
    </View>
  );
}
