import { createStore } from 'zustand/vanilla';
import type { CheckpointKind } from '../../src/services/generated/api';

interface ScanListener {
  method: CheckpointKind;
  onValue: (value: string) => void;
}

export interface FakeDeviceSwitches {
  isOffline: boolean;
  isNfcMissing: boolean;
  isNfcDisabled: boolean;
  isCameraDenied: boolean;
}

interface FakeDeviceState extends FakeDeviceSwitches {
  /** Set while the scanner or the NFC reader is waiting. */
  scanListener: ScanListener | null;
  printedHtml: string | null;
  openedSettings: 'app' | 'nfc' | null;
}

export const fakeDeviceStore = createStore<FakeDeviceState>(() => ({
  isOffline: false,
  isNfcMissing: false,
  isNfcDisabled: false,
  isCameraDenied: false,
  scanListener: null,
  printedHtml: null,
  openedSettings: null,
}));

/** Returns the function that removes the listener again. */
export function registerScanListener(scanListener: ScanListener): () => void {
  fakeDeviceStore.setState({ scanListener });
  return () => {
    if (fakeDeviceStore.getState().scanListener === scanListener)
      fakeDeviceStore.setState({ scanListener: null });
  };
}
