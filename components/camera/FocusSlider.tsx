import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

import SliderRow from './SliderRow';

export default function FocusSlider(): ReactNode {
  const { focus } = useRuntime();
  const lensPosition = useStore(focus.store, (state) => state.lensPosition);
  return (
    <SliderRow
      label="Focus distance"
      startLabel="Near"
      endLabel="Far"
      value={lensPosition}
      valueText={`${Math.round(lensPosition * 100)}%`}
      minimum={0}
      maximum={1}
      step={0.005}
      onChange={focus.setLensPosition}
    />
  );
}
