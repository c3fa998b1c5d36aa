import { screen, waitFor } from '@testing-library/react-native';
import { fakeDeviceStore } from '../../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../../dev/fake-api/FakeApi';
import { buildDashboard, buildProfile } from '../../../dev/fake-api/fixtures';
import { FAKE_FIGURES, FAKE_REPORT_PAGE } from '../../../dev/fake-api/reportFixtures';
import { expectText, pressButton, pressByRole, renderSignedInApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const CHECKLIST = {
  lockableTo: JUNE.to,
  lockedDates: [],
  unapprovedDayCount: 0,
  openExceptionCount: 0,
  pendingRequestCount: 0,
  unresolvedDays: [],
};
let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({ roles: ['finance'], permissions: ['report.view', 'period.lock'] });
  phone.api.setResponse('GET /dashboard', buildDashboard({ reports: { ...JUNE, totals: FAKE_FIGURES } }));
  phone.api.setResponse('GET /reports', FAKE_REPORT_PAGE);
  phone.api.setResponse('POST /periods/lock', {});
  await renderSignedInApp(phone);
});

function expectLastQuery(route, expectedQuery) {
  return waitFor(() =>
    expect(phone.api.requests.findLast((request) => request.route === route).query).toMatchObject(
      expectedQuery,
    ),
  );
}

describe('report', () => {
  beforeEach(async () => {
    await pressButton('Open report');
    await expectText('Amara Obi');
  });

  it('marks a row with unresolved days', () => {
    expect(
      screen.getByRole('button', { name: 'Amara Obi · Worked 9h 15m · Overtime 1h 15m · 1 unresolved' }),
    ).toBeOnTheScreen();
  });

  it('reverses the order on a second press of a column', async () => {
    await pressButton('Sort by Worked');
    await pressButton('Worked, sorted descending');
    await expectLastQuery('GET /reports', { sortBy: 'workedMin', order: 'asc' });
  });

  it('hides the previous figures while another period loads', async () => {
    phone.api.queueFaults('GET /reports', { delayMs: 14_000 });
    await pressButton('Previous month');
    await expectText('May 2026');
    expect(screen.queryByText('Amara Obi')).toBeNull();
  });

  it('exports with the selected type and team', async () => {
    phone.api.setResponse('GET /reports/teams', { items: [{ id: 'team-1', name: 'Kitchen' }] });
    phone.api.setResponse('GET /reports/csv', { fileName: 'overtime.csv', content: 'Name' });
    await pressByRole('radio', 'Overtime');
    await pressButton('Filter');
    await pressByRole('radio', 'Kitchen');
    await pressButton('Show report');
    await pressButton('Export');
    await pressButton(/CSV per day/);
    await expectLastQuery('GET /reports/csv', {
      ...JUNE,
      type: 'overtime',
      teamId: 'team-1',
      groupBy: 'day',
    });
    await waitFor(() =>
      expect(fakeDeviceStore.getState().sharedFile).toMatchObject({ name: 'overtime.csv' }),
    );
  });

  it('shows why an export was refused', async () => {
    phone.api.queueFaults('GET /reports/csv', buildErrorFault(422, 'export_too_large'));
    await pressButton('Export');
    await pressButton(/CSV per day/);
    await expectText(/^This is too much for one file/);
  });
});

describe('lock', () => {
  async function openChecklist(overrides) {
    phone.api.setResponse('GET /periods/checklist', { ...CHECKLIST, ...overrides });
    await pressButton('Close month');
  }

  it('locks only the finished days of a running period', async () => {
    await openChecklist({ lockableTo: '2026-06-29' });
    await pressButton('Lock 1 – 29 June 2026');
    await pressButton('Lock');
    await expectText('Period locked');
    expect(phone.api.listRequestBodies('POST /periods/lock')).toEqual([
      { from: JUNE.from, to: '2026-06-29', isConfirmed: false },
    ]);
  });

  it('names the unresolved items in the confirmation', async () => {
    await openChecklist({ openExceptionCount: 2, unapprovedDayCount: 1 });
    await pressButton('Lock June 2026');
    await expectText(/^This leaves 2 open exceptions and 1 unapproved day/);
  });

  it('warns of a pending request in the confirmation', async () => {
    await openChecklist({ pendingRequestCount: 1 });
    await pressButton('Lock June 2026');
    await expectText(/^1 correction request can no longer be approved/);
  });

  it('reloads the checklist after a refused lock', async () => {
    await openChecklist({});
    await pressButton('Lock June 2026');
    phone.api.setResponse('GET /periods/checklist', { ...CHECKLIST, openExceptionCount: 1 });
    phone.api.queueFaults('POST /periods/lock', buildErrorFault(409, 'lock_not_confirmed'));
    await pressButton('Lock');
    await expectText('1 open exception');
  });

  it('offers no lock before a day has finished', async () => {
    await openChecklist({ lockableTo: null });
    await expectText('Nothing to lock yet');
    expect(screen.queryByRole('button', { name: /^Lock/ })).toBeNull();
  });
});
