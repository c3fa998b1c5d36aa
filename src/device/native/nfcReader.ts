import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { Mutex } from 'es-toolkit/promise/mutex';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import type { NfcReader, NfcReadResult } from '../Device';

/** An Android request never times out by itself. */
const READ_TIMEOUT_MS = 30_000;

/** The library allows one request at a time, and releases it with a delay on Android. */
const requestMutex = new Mutex();

function classifyError(error: unknown): NfcReadResult {
  if (error instanceof NfcError.UserCancel) return { status: 'cancelled' };
  if (error instanceof NfcError.RadioDisabled) return { status: 'disabled' };
  if (error instanceof NfcError.Timeout || error instanceof TimeoutError) return { status: 'timeout' };
  return { status: 'read_failed' };
}

async function requestTag(signal: AbortSignal): Promise<NfcReadResult> {
  await NfcManager.start();
  if (Platform.OS === 'android' && !(await NfcManager.isEnabled())) return { status: 'disabled' };
  if (signal.aborted) return { status: 'cancelled' };
  await NfcManager.requestTechnology(NfcTech.NfcA, {
    alertMessage: 'Hold the top of your phone against the tag.',
  });
  // On iOS, a tag that is pulled away early has no id.
  const tag = await NfcManager.getTag({ readNdef: false });
  return tag?.id ? { status: 'read', tagUid: tag.id } : { status: 'read_failed' };
}

async function readTag(signal: AbortSignal): Promise<NfcReadResult> {
  const cancellation = new Promise<NfcReadResult>((resolve) =>
    signal.addEventListener('abort', () => resolve({ status: 'cancelled' })),
  );
  await requestMutex.acquire();
  try {
    return await withTimeout(() => Promise.race([requestTag(signal), cancellation]), READ_TIMEOUT_MS);
  } catch (error) {
    return classifyError(error);
  } finally {
    // Not awaited, so that the delay does not postpone the confirmation.
    void NfcManager.cancelTechnologyRequest().finally(() => requestMutex.release());
  }
}

export const nativeNfcReader: NfcReader = {
  // With a technology argument, iOS answers false.
  isSupported: () => NfcManager.isSupported(),
  readTag,
  async openSettings() {
    await (Platform.OS === 'android' ? NfcManager.goToNfcSetting() : openSettings());
  },
};
