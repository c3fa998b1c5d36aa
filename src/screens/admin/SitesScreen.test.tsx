import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorFault } from '../../../dev/fake-api/FakeApi';
import { buildProfile } from '../../../dev/fake-api/fixtures';
import {
  expectText,
  fillField,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
} from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const SITE = { id: 'site-1', name: 'Pier Café', lat: null, lng: null };
let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({ roles: ['admin'], permissions: ['organization.manage'] });
  phone.api.setResponse('GET /sites', { items: [SITE], nextCursor: null });
  phone.api.setResponse('POST /sites', SITE);
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Admin');
});

describe('loading', () => {
  it('offers no Retry when the server returns not_found', async () => {
    phone.api.queueFaults('GET /sites', buildErrorFault(404, 'not_found'));
    await pressButton(/^Sites/);
    await expectText('No longer available');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('shows a skeleton while the response is pending', async () => {
    phone.api.queueFaults('GET /sites', { delayMs: 14_000 });
    await pressButton(/Sites/);
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the cause of a failure and loads on Retry', async () => {
    phone.api.queueFaults('GET /sites', buildErrorFault(500, 'internal_error'));
    await pressButton(/Sites/);
    await expectText(/^The server had a problem/);
    await pressButton('Retry');
    await expectText('Pier Café');
  });

  it('keeps cached data with its age when a refetch fails', async () => {
    await pressButton(/Sites/);
    await expectText('Pier Café');
    setDeviceState({ isOffline: true });
    await phone.auth.queryClient.invalidateQueries();
    await expectText('Offline. Updated less than a minute ago.');
    await expectText('Pier Café');
  });
});

describe('saving', () => {
  beforeEach(async () => {
    await pressButton(/Sites/);
    await pressButton('Add site');
    await fillField('Name', 'Dock');
  });

  it('sends one request for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save site' });
    fireEvent.press(button);
    fireEvent.press(button);
    await expectText('Site saved');
    expect(phone.api.listRequestBodies('POST /sites')).toHaveLength(1);
  });

  it('accepts a decimal comma', async () => {
    await fillField('Latitude', '-53,5');
    await pressButton('Save site');
    await expectText('Site saved');
    expect(phone.api.listRequestBodies('POST /sites')).toEqual([{ name: 'Dock', lat: -53.5, lng: null }]);
  });

  it("keeps the input and shows the server's field error", async () => {
    phone.api.queueFaults('POST /sites', buildErrorFault(409, 'name_taken', { name: 'exists' }));
    await pressButton('Save site');
    await expectText('This name is already in use.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dock');
  });

  it('asks before discarding typed input', async () => {
    await pressButton('Close');
    await expectText('Discard your changes?');
  });
});
