import { toLocalDay, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from './Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

/** Epoch milliseconds, updated every minute. */
export function useNow(): number {
  return useStore(useRuntime().timeStore, (state) => state.now);
}

export function useToday(): CalendarDay {
  return useStore(useRuntime().timeStore, (state) => toLocalDay(new Date(state.now)));
}
