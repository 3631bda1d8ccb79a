import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';

import CameraButton from './CameraButton';

/** A press opens the focus slider in MF. A press while that slider is open returns to autofocus. */
export default function ManualFocusButton(): ReactNode {
  const { cameraScreen, focus, notifier } = useRuntime();
  const isManual = useStore(focus.store, (state) => state.mode === 'manual');
  const isSliderOpen = useCameraScreenState((state) => state.openSlider === 'focus');
  const capabilities = useCameraState((state) => state.capabilities);

  function handlePress(): void {
    if (!isManual && !capabilities?.supportsManualFocus) {
      notifier.showNotice('info', 'This lens has no manual focus. Use your scope’s focus wheel.');
      return;
    }
    focus.setMode(isSliderOpen ? 'auto' : 'manual');
    cameraScreen.setState({ openSlider: isSliderOpen ? null : 'focus' });
  }

  return (
    <CameraButton
      label="Manual focus"
      caption="Focus"
      face={{ text: 'MF' }}
      isOn={isManual}
      isDisabled={capabilities === null}
      onPress={handlePress}
    />
  );
}
