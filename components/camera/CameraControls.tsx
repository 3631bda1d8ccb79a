import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import EyepiecePanel from '@/components/eyepiece/EyepiecePanel';
import TrapWatchingPanel from '@/components/trap/TrapWatchingPanel';
import { useBackAction } from '@/hooks/useBackAction';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';
import { selectUserRecording } from '@/lib/shutter/shutterState';

import ControlLayout from './ControlLayout';
import LensRow from './LensRow';
import ModeRow from './ModeRow';
import ShutterRow from './ShutterRow';
import ToolRow from './ToolRow';
import TrapSetupControls from './TrapSetupControls';

/** Chooses the controls that float over the preview. */
export default function CameraControls(): ReactNode {
  const { cameraScreen, shutter, trap } = useRuntime();
  const isFocused = useIsFocused();
  const mode = useCameraScreenState((state) => state.mode);
  const isEditingCircle = useCameraScreenState((state) => state.isEditingCircle);
  const isTrapArmed = useStore(trap.store, (state) => state.session !== null);
  // A remote or a watch can start a recording in Trap mode, and only the Shoot controls can stop it.
  const hasUserRecording = useStore(shutter.store, selectUserRecording) !== null;

  const closeCircleEditor = (): void => cameraScreen.setState({ isEditingCircle: false });
  useBackAction(isFocused && isEditingCircle, closeCircleEditor);

  if (isEditingCircle) {
    return (
      <ControlLayout>
        <EyepiecePanel onDone={closeCircleEditor} />
      </ControlLayout>
    );
  }
  if (isTrapArmed && !hasUserRecording) {
    return (
      <ControlLayout>
        <TrapWatchingPanel onBlankScreen={() => cameraScreen.setState({ isBlank: true })} />
      </ControlLayout>
    );
  }
  if (mode === 'trap' && !hasUserRecording) return <TrapSetupControls />;
  return (
    <ControlLayout topRow={<LensRow />} hasBottomBacking>
      <ToolRow />
      <ModeRow />
      <ShutterRow />
    </ControlLayout>
  );
}
