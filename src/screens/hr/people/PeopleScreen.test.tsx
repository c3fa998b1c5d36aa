import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorFault } from '../../../../dev/fake-api/FakeApi';
import { buildDashboard, buildProfile } from '../../../../dev/fake-api/fixtures';
import { buildHrRecord } from '../../../../dev/fake-api/hrFixtures';
import { simulateFilePick } from '../../../../test/pickFile';
import {
  expectText,
  fillField,
  pressButton,
  pressByRole,
  renderSignedInApp,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';

const PERSON = {
  ...buildHrRecord({ contractEndDate: '2020-06-30' }),
  documentProblems: { pendingReviewCount: 1, missingCount: 2, expiringCount: 0, expiredCount: 0 },
};
let phone;

const getLastQuery = (route) => phone.api.requests.findLast((request) => request.route === route).query;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({
    roles: ['hr'],
    permissions: ['hr.view', 'hr.edit', 'account.manage'],
  });
  phone.api.setResponse(
    'GET /dashboard',
    buildDashboard({ hr: { probationEndingCount: 0, contractEndingCount: 1, incompleteCount: 0 } }),
  );
  phone.api.setResponse('GET /people', { items: [PERSON], nextCursor: null });
  await renderSignedInApp(phone);
});

it('opens the filtered list from a count on Home', async () => {
  await pressButton(/1 contract ending/);
  await expectText('Ended Jun 2020');
  expect(getLastQuery('GET /people').status).toBe('contract_ending');
});

it("shows a person's most urgent document problem", async () => {
  await pressByRole('tab', 'People');
  await expectText('2 missing');
});

it('searches on the server', async () => {
  await pressByRole('tab', 'People');
  await fillField('Search', 'müller');
  await waitFor(() => expect(getLastQuery('GET /people').search).toBe('müller'));
});

describe('import', () => {
  beforeEach(async () => {
    await pressByRole('tab', 'People');
    await pressButton('Import, export and more');
    await pressButton(/Import people/);
    await pressButton('Choose a file');
  });

  it('shows why a file cannot be read', async () => {
    phone.api.queueFaults('POST /people/import-preview', buildErrorFault(422, 'import_limit_exceeded'));
    await simulateFilePick();
    await expectText(/up to 10,000 people/);
  });

  it('requires a choice for an ambiguous date and sends it', async () => {
    phone.api.setResponse('POST /people/import-preview', {
      columns: [],
      addedReferences: [],
      ambiguousDate: { text: '3/4/25', dayFirstDate: '2025-04-03', monthFirstDate: '2025-03-04' },
      rows: [{ rowNumber: 2, name: 'Ben Novak', outcome: 'changed', changes: [], errors: [] }],
    });
    phone.api.setResponse('POST /people/import', {
      newCount: 0,
      changedCount: 1,
      unchangedCount: 0,
      invalidCount: 0,
    });
    await simulateFilePick();
    expect(await screen.findByRole('button', { name: 'Choose the date first' })).toBeDisabled();
    await pressByRole('radio', '4 Mar 2025');
    await pressButton('Import 1 person');
    await expectText('Import finished');
    expect(getLastQuery('POST /people/import')).toMatchObject({ dateOrder: 'month_first' });
  });

  it('imports without onboarding when its switch is off', async () => {
    phone.api.setResponse('POST /people/import-preview', {
      columns: [],
      addedReferences: [],
      ambiguousDate: null,
      onboardingCount: 1,
      rows: [{ rowNumber: 2, name: 'Ben Novak', outcome: 'new', changes: [], errors: [] }],
    });
    phone.api.setResponse('POST /people/import', { newCount: 1, onboardingCount: 0 });
    phone.api.setResponse('GET /invitations/counts', { totalCount: 1, mailableCount: 0 });
    await simulateFilePick();
    await pressByRole('switch', 'Onboard 1 new starter');
    await pressButton('Import 1 person');
    await expectText('Import finished');
    expect(getLastQuery('POST /people/import')).toEqual({ shouldStartOnboarding: 'false' });
  });
});

describe('invitations', () => {
  beforeEach(async () => {
    phone.api.setResponse('GET /invitations/counts', { totalCount: 5, mailableCount: 3 });
    phone.api.setResponse('POST /invitations/mails', { mailedCount: 3 });
    phone.api.setResponse('POST /invitations/codes', { codes: [], expiresAt: '2026-06-04T10:00:00Z' });
    await pressByRole('tab', 'People');
    await pressButton('Import, export and more');
    await pressButton(/Invite everyone/);
  });

  it('offers codes only for the people who got no mail', async () => {
    await pressButton('E-mail 3 people');
    await expectText('Print codes for 2 people');
  });

  it('issues codes once when the sheet is printed twice', async () => {
    await pressButton('Print codes for 5 people');
    await pressButton('Print codes for 5 people');
    await screen.findByRole('button', { name: 'Print codes for 5 people', disabled: false });
    expect(phone.api.listRequestBodies('POST /invitations/codes')).toHaveLength(1);
  });
});
