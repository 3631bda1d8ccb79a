import type { ReactNode } from 'react';

import SegmentedControl, { type Segment } from '@/components/ui/SegmentedControl';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import type { CameraMode } from '@/stores/cameraScreenStore';

const MODES: Segment<CameraMode>[] = [
  { value: 'shoot', label: 'Shoot' },
  { value: 'trap', label: 'Trap' },
];

export default function ModeSwitch(): ReactNode {
  const { cameraScreen } = useRuntime();
  const selectedMode = useCameraScreenState((state) => state.mode);
  return (
    <SegmentedControl
      label="Mode"
      segments={MODES}
      value={selectedMode}
      onChange={(mode) => cameraScreen.setState({ mode })}
    />
  );
}
