import type { ReactNode } from 'react';
import { View } from 'react-native';

import SegmentedControl from '@/components/ui/SegmentedControl';
import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useCameraState } from '@/hooks/useCameraState';
import { useClipStartMs } from '@/hooks/useClipStartMs';
import { useRuntime } from '@/hooks/useRuntime';
import { formatZoom, LENS_LABELS } from '@/lib/format/cameraLabels';

import CameraButton from './CameraButton';

export default function LensRow(): ReactNode {
  const { camera, cameraScreen } = useRuntime();
  const lenses = useCameraState((state) => state.lenses);
  const selectedLens = useCameraState((state) => state.lens);
  const zoomText = useCameraState((state) => formatZoom(state.zoom));
  const isZoomOpen = useCameraScreenState((state) => state.openSlider === 'zoom');
  const isRecording = useClipStartMs() !== null;

  return (
    <View style={tw`flex-row items-center justify-between px-3`}>
      <CameraButton
        label="Eyepiece circle"
        face={{ icon: 'ellipse-outline' }}
        isDisabled={isRecording}
        onPress={() => cameraScreen.setState({ isEditingCircle: true, openSlider: null })}
      />
      {lenses.length > 1 && (
        <SegmentedControl
          label="Lens"
          segments={lenses.map((lens) => ({ value: lens, label: LENS_LABELS[lens] }))}
          value={selectedLens}
          isDisabled={isRecording}
          onChange={camera.selectLens}
        />
      )}
      <CameraButton
        label={`Zoom ${zoomText}`}
        face={{ text: zoomText }}
        isOn={isZoomOpen}
        onPress={() => cameraScreen.setState({ openSlider: isZoomOpen ? null : 'zoom' })}
      />
    </View>
  );
}
