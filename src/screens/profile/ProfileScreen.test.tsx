import { screen } from '@testing-library/react-native';
import {
  expectText,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
} from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

describe('with an unsent correction request', () => {
  let phone;

  beforeEach(async () => {
    phone = await startTestPhone();
    phone.api.setResponse('POST /attendance/correction-requests', {});
    await renderSignedInApp(phone);
    setDeviceState({ isOffline: true });
    await phone.session.requestCorrection({
      date: '2026-06-01',
      eventId: null,
      type: 'check_out',
      newTime: '2026-06-01T16:00:00Z',
      reason: 'Battery was empty',
    });
    await pressByRole('tab', 'Profile');
  });

  it('lists the request as waiting', async () => {
    expect(await screen.findByText(/Battery was empty/)).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.queryByText('Everything is synced')).toBeNull();
  });

  it('reports that everything is synced after the upload', async () => {
    await expectText('Waiting to sync');
    setDeviceState({ isOffline: false });
    await expectText('Everything is synced');
  });

  it('says before sign-out when the request will be sent', async () => {
    await pressButton('Sign out');
    await expectText(/will be sent when you next sign in on this phone/);
  });
});
