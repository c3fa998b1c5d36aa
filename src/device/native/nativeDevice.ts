import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';
import type { Device } from '../Device';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeFileAccess } from './fileAccess';
import { nativeNfcReader } from './nfcReader';
import { nativeNotifier } from './notifier';
import { nativePrinter } from './printer';
import { nativeSecureStore } from './secureStore';

export function createNativeDevice(apiUrl: string): Device {
  return {
    secureStore: nativeSecureStore,
    connectivity: createNativeConnectivity(apiUrl),
    camera: nativeCamera,
    nfcReader: nativeNfcReader,
    printer: nativePrinter,
    dateTimePicker: nativeDateTimePicker,
    files: nativeFileAccess,
    notifier: nativeNotifier,
    openAppSettings: openSettings,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  };
}
