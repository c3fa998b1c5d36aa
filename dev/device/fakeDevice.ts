import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import type { Device, SecureStore } from '../../src/device/Device';
import { fakeCamera } from './fakeCamera';
import { fakeConnectivity } from './fakeConnectivity';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { fakeDeviceStore } from './fakeDeviceStore';
import { fakeFileAccess } from './fakeFileAccess';
import { fakeNfcReader } from './fakeNfcReader';
import { fakeNotifier } from './fakeNotifier';

const SECURE_KEY_PREFIX = 'fake-secure-store.';

const fakeSecureStore: SecureStore = {
  getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const showPrintedHtml = async (printedHtml: string) => fakeDeviceStore.setState({ printedHtml });

export const fakeDevice: Device = {
  secureStore: fakeSecureStore,
  connectivity: fakeConnectivity,
  camera: fakeCamera,
  nfcReader: fakeNfcReader,
  printer: { printHtml: showPrintedHtml, shareHtmlAsPdf: showPrintedHtml },
  dateTimePicker: fakeDateTimePicker,
  files: fakeFileAccess,
  notifier: fakeNotifier,
  openAppSettings: async () => fakeDeviceStore.setState({ openedSettings: 'app' }),
  setColorScheme: noop,
};
