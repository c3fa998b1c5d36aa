import { useRef, useState } from 'react';
import type { RecordError } from '../../offline/TimeClock';
import { useAppNavigation, type ScanEventType } from '../routes';
import { useScanFlow } from './ScanFlowProvider';
import { useScanRecorder } from './useScanRecorder';

/** A refused code stays in view, and would otherwise vibrate the phone on every frame. */
const REJECTED_SCAN_COOLDOWN_MS = 2500;

export function useQrScanHandler(eventType: ScanEventType) {
  const navigation = useAppNavigation();
  const { showConfirmation } = useScanFlow();
  const recordScan = useScanRecorder(eventType, 'qr');
  const [recordError, setRecordError] = useState<RecordError | null>(null);
  // A ref, because the camera reports a code several times before the next render.
  const isLocked = useRef(false);
  const lastRejectedScan = useRef({ payload: '', timeMs: 0 });

  const handleScan = async (payload: string) => {
    const isCoolingDown =
      payload === lastRejectedScan.current.payload &&
      Date.now() - lastRejectedScan.current.timeMs < REJECTED_SCAN_COOLDOWN_MS;
    if (isLocked.current || isCoolingDown) return;
    isLocked.current = true;
    const result = await recordScan(payload);
    if (result.error) {
      lastRejectedScan.current = { payload, timeMs: Date.now() };
      isLocked.current = false;
      setRecordError(result.error);
    } else {
      showConfirmation(result);
      if (navigation.isFocused()) navigation.goBack();
    }
  };
  return { handleScan, recordError };
}
