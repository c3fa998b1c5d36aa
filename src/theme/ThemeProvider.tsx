import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { ThemeContext } from './ThemeContext';
import { useThemePreference } from './themePreference';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const { preference } = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(
    () => device.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    [device, preference],
  );

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
