import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';
import { formatCompensation } from '@/lib/format/cameraLabels';

import CameraButton from './CameraButton';

export default function ExposureButton(): ReactNode {
  const { cameraScreen, exposure, notifier } = useRuntime();
  const compensationEv = useStore(exposure.store, (state) => state.compensationEv);
  const isSliderOpen = useCameraScreenState((state) => state.openSlider === 'exposure');
  const lacksManualExposure = useCameraState((state) => state.capabilities?.sensorLimits === null);

  function toggleSlider(): void {
    if (!isSliderOpen && lacksManualExposure) {
      notifier.showNotice('info', 'Your phone sets the shutter and ISO on this lens.');
    }
    cameraScreen.setState({ openSlider: isSliderOpen ? null : 'exposure' });
  }

  return (
    <CameraButton
      label="Exposure"
      caption={compensationEv === 0 ? 'Exposure' : formatCompensation(compensationEv)}
      face={{ icon: 'sunny' }}
      isOn={isSliderOpen || compensationEv !== 0}
      onPress={toggleSlider}
    />
  );
}
