import { screen } from '@testing-library/react-native';
import { FILLED_RESPONSES } from '../../../dev/fake-api/filledResponses';
import { buildProfile } from '../../../dev/fake-api/fixtures';
import {
  expectText,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
} from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

it('shows one offline banner when the policies and the nested example both fail to refetch', async () => {
  const phone = await startTestPhone();
  phone.api.state.profile = buildProfile({ roles: ['admin'], permissions: ['organization.manage'] });
  for (const route of ['GET /overtime-policies', 'GET /overtime-policies/example'])
    phone.api.setResponse(route, FILLED_RESPONSES[route]);
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Admin');
  await pressButton(/^Organization/);
  await expectText('Day 1');

  setDeviceState({ isOffline: true });
  await phone.auth.queryClient.invalidateQueries();
  expect(await screen.findAllByText(/^Offline\. Updated/)).toHaveLength(1);
});
