import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';

import CameraButton from './CameraButton';
import DetectionButton from './DetectionButton';
import ExposureButton from './ExposureButton';
import ManualFocusButton from './ManualFocusButton';

export default function ToolRow(): ReactNode {
  const { cameraScreen, peaking } = useRuntime();
  const isPeakingEnabled = useStore(peaking.store, (state) => state.isEnabled);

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
      <ExposureButton />
      <CameraButton
        label="Blank screen"
        caption="Blank"
        face={{ icon: 'moon' }}
        onPress={() => cameraScreen.setState({ isBlank: true })}
      />
    </View>
  );
}
