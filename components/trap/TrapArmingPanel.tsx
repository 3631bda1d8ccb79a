import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Panel from '@/components/ui/Panel';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrapState } from '@/hooks/useTrapState';
import { createDefaultZone } from '@/lib/trap/editZone';
import { getArmBlockReason, type ArmBlockReason } from '@/lib/trap/trapState';
import { isDetectionUsed } from '@/lib/trap/zoneMonitor';

import PanelNote from './PanelNote';
import TrapOptionControls from './TrapOptionControls';
import ZoneButtons from './ZoneButtons';

const BLOCK_MESSAGES: Record<ArmBlockReason, string> = {
  noZone: 'Draw a zone on the picture to arm.',
  zoneOutOfView: 'The zone is out of view. Draw it again.',
  cameraUnavailable: 'The camera is not running.',
  storageFull: 'Storage is full. Free up some space to arm.',
  tooHot: 'Your phone is too hot. Let it cool to arm.',
};

type TrapArmingPanelProps = { isCollapsed: boolean; onCollapsedChange: (isCollapsed: boolean) => void };

export default function TrapArmingPanel({ isCollapsed, onCollapsedChange }: TrapArmingPanelProps): ReactNode {
  const { trap, shutter, tracking, eyepiece } = useRuntime();
  const shutterBlockReason = useStore(shutter.store, (state) => state.blockReason);
  const blockReason = useTrapState((state) => getArmBlockReason(state, shutterBlockReason));
  const zone = useTrapState((state) => state.zone);
  const usesDetection = useStore(tracking.store, isDetectionUsed);
  const [isAdjustingZone, setIsAdjustingZone] = useState(false);
  const showsZoneButtons = isAdjustingZone && zone !== null;
  const showsOptions = !isCollapsed && !showsZoneButtons;

  function toggleOptions(): void {
    setIsAdjustingZone(false);
    onCollapsedChange(showsOptions);
  }

  function toggleZoneButtons(): void {
    if (zone === null) trap.setZone(createDefaultZone(eyepiece.store.getState().circle));
    setIsAdjustingZone(!showsZoneButtons);
  }

  return (
    <Panel style={tw`shrink gap-2.5 p-3`}>
      {showsOptions && (
        <ScrollView alwaysBounceVertical={false}>
          <TrapOptionControls />
        </ScrollView>
      )}
      {showsZoneButtons && <ZoneButtons zone={zone} />}
      {!usesDetection && <PanelNote isWarning message="Detection is off, so any movement triggers." />}
      {blockReason && <PanelNote isWarning={blockReason !== 'noZone'} message={BLOCK_MESSAGES[blockReason]} />}
      {showsOptions && !blockReason && <PanelNote message="Check your first captures while you set up." />}
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton
          label={showsOptions ? 'Hide Trap options' : 'Show Trap options'}
          icon={showsOptions ? 'chevron-down' : 'chevron-up'}
          onPress={toggleOptions}
        />
        <Button label="Arm" isDisabled={blockReason !== null} onPress={trap.armTrap} style={tw`flex-1`} />
        <IconButton
          label={showsZoneButtons ? 'Hide zone buttons' : 'Place zone with buttons'}
          icon="move"
          variant={showsZoneButtons ? 'contrast' : 'secondary'}
          onPress={toggleZoneButtons}
        />
      </View>
    </Panel>
  );
}
