import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { MAX_COMPENSATION_EV } from '@/lib/exposure/exposureController';
import { formatCompensation } from '@/lib/format/cameraLabels';

import SliderRow from './SliderRow';

export default function ExposureSlider(): ReactNode {
  const { exposure } = useRuntime();
  const compensationEv = useStore(exposure.store, (state) => state.compensationEv);
  return (
    <SliderRow
      label="Exposure"
      startLabel={`−${MAX_COMPENSATION_EV}`}
      endLabel={`+${MAX_COMPENSATION_EV}`}
      value={compensationEv}
      valueText={formatCompensation(compensationEv)}
      minimum={-MAX_COMPENSATION_EV}
      maximum={MAX_COMPENSATION_EV}
      step={1 / 3}
      onChange={exposure.setCompensation}
    />
  );
}
