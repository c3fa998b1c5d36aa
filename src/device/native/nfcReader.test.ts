import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { nativeNfcReader } from './nfcReader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcTech: { NfcA: 'NfcA' },
  NfcError: { UserCancel: class {}, RadioDisabled: class {}, Timeout: class {} },
}));

const readTag = (signal = new AbortController().signal) => nativeNfcReader.readTag(signal);
const keepRequestPending = () => NfcManager.requestTechnology.mockReturnValue(new Promise(() => {}));

beforeEach(() => {
  Object.assign(NfcManager, {
    start: jest.fn(),
    isSupported: jest.fn(async (technology) => technology === undefined),
    isEnabled: jest.fn().mockResolvedValue(true),
    requestTechnology: jest.fn(),
    getTag: jest.fn().mockResolvedValue({ id: '04A224B2C35E80' }),
    cancelTechnologyRequest: jest.fn().mockResolvedValue(),
  });
});

afterEach(() => jest.useRealTimers());

it('checks support without a technology argument', async () => {
  expect(await nativeNfcReader.isSupported()).toBe(true);
});

it('returns the UID and releases the request', async () => {
  expect(await readTag()).toEqual({ status: 'read', tagUid: '04A224B2C35E80' });
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it('returns read_failed for a tag without an id', async () => {
  NfcManager.getTag.mockResolvedValue({});
  expect(await readTag()).toEqual({ status: 'read_failed' });
});

it('returns cancelled for UserCancel', async () => {
  NfcManager.requestTechnology.mockRejectedValue(new NfcError.UserCancel());
  expect(await readTag()).toEqual({ status: 'cancelled' });
});

it('consults isEnabled on Android only', async () => {
  NfcManager.isEnabled.mockResolvedValue(false);
  expect((await readTag()).status).toBe(Platform.OS === 'android' ? 'disabled' : 'read');
});

it('releases a pending request when the signal aborts', async () => {
  keepRequestPending();
  const abortController = new AbortController();
  const result = readTag(abortController.signal);
  await waitFor(() => expect(NfcManager.requestTechnology).toHaveBeenCalled());
  abortController.abort();
  expect(await result).toEqual({ status: 'cancelled' });
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it('times out after 30 seconds', async () => {
  jest.useFakeTimers();
  keepRequestPending();
  const result = readTag();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await result).toEqual({ status: 'timeout' });
});
