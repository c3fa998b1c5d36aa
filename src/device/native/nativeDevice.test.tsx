import { addEventListener, configure } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { CameraView } from 'expo-camera';
import { printAsync } from 'expo-print';
import { setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './backgroundTask';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { nativePrinter } from './printer';
import { nativeSecureStore } from './secureStore';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after_first_unlock',
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

describe('connectivity', () => {
  it("probes the app's own server", () => {
    createNativeConnectivity('https://api.example.com');
    expect(configure).toHaveBeenCalledWith({
      reachabilityUrl: 'https://api.example.com/reachability',
      useNativeReachability: false,
    });
  });

  it.each([
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])('maps isConnected=%s, isInternetReachable=%s to %s', (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNativeConnectivity('https://api.example.com').subscribe(listener);
    addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('camera', () => {
  it('passes the decoded data to onScan', () => {
    const onScan = jest.fn();
    render(<nativeCamera.ScannerView onScan={onScan} />);
    CameraView.mock.lastCall[0].onBarcodeScanned({ type: 'qr', data: 'att:v1:a:b' });
    expect(onScan).toHaveBeenCalledWith('att:v1:a:b');
  });

  it('enables the torch', () => {
    render(<nativeCamera.ScannerView isTorchOn />);
    expect(CameraView.mock.lastCall[0].enableTorch).toBe(true);
  });
});

describe('printer', () => {
  it('resolves when the iOS dialog closes without printing', async () => {
    printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
    await expect(nativePrinter.printHtml('')).resolves.toBeUndefined();
  });

  it('rejects on any other error', async () => {
    printAsync.mockRejectedValue(new Error('Rendering failed'));
    await expect(nativePrinter.printHtml('')).rejects.toThrow('Rendering failed');
  });
});

it('stores tokens so that they are readable on a locked phone', async () => {
  await nativeSecureStore.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'after_first_unlock' });
});

it('reports a failed background task to the system', async () => {
  registerBackgroundTask(() => Promise.reject(new Error()));
  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult.Failed);
});
