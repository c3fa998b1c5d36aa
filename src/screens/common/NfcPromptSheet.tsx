import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/sheet/Sheet';
import type { NfcFailure, NfcReadResult } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { useOnForeground } from '../../hooks/useOnForeground';

interface FailureText {
  title: string;
  message: string;
}

const FAILURE_TEXTS: Record<NfcFailure, FailureText> = {
  disabled: {
    title: 'NFC is switched off',
    message: 'Shiftmark needs NFC to read the tag at your site. Switch it on in your phone’s settings.',
  },
  timeout: {
    title: 'No tag found',
    message: 'Hold your phone flat against the tag. A thick case can get in the way.',
  },
  read_failed: {
    title: 'Could not read the tag',
    message: 'Keep your phone still against the tag for a moment.',
  },
};

interface NfcPromptSheetProps {
  title: string;
  /** Returns the reason to show when the tag is refused, or null to close the sheet. */
  onTag: (tagUid: string) => Promise<FailureText | null>;
  onClose: () => void;
}

export function NfcPromptSheet({ title, onTag, onClose }: NfcPromptSheetProps) {
  const { nfcReader } = useDevice();
  const [failure, setFailure] = useState<FailureText | null>(null);
  const isReading = failure === null;
  const isNfcDisabled = failure === FAILURE_TEXTS.disabled;

  const handleResult = useEffectEvent(async (result: NfcReadResult) => {
    if (result.status === 'cancelled') return onClose();
    const failureText = result.status === 'read' ? await onTag(result.tagUid) : FAILURE_TEXTS[result.status];
    if (failureText) setFailure(failureText);
    else onClose();
  });

  useEffect(() => {
    if (!isReading) return;
    const abortController = new AbortController();
    void nfcReader.readTag(abortController.signal).then((result) => {
      if (!abortController.signal.aborted) return handleResult(result);
    });
    return () => abortController.abort();
  }, [nfcReader, isReading]);

  useOnForeground(() => isNfcDisabled && setFailure(null));

  const footer = (
    <>
      {isNfcDisabled && (
        <Button label="Open settings" icon="settings-outline" onPress={() => nfcReader.openSettings()} />
      )}
      {failure && !isNfcDisabled && (
        <Button label="Try again" icon="refresh" onPress={() => setFailure(null)} />
      )}
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {failure ? (
        <EmptyState icon="alert-circle-outline" tone="red" {...failure} />
      ) : (
        <EmptyState
          icon="radio-outline"
          title="Hold your phone to the tag"
          message="Use the top edge of an iPhone, or the back of an Android phone."
        />
      )}
    </Sheet>
  );
}
