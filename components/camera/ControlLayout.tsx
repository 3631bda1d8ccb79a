import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useClipStartMs } from '@/hooks/useClipStartMs';

import CameraBanner from './CameraBanner';
import FocusHeldChip from './FocusHeldChip';
import RecordingTimer from './RecordingTimer';
import StatusRow from './StatusRow';

/** Keeps a text contrast of 4.5:1 over a white preview. */
const BACKING = 'bg-black/80';

type ControlLayoutProps = {
  topRow?: ReactNode;
  /** For `children` that have no background of their own. */
  hasBottomBacking?: boolean;
  /** Stacked at the bottom of the screen. */
  children: ReactNode;
};

export default function ControlLayout({ topRow, hasBottomBacking, children }: ControlLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const statusBarOverlap = { marginTop: -insets.top, paddingTop: insets.top };
  const clipStartMs = useClipStartMs();
  const isModeRowReplaced = useCameraScreenState((state) => state.openSlider !== null || state.isEditingCircle);

  return (
    <>
      <View style={[tw.style(BACKING, topRow !== undefined && 'pb-2'), statusBarOverlap]}>
        <StatusRow />
        {topRow}
      </View>
      <CameraBanner />
      <View style={tw`pointer-events-none flex-1 items-center justify-end gap-2 pb-2`}>
        <FocusHeldChip />
        {clipStartMs !== null && isModeRowReplaced && <RecordingTimer startedAtMs={clipStartMs} />}
      </View>
      <View style={tw.style('shrink', hasBottomBacking && `${BACKING} pt-2`)}>{children}</View>
    </>
  );
}
