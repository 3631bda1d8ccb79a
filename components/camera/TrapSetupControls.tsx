import type { ReactNode } from 'react';
import { View } from 'react-native';

import TrapArmingPanel from '@/components/trap/TrapArmingPanel';
import Chip from '@/components/ui/Chip';
import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useRuntime } from '@/hooks/useRuntime';

import ControlLayout from './ControlLayout';
import LensRow from './LensRow';
import ModeRow from './ModeRow';
import ModeSwitch from './ModeSwitch';
import ToolRow from './ToolRow';

/** Trap before it is armed. Collapsing its panel brings back the lens and tool rows. */
export default function TrapSetupControls(): ReactNode {
  const { cameraScreen } = useRuntime();
  const isCollapsed = useCameraScreenState((state) => state.isTrapPanelCollapsed);

  const instructionRow = (
    <View style={tw`flex-row items-center justify-between pl-4 pr-1`}>
      <ModeSwitch />
      <Chip tone="plain" label="Draw round the perch" />
    </View>
  );

  return (
    <ControlLayout topRow={isCollapsed ? <LensRow /> : instructionRow} hasBottomBacking={isCollapsed}>
      {isCollapsed && (
        <>
          <ToolRow />
          <ModeRow />
        </>
      )}
      <TrapArmingPanel
        isCollapsed={isCollapsed}
        onCollapsedChange={(isTrapPanelCollapsed) => cameraScreen.setState({ isTrapPanelCollapsed, openSlider: null })}
      />
    </ControlLayout>
  );
}
