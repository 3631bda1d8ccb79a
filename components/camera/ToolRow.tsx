import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import { formatCompensation } from '@/lib/format/cameraLabels';

import CameraButton from './CameraButton';
import DetectionButton from './DetectionButton';
import ManualFocusButton from './ManualFocusButton';

export default function ToolRow(): ReactNode {
  const { cameraScreen, exposure, peaking } = useRuntime();
  const isPeakingEnabled = useStore(peaking.store, (state) => state.isEnabled);
  const compensationEv = useStore(exposure.store, (state) => state.compensationEv);
  const isExposureOpen = useCameraScreenState((state) => state.openSlider === 'exposure');

  return (
    <View style={tw`flex-row justify-evenly`}>
      <DetectionButton />
      <ManualFocusButton />
      <CameraButton
        label="Focus peaking"
        caption="Peak"
        face={{ icon: 'pulse' }}
        isOn={isPeakingEnabled}
        onPress={() => peaking.setEnabled(!isPeakingEnabled)}
      />
      <CameraButton
        label="Exposure"
        caption={compensationEv === 0 ? 'Exposure' : formatCompensation(compensationEv)}
        face={{ icon: 'sunny' }}
        isOn={isExposureOpen || compensationEv !== 0}
        onPress={() => cameraScreen.setState({ openSlider: isExposureOpen ? null : 'exposure' })}
      />
      <CameraButton
        label="Blank screen"
        caption="Blank"
        face={{ icon: 'moon' }}
        onPress={() => cameraScreen.setState({ isBlank: true })}
      />
    </View>
  );
}
