import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Panel from '@/components/ui/Panel';
import tw from '@/components/ui/tw';
import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';
import { getFrameCrop } from '@/lib/camera/cameraState';
import type { EyepieceState } from '@/lib/eyepiece/eyepieceController';
import type { Size } from '@/lib/geometry/rect';
import { coversFrame } from '@/lib/geometry/visibleCircle';

function getInstructions({ circle, hasCircle }: EyepieceState, frameSize: Size): string {
  if (!hasCircle)
    return 'No circle yet, so the whole picture is measured. Put the phone on the scope, or drag the ring.';
  if (coversFrame(circle, frameSize))
    return 'The ring is larger than the picture at this zoom, so the whole picture is measured.';
  return 'Drag and pinch the ring onto the bright circle. Exposure and colour are measured inside it.';
}

type EyepiecePanelProps = { onDone: () => void };

export default function EyepiecePanel({ onDone }: EyepiecePanelProps): ReactNode {
  const { eyepiece } = useRuntime();
  const eyepieceState = useStore(eyepiece.store);
  const frameSize = useCameraState((state) => getFrameCrop(state).frameSize);
  const isCameraRunning = useCameraState((state) => state.status === 'running');

  return (
    <Panel>
      <AppText role="heading" style={tw`font-bold text-lg`}>
        Match the eyepiece
      </AppText>
      <AppText tone="secondary" style={tw`mt-2 text-sm`}>
        {getInstructions(eyepieceState, frameSize)}
      </AppText>
      <View style={tw`mt-4 flex-row gap-2.5`}>
        <Button
          label="Find circle"
          icon="locate-outline"
          variant="secondary"
          isBusy={eyepieceState.isFinding}
          isDisabled={!isCameraRunning}
          onPress={eyepiece.findCircle}
          style={tw`flex-1`}
        />
        <Button label="Done" onPress={onDone} style={tw`flex-1`} />
      </View>
    </Panel>
  );
}
