import { waitFor } from '@testing-library/react-native';
import { buildErrorFault } from '../../../dev/fake-api/FakeApi';
import { buildClockShift, buildShiftDetail } from '../../../dev/fake-api/shiftFixtures';
import {
  expectText,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
} from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';
import { buildInstant, getLocalDate } from '../../utils/dates';
import { HOUR_MS } from '../../utils/duration';

let phone;
let today;
let shift;

function buildShiftOn(date) {
  return buildClockShift(
    Date.parse(buildInstant(date, '09:00', phone.api.state.profile.organization.timezone)),
  );
}

async function openRoster(roster) {
  phone.api.setResponse('GET /roster', { shifts: [], workedDays: [], changedShifts: [], ...roster });
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Roster');
}

beforeEach(async () => {
  phone = await startTestPhone();
  today = getLocalDate(Date.now(), phone.api.state.profile.organization.timezone);
  shift = { ...buildShiftOn(today), note: 'Bring the keys' };
});

it('shows the empty state', async () => {
  await openRoster({});
  await expectText('No shifts published yet');
});

it('totals only the shifts of the month', async () => {
  const month = today.slice(0, 7);
  await openRoster({ shifts: ['2020-01-01', `${month}-01`, `${month}-28`].map(buildShiftOn) });
  await pressByRole('radio', 'Month');
  await expectText('2 shifts · 15h planned');
});

it('acknowledges the displayed version of a change', async () => {
  const previousEnd = new Date(Date.parse(shift.end) - HOUR_MS).toISOString();
  await openRoster({
    changedShifts: [{ ...shift, pendingChange: 'changed', previousStart: shift.start, previousEnd }],
  });
  phone.api.setResponse('POST /roster/acknowledgements', null);
  await expectText(/now ends at 17:00, not 16:00\.$/);
  await pressButton('Got it');
  await waitFor(() =>
    expect(phone.api.listRequestBodies('POST /roster/acknowledgements')).toEqual([
      { shifts: [{ id: shift.id, version: shift.version }] },
    ]),
  );
});

it("shows a shift's colleagues and recorded times", async () => {
  const colleagues = [{ ...shift, displayName: 'Jon Weber' }];
  const attendance = {
    workSessions: [{ checkInAt: shift.start, checkOutAt: null }],
    dayWorkedMin: 0,
    dayBreakMin: 0,
  };
  phone.api.setResponse(`GET /shifts/${shift.id}`, { ...buildShiftDetail(shift), colleagues, attendance });
  await openRoster({ shifts: [shift] });
  await pressButton(/09:00 – 17:00/);
  await expectText('Jon Weber');
  await expectText('Checked in 09:00');
});

it("shows a server error for a shift's details without refetching in a loop", async () => {
  phone.api.setResponse(`GET /shifts/${shift.id}`, buildShiftDetail(shift));
  phone.api.queueFaults(`GET /shifts/${shift.id}`, buildErrorFault(500, 'internal_error'));
  await openRoster({ shifts: [shift] });
  await pressButton(/09:00 – 17:00/);
  await expectText('Could not load this');
  expect(phone.api.listRequestBodies(`GET /shifts/${shift.id}`)).toHaveLength(1);
});

describe('offline, before the roster was ever loaded', () => {
  beforeEach(async () => {
    phone.api.state.snapshot.shifts = [shift];
    await renderSignedInApp(phone);
    setDeviceState({ isOffline: true });
    await pressByRole('tab', 'Roster');
  });

  it('shows the week from the clock snapshot, with its age', async () => {
    await expectText('Offline. Updated less than a minute ago.');
    await expectText('1 shift · 7h 30m planned');
  });

  it("shows a shift's note", async () => {
    await pressButton(/09:00 – 17:00/);
    await expectText(/show when you are online/);
    await expectText('Bring the keys');
  });
});
