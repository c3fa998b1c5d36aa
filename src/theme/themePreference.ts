import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from './colors';

export type ThemePreference = ColorScheme | 'system';

export const useThemePreference = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: 'system' }), {
    name: 'shiftmark.theme.v1',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(preference: ThemePreference): void {
  useThemePreference.setState({ preference });
}
