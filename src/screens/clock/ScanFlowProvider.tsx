import { createContext, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { RecordedEvent } from '../../offline/TimeClock';
import { NfcPromptSheet } from '../common/NfcPromptSheet';
import type { ScanEventType } from '../routes';
import { RECORD_ERROR_TEXTS, SCAN_TITLES } from './clockTexts';
import { ConfirmationSheet } from './ConfirmationSheet';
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
        <ConfirmationSheet recordedEvent={recordedEvent} onClose={() => setRecordedEvent(null)} />
      )}
    </ScanFlowContext>
  );
}
