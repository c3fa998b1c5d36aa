import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ScannerViewProps } from '../../src/device/Device';
import { fakeDeviceStore, registerScanListener } from './fakeDeviceStore';

function FakeScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  useEffect(() => registerScanListener({ method: 'qr', onValue: onScan }), [onScan]);
  return (
    <LinearGradient
      colors={['#15171c', isTorchOn ? '#7d8494' : '#3d424e', '#15171c']}
      style={StyleSheet.absoluteFill}
    />
  );
}

const hasPermission = async () => !fakeDeviceStore.getState().isCameraDenied;

export const fakeCamera: Camera = {
  hasPermission,
  requestPermission: hasPermission,
  ScannerView: FakeScannerView,
};
