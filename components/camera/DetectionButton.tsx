import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import CameraButton from './CameraButton';

export default function DetectionButton(): ReactNode {
  const { tracking, notifier } = useRuntime();
  const isEnabled = useStore(tracking.store, (state) => state.isEnabled);
  const hasModelFailed = useStore(tracking.store, (state) => state.modelStatus === 'failed');

  function toggleDetection(): void {
    if (hasModelFailed) notifier.showNotice('warning', 'Bird detection could not start. Tap the view to focus.');
    else tracking.setEnabled(!isEnabled);
  }

  return (
    <CameraButton
      label="Detect birds"
      caption="Detect"
      face={{ icon: hasModelFailed ? 'alert-circle-outline' : 'scan' }}
      isOn={isEnabled && !hasModelFailed}
      onPress={toggleDetection}
    />
  );
}
