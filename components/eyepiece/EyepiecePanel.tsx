import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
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

/** On a shorter screen, a second sentence would make the panel cover the ring. */
const MIN_HEIGHT_FOR_DETAIL = 740;

function getInstructions({ circle, hasCircle }: EyepieceState, frameSize: Size): { summary: string; detail: string } {
  if (!hasCircle) {
    return { summary: 'Mount the phone, or drag the ring.', detail: 'Until then, the whole picture is measured.' };
  }
  if (coversFrame(circle, frameSize)) {
    return { summary: 'The ring is out of view at this zoom.', detail: 'The whole picture is measured.' };
  }
  return {
    summary: 'Drag and pinch the ring onto the bright circle.',
    detail: 'Exposure and colour are measured inside it.',
  };
}

type EyepiecePanelProps = { onDone: () => void };

export default function EyepiecePanel({ onDone }: EyepiecePanelProps): ReactNode {
  const { eyepiece } = useRuntime();
  const eyepieceState = useStore(eyepiece.store);
  const frameSize = useCameraState((state) => getFrameCrop(state).frameSize);
  const isCameraRunning = useCameraState((state) => state.status === 'running');
  const { height } = useSafeAreaFrame();
  const { summary, detail } = getInstructions(eyepieceState, frameSize);

  return (
    <Panel>
      <AppText role="heading" style={tw`font-bold text-lg`}>
        Match the eyepiece
      </AppText>
      <AppText tone="secondary" style={tw`mt-2 text-sm`}>
        {height < MIN_HEIGHT_FOR_DETAIL ? summary : `${summary} ${detail}`}
      </AppText>
      <View style={tw`mt-4 flex-row gap-2.5`}>
        <Button
          label="Find circle"
          icon="locate-outline"
          variant="secondary"
          isBusy={eyepieceState.isFinding}
          isDisabled={!isCameraRunning}
          onPress={eyepiece.findCircle}
          style={tw`min-w-32 grow`}
        />
        <Button label="Done" onPress={onDone} style={tw`min-w-32 grow`} />
      </View>
    </Panel>
  );
}
