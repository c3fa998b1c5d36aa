import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { buildErrorFault } from '../../../../dev/fake-api/FakeApi';
import { buildHrRecord } from '../../../../dev/fake-api/hrFixtures';
import {
  expectText,
  fillField,
  pressButton,
  pressByRole,
  renderSignedInApp,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const { userId } = buildHrRecord();
const GET_ROUTE = `GET /hr/${userId}`;
const PUT_ROUTE = `PUT /hr/${userId}`;
let phone;

async function openRecord(overrides) {
  phone = await startTestPhone();
  phone.api.setResponse(GET_ROUTE, buildHrRecord(overrides));
  phone.api.setResponse(PUT_ROUTE, buildHrRecord(overrides));
  await renderSignedInApp(phone);
  await pressButton('My record');
  await expectText('Employed');
}

describe("an employee's own record", () => {
  beforeEach(() => openRecord());

  it('omits HR notes, history and job editing', () => {
    for (const text of ['HR notes', 'History', 'Edit']) expect(screen.queryByText(text)).toBeNull();
  });

  it('is excluded from the persisted cache', () => {
    const query = phone.auth.queryClient.getQueryCache().find({ queryKey: ['hrRecord', userId] });
    expect(query.meta?.isPersisted).toBeUndefined();
  });

  it('dials an emergency contact without the trunk prefix', async () => {
    await pressByRole('radio', 'Personal');
    await pressButton('Call Lin Chen');
    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+4940456'));
  });
});

describe('editing contact details', () => {
  beforeEach(async () => {
    await openRecord();
    await pressByRole('radio', 'Personal');
    await pressButton('Edit: Contact');
  });

  async function saveWithConflict() {
    await fillField('Phone', '040 222');
    phone.api.setResponse(GET_ROUTE, buildHrRecord({ version: 2, address: 'Pier 9' }));
    phone.api.queueFaults(PUT_ROUTE, buildErrorFault(409, 'stale_record'));
    await pressButton('Save');
  }

  it('sends null for a cleared field', async () => {
    await fillField('Phone', '');
    await pressButton('Save');
    await expectText('Record saved');
    expect(phone.api.listRequestBodies(PUT_ROUTE)).toEqual([{ version: 1, phone: null }]);
  });

  it('shows what changed after a 409 and keeps the input', async () => {
    await saveWithConflict();
    await expectText('Address: Dock 1 → Pier 9');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('040 222');
  });

  it('saves only the edited field on the new version after a 409', async () => {
    await saveWithConflict();
    await pressButton('Save my changes');
    await expectText('Record saved');
    expect(phone.api.listRequestBodies(PUT_ROUTE).at(-1)).toEqual({ version: 2, phone: '040 222' });
  });
});

it('disables the departure confirmation until its effects load', async () => {
  await openRecord({ canEditAll: true });
  const effectsRoute = `GET /users/${userId}/termination-effects`;
  phone.api.setResponse(effectsRoute, { cancelledShiftCount: 3, unmanagedTeamNames: [] });
  phone.api.queueFaults(effectsRoute, buildErrorFault(500, 'internal_error'));
  await pressButton('More actions');
  await pressButton(/Record departure/);
  await pressButton('Continue');
  await expectText('Could not load this');
  expect(screen.getByRole('button', { name: 'Confirm departure' })).toBeDisabled();
  await pressButton('Retry');
  await expectText('3 later shifts cancelled');
  expect(screen.getByRole('button', { name: 'Confirm departure' })).toBeEnabled();
});
