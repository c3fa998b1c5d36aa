import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { Camera, ScannerViewProps } from '../Device';

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
