import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';
import { getFrameCrop } from '@/lib/camera/cameraState';

import CameraStatusMessage from './CameraStatusMessage';
import CaptureFeedback from './CaptureFeedback';
import PreviewOverlays from './PreviewOverlays';
import TimerCountdown from './TimerCountdown';

/** The preview is centred between the Shoot controls, and stays there when a panel replaces them. */
const TOP_CONTROLS_HEIGHT = 104;
const BOTTOM_CONTROLS_HEIGHT = 220;

export default function Viewfinder(): ReactNode {
  const { services, shutter } = useRuntime();
  const { CameraPreview } = services.views;
  const timerEndsAtMs = useStore(shutter.store, (state) => state.timerEndsAtMs);
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const isFocused = useIsFocused();
  const isBlank = useCameraScreenState((state) => state.isBlank);
  const isRunning = useCameraState((state) => state.status === 'running');
  const frameSize = useCameraState((state) => getFrameCrop(state).frameSize);
  const previewSize = { width, height: (width * frameSize.height) / frameSize.width };

  return (
    <View
      style={[
        tw`absolute inset-0 justify-center`,
        { paddingTop: insets.top + TOP_CONTROLS_HEIGHT, paddingBottom: BOTTOM_CONTROLS_HEIGHT },
      ]}
    >
      <View testID="camera-preview" style={[tw`overflow-hidden`, previewSize]}>
        <CameraPreview />
        {isRunning && isFocused && !isBlank && <PreviewOverlays previewSize={previewSize} />}
        <CaptureFeedback />
        {timerEndsAtMs !== null && <TimerCountdown endsAtMs={timerEndsAtMs} />}
        <CameraStatusMessage />
      </View>
    </View>
  );
}
