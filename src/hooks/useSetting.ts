import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().stores.settings, (settings) => settings[name]);
}
