import { createStore } from 'zustand/vanilla';
import type { DownloadedFile, PickedFile } from '../../src/device/FileAccess';
import type { CheckpointKind } from '../../src/services/generated/api';

interface ScanListener {
  method: CheckpointKind;
  onValue: (value: string) => void;
}

export interface FileRequest {
  mimeTypes: string[];
  onResult: (file: PickedFile | null) => void;
}

export type SharedFile = DownloadedFile | { name: string; mime: string; text: string };

export interface FakeDeviceSwitches {
  isOffline: boolean;
  isNfcMissing: boolean;
  isNfcDisabled: boolean;
  isCameraDenied: boolean;
}

interface FakeDeviceState extends FakeDeviceSwitches {
  /** Set while the scanner or the NFC reader is waiting. */
  scanListener: ScanListener | null;
  /** Set while a photo or file picker is open. */
  fileRequest: FileRequest | null;
  openedPdf: DownloadedFile | null;
  sharedFile: SharedFile | null;
  printedHtml: string | null;
  openedSettings: 'app' | 'nfc' | null;
}

export const fakeDeviceStore = createStore<FakeDeviceState>(() => ({
  isOffline: false,
  isNfcMissing: false,
  isNfcDisabled: false,
  isCameraDenied: false,
  scanListener: null,
  fileRequest: null,
  openedPdf: null,
  sharedFile: null,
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
