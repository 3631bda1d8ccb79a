import { useStore } from 'zustand';

import type { TrapState } from '@/lib/trap/trapState';

import { useRuntime } from './useRuntime';

export function useTrapState<Value>(selectValue: (state: TrapState) => Value): Value {
  return useStore(useRuntime().trap.store, selectValue);
}
