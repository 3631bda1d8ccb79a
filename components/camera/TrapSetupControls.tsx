import type { ReactNode } from 'react';
import { View } from 'react-native';

import TrapArmingPanel from '@/components/trap/TrapArmingPanel';
import AppText from '@/components/ui/AppText';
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
    <View style={tw`flex-row items-center gap-3 pl-4 pr-5.5`}>
      <ModeSwitch />
      <AppText tone="secondary" style={tw`flex-1 text-right text-caption font-semibold`}>
        Draw round the perch
      </AppText>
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
