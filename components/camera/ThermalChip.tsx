import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip, { type ChipTone } from '@/components/ui/Chip';
import { useRuntime } from '@/hooks/useRuntime';
import type { ThermalState } from '@/lib/services/deviceHealth';

const CHIPS: Record<ThermalState, { label: string; tone: ChipTone }> = {
  nominal: { label: 'Cool', tone: 'neutral' },
  fair: { label: 'Warm', tone: 'neutral' },
  serious: { label: 'Hot', tone: 'warning' },
  critical: { label: 'Too hot', tone: 'warning' },
};

export default function ThermalChip(): ReactNode {
  const thermalState = useStore(useRuntime().thermal.store, (state) => state.thermalState);
  const { label, tone } = CHIPS[thermalState];
  return (
    <Chip icon="thermometer-outline" label={label} tone={tone} accessibilityLabel={`Phone temperature: ${label}`} />
  );
}
