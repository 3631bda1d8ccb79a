import { useStore } from 'zustand';

import type { Settings } from '@/lib/settings/settings';

import { useRuntime } from './useRuntime';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settings.store, selectValue);
}
