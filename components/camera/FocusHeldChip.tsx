import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/ui/Chip';
import { useRuntime } from '@/hooks/useRuntime';

export default function FocusHeldChip(): ReactNode {
  const isHeld = useStore(useRuntime().focus.store, (state) => state.isHeld);
  return isHeld && <Chip icon="lock-closed" label="Focus held" />;
}
