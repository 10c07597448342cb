import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime';
import type { Settings } from './settingsStore';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useRuntime().settingsStore, (settings) => settings[name]);
}
