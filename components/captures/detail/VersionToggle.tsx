import type { ReactNode } from 'react';

import SegmentedControl from '@/components/ui/SegmentedControl';
import tw from '@/components/ui/tw';

import type { CaptureView } from './captureView';

const SEGMENTS = [
  { value: 'original', label: 'Original' },
  { value: 'corrected', label: 'Corrected' },
] as const;

type VersionToggleProps = { view: CaptureView };

/** Renders nothing unless the photo was corrected. */
export default function VersionToggle({ view }: VersionToggleProps): ReactNode {
  if (view.entry.capture.correctionState !== 'applied') return null;
  return (
    <SegmentedControl
      label="Photo version"
      segments={SEGMENTS}
      value={view.version}
      onChange={view.selectVersion}
      style={tw`self-center`}
    />
  );
}
