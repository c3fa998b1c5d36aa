import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUserSession } from '../../auth/AuthContext';
import type { CheckpointKind } from '../../services/generated/api';
import { playHaptic } from '../../utils/haptics';
import type { ScanEventType } from '../routes';

/** Refreshes the checkpoint cache on mount, and returns the function that records a scanned value. */
export function useScanRecorder(eventType: ScanEventType, method: CheckpointKind) {
  const session = useUserSession();
  useEffect(() => {
    if (onlineManager.isOnline()) session.timeClock.checkpointCache.refreshBeforeScan();
  }, [session]);

  return async (value: string) => {
    const result = await session.recordEvent(eventType, { method, value });
    playHaptic(result.error ? 'error' : 'success');
    return result;
  };
}
