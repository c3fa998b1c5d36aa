import './src/device/native/intlPolyfills';
import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { AuthController } from './src/auth/AuthController';
import { registerBackgroundTask } from './src/device/native/backgroundTask';
import { deleteTemporaryFiles } from './src/device/native/fileAccess';
import { createNativeDevice } from './src/device/native/nativeDevice';
import { syncShiftNotifications } from './src/screens/roster/notifications/shiftNotificationSync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set at build time');

const nativeDevice = createNativeDevice(apiUrl);
const auth = new AuthController(nativeDevice.secureStore, apiUrl);

// At module scope, because a background launch mounts no component.
registerBackgroundTask(async () => {
  await auth.syncAllUsers();
  await syncShiftNotifications(auth, nativeDevice.notifier);
});

function Root() {
  useEffect(() => deleteTemporaryFiles(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={nativeDevice} auth={auth} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
