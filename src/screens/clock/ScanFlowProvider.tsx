import { createContext, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { RecordedEvent } from '../../offline/TimeClock';
import { NfcPromptSheet } from '../common/NfcPromptSheet';
import type { ScanEventType } from '../routes';
import { RECORD_ERROR_TEXTS, SCAN_TITLES } from './clockTexts';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ForgottenCheckOutSheet } from './ForgottenCheckOutSheet';
import { useHasRequestedCheckOut } from './useClock';
import { useScanRecorder } from './useScanRecorder';

interface ScanFlow {
  openNfcPrompt: (eventType: ScanEventType) => void;
  showConfirmation: (recordedEvent: RecordedEvent) => void;
}

const ScanFlowContext = createContext<ScanFlow | null>(null);

export function useScanFlow(): ScanFlow {
  return useRequiredContext(ScanFlowContext, 'ScanFlowContext');
}

interface NfcScanSheetProps {
  eventType: ScanEventType;
  onRecorded: (recordedEvent: RecordedEvent) => void;
  onClose: () => void;
}

function NfcScanSheet({ eventType, onRecorded, onClose }: NfcScanSheetProps) {
  const recordScan = useScanRecorder(eventType, 'nfc');
  const handleTag = async (tagUid: string) => {
    const result = await recordScan(tagUid);
    if (result.error) return RECORD_ERROR_TEXTS[result.error];
    onRecorded(result);
    return null;
  };
  return <NfcPromptSheet title={SCAN_TITLES[eventType]} onTag={handleTag} onClose={onClose} />;
}

/** Confirms the scan, and then asks about the work session that a check-in left unfinished. */
function RecordedEventSheets({
  recordedEvent,
  onClose,
}: {
  recordedEvent: RecordedEvent;
  onClose: () => void;
}) {
  const [isConfirmed, setIsConfirmed] = useState(false);
  const unfinishedSession = recordedEvent.event.type === 'check_in' ? recordedEvent.previousSession : null;
  const needsCheckOutTime = !useHasRequestedCheckOut(unfinishedSession) && unfinishedSession !== null;
  if (isConfirmed && unfinishedSession)
    return <ForgottenCheckOutSheet session={unfinishedSession} onClose={onClose} />;
  return (
    <ConfirmationSheet
      recordedEvent={recordedEvent}
      onClose={needsCheckOutTime ? () => setIsConfirmed(true) : onClose}
    />
  );
}

/** Holds the NFC prompt and the confirmation above the navigator, so both outlive the scanner screen. */
export function ScanFlowProvider({ children }: { children: ReactNode }) {
  const [nfcEventType, setNfcEventType] = useState<ScanEventType | null>(null);
  const [recordedEvent, setRecordedEvent] = useState<RecordedEvent | null>(null);
  return (
    <ScanFlowContext value={{ openNfcPrompt: setNfcEventType, showConfirmation: setRecordedEvent }}>
      {children}
      {nfcEventType && (
        <NfcScanSheet
          eventType={nfcEventType}
          onRecorded={setRecordedEvent}
          onClose={() => setNfcEventType(null)}
        />
      )}
      {recordedEvent && (
        <RecordedEventSheets recordedEvent={recordedEvent} onClose={() => setRecordedEvent(null)} />
      )}
    </ScanFlowContext>
  );
}
