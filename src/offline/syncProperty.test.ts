import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { fakeDeviceStore } from '../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../dev/fake-api/FakeApi';
import { startTestPhone } from '../../test/testPhone';

const SERVER_ERROR = buildErrorFault(503, 'internal_error');
const LOST_RESPONSE = { isResponseLost: true };

const DISRUPTIONS = {
  restartApp: (phone) => phone.restart(),
  loseUploadResponse: (phone) => phone.api.queueFaults('POST /attendance/events', LOST_RESPONSE),
  failUpload: (phone) => phone.api.queueFaults('POST /attendance/events', SERVER_ERROR),
  loseRefreshResponse: (phone) => phone.api.queueFaults('POST /auth/refresh', LOST_RESPONSE),
  failSnapshot: (phone) => phone.api.queueFaults('GET /attendance/clock', SERVER_ERROR),
  expireTokens: (phone) => phone.api.state.validTokens.clear(),
  toggleNetwork: () => fakeDeviceStore.setState(({ isOffline }) => ({ isOffline: !isOffline })),
  awaitSync: (phone) => phone.auth.syncAllUsers(),
};

const stepArbitrary = fc.oneof(
  fc.constantFrom('check_in', 'check_in', 'break_start', 'break_end', 'check_out'),
  fc.constantFrom(...Object.keys(DISRUPTIONS)),
);

it('delivers every confirmed event exactly once and in order', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async (steps) => {
      await AsyncStorage.clear();
      const phone = await startTestPhone();
      await phone.signIn();

      const confirmedIds = [];
      for (const step of ['check_in', ...steps]) {
        const result = step in DISRUPTIONS ? await DISRUPTIONS[step](phone) : await phone.recordEvent(step);
        if (result?.event) confirmedIds.push(result.event.id);
      }
      phone.api.clearFaults();
      fakeDeviceStore.setState({ isOffline: false });
      await phone.auth.syncAllUsers();
      await phone.stop();

      expect([...phone.api.state.events.keys()]).toEqual(confirmedIds);
      expect(phone.listPendingEvents()).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20260601, numRuns: 100, endOnFailure: true });
}, 180_000);
