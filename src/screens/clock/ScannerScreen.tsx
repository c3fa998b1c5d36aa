import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useBottomPadding } from '../../components/screen/TabBarContext';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { BRAND_COLORS, COLORS } from '../../theme/colors';
import { ThemeContext } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { useHasNfc } from '../common/useHasNfc';
import type { ScreenProps } from '../routes';
import { RECORD_ERROR_TEXTS, SCAN_TITLES } from './clockTexts';
import { useScanFlow } from './ScanFlowProvider';
import { useCameraPermission } from './useCameraPermission';
import { useQrScanHandler } from './useQrScanHandler';
import { Viewfinder } from './Viewfinder';

const SCAN_TIMEOUT_MS = 60_000;

const INTERRUPTION_TEXTS = {
  timeout: {
    title: 'No code found',
    message: 'The camera paused to save battery. Move closer, or use the torch.',
  },
  camera_error: {
    title: 'The camera did not start',
    message: 'Close other apps that use the camera, then try again.',
  },
};

export function ScannerScreen({ route, navigation }: ScreenProps<'Scanner'>) {
  const { eventType } = route.params;
  const device = useDevice();
  const { openNfcPrompt } = useScanFlow();
  const hasNfc = useHasNfc();
  const isFocused = useIsFocused();
  const hasPermission = useCameraPermission();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomPadding();
  const { handleScan, recordError } = useQrScanHandler(eventType);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [interruption, setInterruption] = useState<keyof typeof INTERRUPTION_TEXTS | null>(null);
  const isScanning = isFocused && hasPermission === true && interruption === null;

  useEffect(() => {
    if (!isScanning) return;
    const timer = setTimeout(() => setInterruption('timeout'), SCAN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isScanning]);

  const switchToNfc = () => {
    navigation.goBack();
    openNfcPrompt(eventType);
  };

  return (
    <ThemeContext value="dark">
      <View style={styles.page}>
        <StatusBar style="light" />
        {isScanning && (
          <device.camera.ScannerView
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setInterruption('camera_error')}
          />
        )}
        {isScanning && <Viewfinder />}
        <Row style={[styles.header, { paddingTop }]}>
          <IconButton icon="close" label="Cancel" onPress={() => navigation.goBack()} />
          <Text role="heading" variant="heading">
            {SCAN_TITLES[eventType]}
          </Text>
          <IconButton
            icon="flashlight-outline"
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={isTorchOn ? 'primary' : 'outlined'}
            isDisabled={!isScanning}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        {hasPermission === false && (
          <EmptyState
            icon="camera-outline"
            title="Camera access is off"
            message="Shiftmark needs the camera to scan the QR code at your site. Allow it in your phone’s settings."
          >
            <Button label="Open settings" icon="settings-outline" onPress={() => device.openAppSettings()} />
          </EmptyState>
        )}
        {interruption && (
          <EmptyState icon="scan-outline" {...INTERRUPTION_TEXTS[interruption]}>
            <Button label="Try again" icon="refresh" onPress={() => setInterruption(null)} />
          </EmptyState>
        )}
        <Column gap="md" style={[styles.footer, { paddingBottom }]}>
          {isScanning && recordError && <Banner tone="red" {...RECORD_ERROR_TEXTS[recordError]} />}
          {hasNfc && (
            <Button label="Tap NFC instead" icon="radio-outline" variant="secondary" onPress={switchToNfc} />
          )}
        </Column>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', backgroundColor: COLORS.dark.page },
  // The scrim keeps the title readable over a bright camera image.
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: BRAND_COLORS.cameraScrim,
  },
  footer: { paddingHorizontal: SPACING.lg },
});
