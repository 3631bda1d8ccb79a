import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import EyepieceOverlay from '@/components/eyepiece/EyepieceOverlay';
import TrapZoneOverlay from '@/components/trap/TrapZoneOverlay';
import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import { FULL_FRAME, getRectCenter, type Size } from '@/lib/geometry/rect';

import FocusReticle from './FocusReticle';
import PeakingOverlay from './PeakingOverlay';
import TrackingBox from './TrackingBox';

const MAX_TAP_DISTANCE = 16;

type PreviewOverlaysProps = { previewSize: Size };

/** Everything that is drawn in frame space, with the preview's tap and pinch gestures. */
export default function PreviewOverlays({ previewSize }: PreviewOverlaysProps): ReactNode {
  const { camera, focus } = useRuntime();
  const isEditingCircle = useCameraScreenState((state) => state.isEditingCircle);
  const isTrapMode = useCameraScreenState((state) => state.mode === 'trap');

  const tapGesture = Gesture.Tap()
    .withTestId('preview-tap')
    .enabled(!isEditingCircle)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ x, y }) => focus.handlePreviewTap({ x: x / previewSize.width, y: y / previewSize.height }));
  const pinchGesture = Gesture.Pinch()
    .withTestId('preview-pinch')
    .enabled(!isEditingCircle)
    .runOnJS(true)
    .onChange(({ scaleChange }) => camera.setZoom(camera.store.getState().zoom * scaleChange));

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
      <View collapsable={false} style={tw`absolute inset-0`}>
        <View
          accessible
          role="img"
          aria-label="Scope view"
          accessibilityActions={[{ name: 'activate', label: 'Focus on the centre' }]}
          onAccessibilityAction={() => focus.handlePreviewTap(getRectCenter(FULL_FRAME))}
          style={tw`absolute inset-0`}
        />
        <PeakingOverlay previewSize={previewSize} />
        <EyepieceOverlay previewSize={previewSize} isEditing={isEditingCircle} />
        {!isEditingCircle && (
          <>
            <TrackingBox previewSize={previewSize} />
            <FocusReticle previewSize={previewSize} />
            {isTrapMode && <TrapZoneOverlay previewSize={previewSize} />}
          </>
        )}
      </View>
    </GestureDetector>
  );
}
