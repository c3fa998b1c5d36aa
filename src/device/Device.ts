import type { ComponentType } from 'react';
import type { FileAccess } from './FileAccess';
import type { Notifier } from './Notifier';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
}

export type NfcFailure = 'disabled' | 'timeout' | 'read_failed';
export type NfcReadResult = { status: 'read'; tagUid: string } | { status: 'cancelled' | NfcFailure };

export interface NfcReader {
  isSupported(): Promise<boolean>;
  readTag(signal: AbortSignal): Promise<NfcReadResult>;
  openSettings(): Promise<void>;
}

export interface Printer {
  printHtml(html: string): Promise<void>;
  shareHtmlAsPdf(html: string, title: string): Promise<void>;
}

export interface PickerViewProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. */
  initialValue: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** True when `PickerView` opens its own dialog and calls `onChange` once, on confirmation. */
  isDialog: boolean;
  PickerView: ComponentType<PickerViewProps>;
}

/** What cannot run in a browser or a test. The entry point supplies an implementation. */
export interface Device {
  secureStore: SecureStore;
  connectivity: Connectivity;
  camera: Camera;
  nfcReader: NfcReader;
  printer: Printer;
  dateTimePicker: DateTimePicker;
  files: FileAccess;
  notifier: Notifier;
  openAppSettings(): Promise<void>;
  /** Applies the theme to system UI such as the keyboard and pickers. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}
