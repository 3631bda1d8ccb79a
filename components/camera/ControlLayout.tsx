import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/components/ui/tw';

import CameraBanner from './CameraBanner';
import FocusHeldChip from './FocusHeldChip';
import StatusRow from './StatusRow';

/** `children` are stacked at the bottom of the screen. */
type ControlLayoutProps = { topRow?: ReactNode; children: ReactNode };

export default function ControlLayout({ topRow, children }: ControlLayoutProps): ReactNode {
  return (
    <>
      <StatusRow />
      {topRow}
      <CameraBanner />
      <View style={tw`pointer-events-none flex-1 items-center justify-end pb-2`}>
        <FocusHeldChip />
      </View>
      {children}
    </>
  );
}
