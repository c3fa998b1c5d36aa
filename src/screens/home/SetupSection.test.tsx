import { screen, waitFor } from '@testing-library/react-native';
import { buildDashboard, buildProfile } from '../../../dev/fake-api/fixtures';
import { expectText, pressButton, renderSignedInApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const SITE = { id: 'site-1', name: 'Pier Café', lat: null, lng: null };
const EMPTY_SETUP = {
  siteCount: 0,
  qrCodeCount: 0,
  nfcTagCount: 0,
  teamCount: 0,
  managedTeamCount: 0,
  accountCount: 1,
  employeeCount: 0,
  unmanagedEmployeeCount: 0,
  managerCount: 0,
  pendingSignInCount: 0,
};

async function renderAdminHome(setupCounts) {
  const phone = await startTestPhone();
  phone.api.state.profile = buildProfile({
    roles: ['admin'],
    permissions: ['organization.manage', 'checkpoint.manage', 'account.manage'],
    organizationWidePermissions: ['organization.manage', 'checkpoint.manage', 'account.manage'],
  });
  phone.api.setResponse('GET /dashboard', buildDashboard({ setup: { ...EMPTY_SETUP, ...setupCounts } }));
  phone.api.setResponse('GET /sites', { items: [SITE] });
  for (const route of ['GET /checkpoints', 'GET /teams', 'GET /users'])
    phone.api.setResponse(route, { items: [], nextCursor: null });
  await renderSignedInApp(phone);
  return phone;
}

it.each([
  ['Add a site', 'Save site', {}],
  ['Make a QR code', 'Generate code', { siteCount: 1 }],
  ['Create a team', 'Save team', {}],
])('opens the form of the unfinished step "%s"', async (title, submitLabel, setupCounts) => {
  await renderAdminHome(setupCounts);
  await pressButton(new RegExp(title));
  expect(await screen.findByRole('button', { name: submitLabel })).toBeOnTheScreen();
});

it('opens the list of a finished step', async () => {
  await renderAdminHome({ siteCount: 1 });
  await pressButton(/Add a site/);
  await expectText(SITE.name);
  expect(screen.queryByRole('button', { name: 'Save site' })).toBeNull();
});

it('leads from the count of employees without a manager to their accounts', async () => {
  const phone = await renderAdminHome({ unmanagedEmployeeCount: 2 });
  await pressButton(/2 employees have no manager/);
  await waitFor(() =>
    expect(phone.api.requests.find(({ route }) => route === 'GET /users').query.status).toBe('unmanaged'),
  );
});
