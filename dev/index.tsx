import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { AuthController } from '../src/auth/AuthController';
import { fakeDevice } from './device/fakeDevice';
import { fakeDeviceStore } from './device/fakeDeviceStore';
import { Preview } from './preview/Preview';

const searchParams = new URLSearchParams(location.search);
const apiUrl = searchParams.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
const auth = new AuthController(fakeDevice.secureStore, apiUrl);

// End-to-end tests operate the fake device through this global.
Object.assign(globalThis, { fakeDeviceStore });
addEventListener('offline', () => fakeDeviceStore.setState({ isOffline: true }));
addEventListener('online', () => fakeDeviceStore.setState({ isOffline: false }));

function DevRoot() {
  return (
    <Preview auth={auth} hasControls={searchParams.get('controls') !== 'off'}>
      <App device={fakeDevice} auth={auth} />
    </Preview>
  );
}

registerRootComponent(DevRoot);
