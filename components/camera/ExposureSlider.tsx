import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { formatCompensation } from '@/lib/format/cameraLabels';

import SliderRow from './SliderRow';

export default function ExposureSlider(): ReactNode {
  const { exposure } = useRuntime();
  const compensationEv = useStore(exposure.store, (state) => state.compensationEv);
  return (
    <SliderRow
      label="Exposure"
      startLabel="−2"
      endLabel="+2"
      value={compensationEv}
      valueText={formatCompensation(compensationEv)}
      minimum={-2}
      maximum={2}
      step={1 / 3}
      onChange={exposure.setCompensation}
    />
  );
}
