import type { NfcReader, NfcReadResult } from '../../src/device/Device';
import { fakeDeviceStore, registerScanListener } from './fakeDeviceStore';

const READ_TIMEOUT_MS = 30_000;

async function readTag(signal: AbortSignal): Promise<NfcReadResult> {
  if (fakeDeviceStore.getState().isNfcDisabled) return { status: 'disabled' };
  return new Promise((resolve) => {
    const finishRead = (result: NfcReadResult) => {
      clearTimeout(timer);
      removeListener();
      resolve(result);
    };
    const timer = setTimeout(() => finishRead({ status: 'timeout' }), READ_TIMEOUT_MS);
    const removeListener = registerScanListener({
      method: 'nfc',
      onValue: (tagUid) => finishRead({ status: 'read', tagUid }),
    });
    signal.addEventListener('abort', () => finishRead({ status: 'cancelled' }));
  });
}

export const fakeNfcReader: NfcReader = {
  isSupported: async () => !fakeDeviceStore.getState().isNfcMissing,
  readTag,
  openSettings: async () => fakeDeviceStore.setState({ openedSettings: 'nfc' }),
};
