import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { AuthController } from './auth/AuthController';
import { AuthProvider } from './auth/AuthProvider';
import { ErrorFallback } from './components/ErrorFallback';
import { ICON_FONT } from './components/Icon';
import { ToastHost } from './components/toast';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONTS } from './theme/typography';

void preventAutoHideAsync();

interface AppProps {
  device: Device;
  /** Created by the entry point, which shares it with the background task. */
  auth: AuthController;
}

export function App({ device, auth }: AppProps) {
  // A font that fails to load falls back to the system font and must not block clocking in.
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <ThemeProvider>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={ErrorFallback}>
              <AuthProvider auth={auth}>{(areFontsLoaded || fontError) && <RootNavigator />}</AuthProvider>
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </ThemeProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
