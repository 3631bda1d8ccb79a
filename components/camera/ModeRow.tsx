import type { ReactNode } from 'react';
import { View } from 'react-native';

import SegmentedControl, { type Segment } from '@/components/ui/SegmentedControl';
import tw from '@/components/ui/tw';
import { useCameraScreenState } from '@/hooks/useCameraScreenState';
import { useClipStartMs } from '@/hooks/useClipStartMs';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import type { Settings } from '@/lib/settings/settings';

import ExposureSlider from './ExposureSlider';
import FocusSlider from './FocusSlider';
import ModeSwitch from './ModeSwitch';
import RecordingTimer from './RecordingTimer';
import ZoomSlider from './ZoomSlider';

const OUTPUTS: Segment<Settings['prerollOutput']>[] = [
  { value: 'photos', label: 'Photos' },
  { value: 'clip', label: 'Clip' },
];

/** The row above the shutter: the mode and output switches, unless a slider or the recording timer replaces them. */
export default function ModeRow(): ReactNode {
  const { settings } = useRuntime();
  const openSlider = useCameraScreenState((state) => state.openSlider);
  const isShootMode = useCameraScreenState((state) => state.mode === 'shoot');
  const output = useSettings((state) => state.prerollOutput);
  const clipStartMs = useClipStartMs();

  function renderContent(): ReactNode {
    if (openSlider === 'focus') return <FocusSlider />;
    if (openSlider === 'exposure') return <ExposureSlider />;
    if (openSlider === 'zoom') return <ZoomSlider />;
    if (clipStartMs !== null) return <RecordingTimer startedAtMs={clipStartMs} />;
    return (
      <View style={tw`flex-row justify-between`}>
        <ModeSwitch />
        {isShootMode && (
          <SegmentedControl
            label="Output"
            segments={OUTPUTS}
            value={output}
            onChange={(prerollOutput) => settings.updateSettings({ prerollOutput })}
          />
        )}
      </View>
    );
  }

  return <View style={tw`h-14 justify-center px-4`}>{renderContent()}</View>;
}
