import { waitFor } from '@testing-library/react-native';
import { fakeDeviceStore } from '../dev/device/fakeDeviceStore';

/** Answers the open picker with a small PDF, changed by `overrides`. */
export async function simulateFilePick(overrides = {}) {
  await waitFor(() => expect(fakeDeviceStore.getState().fileRequest).not.toBeNull());
  const file = {
    uri: 'file:///scan.pdf',
    name: 'scan.pdf',
    mime: 'application/pdf',
    size: 2048,
    ...overrides,
  };
  fakeDeviceStore.getState().fileRequest.onResult({ ...file, formPart: new Blob(['%PDF-1.4']) });
}
