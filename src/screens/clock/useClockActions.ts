import { useState } from 'react';
import { useUserSession } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import type { ButtonProps } from '../../components/Button';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { findSequenceError, getCheckInOpeningMs, getClockStatus } from '../../offline/clockState';
import type { RecordError } from '../../offline/TimeClock';
import type { CheckpointKind } from '../../services/generated/api';
import { playHaptic } from '../../utils/haptics';
import { useAppNavigation, type ScanEventType } from '../routes';
import { RECORD_ERROR_TEXTS } from './clockTexts';
import { useScanFlow } from './ScanFlowProvider';
import { findDisplayedShift } from './sessionDisplay';
import type { Clock } from './useClock';

/** The break button changes meaning in place, so a double tap would undo itself. */
const DOUBLE_TAP_INTERVAL_MS = 400;

function showRecordError(error: RecordError): void {
  playHaptic('error');
  showToast(RECORD_ERROR_TEXTS[error].title, 'error');
}

export function useClockActions({ snapshot, session }: Clock) {
  const userSession = useUserSession();
  const navigation = useAppNavigation();
  const { openNfcPrompt } = useScanFlow();
  const { formatTime, getDate } = useTimeFormat();
  const [isBreakButtonLocked, setIsBreakButtonLocked] = useState(false);

  const confirmEarlyCheckIn = async (nowMs: number): Promise<boolean> => {
    const shift = findDisplayedShift(snapshot, null, nowMs);
    if (!shift || nowMs >= getCheckInOpeningMs(snapshot, shift) || getDate(shift.start) !== getDate(nowMs))
      return true;
    return confirmAction({
      title: `Check-in opens at ${formatTime(getCheckInOpeningMs(snapshot, shift))}`,
      message: `Your shift starts at ${formatTime(shift.start)}. If you were asked to start early, you can record unscheduled time for your manager to review.`,
      confirmLabel: 'Record unscheduled time',
      cancelLabel: 'Not now',
    });
  };

  const startScan = async (eventType: ScanEventType, method: CheckpointKind) => {
    const nowMs = Date.now();
    const error = findSequenceError(snapshot, session, eventType, nowMs);
    if (error) return showRecordError(error);
    if (eventType === 'check_in' && !(await confirmEarlyCheckIn(nowMs))) return;
    if (method === 'qr') navigation.navigate('Scanner', { eventType });
    else openNfcPrompt(eventType);
  };

  const recordBreakEvent = async (type: 'break_start' | 'break_end') => {
    setIsBreakButtonLocked(true);
    const result = await userSession.recordEvent(type, null);
    setTimeout(() => setIsBreakButtonLocked(false), DOUBLE_TAP_INTERVAL_MS);
    if (result.error) return showRecordError(result.error);
    playHaptic('success');
    showToast(
      `Break ${type === 'break_start' ? 'started' : 'ended'} at ${formatTime(result.event.deviceTime)}`,
    );
  };

  const breakButton: ButtonProps =
    getClockStatus(session) === 'on_break'
      ? { label: 'End break', icon: 'play-outline', onPress: () => recordBreakEvent('break_end') }
      : { label: 'Start break', icon: 'cafe-outline', onPress: () => recordBreakEvent('break_start') };

  return { startScan, breakButton: { ...breakButton, isLoading: isBreakButtonLocked } };
}
