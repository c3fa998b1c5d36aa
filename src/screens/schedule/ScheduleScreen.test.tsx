import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorFault } from '../../../dev/fake-api/FakeApi';
import { buildProfile } from '../../../dev/fake-api/fixtures';
import { buildClockShift } from '../../../dev/fake-api/shiftFixtures';
import { expectText, fillField, pressButton, pressByRole, renderSignedInApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';
import { addDaysToDate, buildInstant, getLocalDate, getWeekStart } from '../../utils/dates';

const PROFILE = buildProfile({ roles: ['manager'], permissions: ['schedule.edit'] });
const { timezone } = PROFILE.organization;
const MONDAY = getWeekStart(getLocalDate(Date.now(), timezone), 1);
const getInstant = (dayIndex, time) => buildInstant(addDaysToDate(MONDAY, dayIndex), time, timezone);

const DRAFT = { ...buildClockShift(Date.parse(getInstant(0, '07:00'))), status: 'draft' };
const CAFE_DRAFT = {
  ...buildClockShift(Date.parse(getInstant(1, '07:00'))),
  status: 'draft',
  siteId: 'site-2',
};
const MEMBER = {
  id: DRAFT.userId,
  displayName: 'Dev Patel',
  contractMin: 1920,
  latestSiteId: DRAFT.siteId,
  latestJobRole: 'Service',
  jobTitle: 'Barista',
  shifts: [DRAFT, CAFE_DRAFT],
  warnings: [{ kind: 'short_rest_before', shiftId: DRAFT.id, date: MONDAY, durationMin: 510 }],
  pendingChangeCount: 1,
};
let phone;

function expectRequestBodies(route, expectedBodies) {
  return waitFor(() => expect(phone.api.listRequestBodies(route)).toMatchObject(expectedBodies));
}

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.profile = PROFILE;
  phone.api.setResponse('GET /schedule', { members: [MEMBER], isTruncated: false });
  phone.api.setResponse('GET /schedule/options', {
    teams: [{ id: 'team-1', name: 'Café' }],
    recentTimes: [{ startTime: '22:00', endTime: '06:30', unpaidBreakMin: 45 }],
    recentJobRoles: [],
  });
  phone.api.setResponse('GET /sites', { items: [{ id: DRAFT.siteId, name: DRAFT.siteName }] });
  for (const route of ['POST /shifts/batch', 'POST /shifts/publish', `DELETE /shifts/${DRAFT.id}`])
    phone.api.setResponse(route, null);
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Schedule');
});

it('shows planned against contract hours', async () => {
  await expectText('15/32h');
});

it('lists who has not acknowledged a change', async () => {
  await pressButton(/1 not seen/);
  await expectText('1 roster change');
});

it('adds a recent overnight time on several days with one tap', async () => {
  await pressButton('Dev Patel, Thursday: add shift');
  await pressByRole('checkbox', 'Friday');
  await pressButton('22:00 – 06:30, 45m break');
  const shifts = [3, 4].map((dayIndex) => ({
    start: getInstant(dayIndex, '22:00'),
    end: getInstant(dayIndex + 1, '06:30'),
    unpaidBreakMin: 45,
    jobRole: 'Service',
  }));
  await expectRequestBodies('POST /shifts/batch', [{ shifts }]);
});

it('proposes the job title when no shift has a job role', async () => {
  phone.api.setResponse('GET /schedule', {
    members: [{ ...MEMBER, latestJobRole: null, shifts: [] }],
    isTruncated: false,
  });
  await pressButton('Next week');
  await pressButton('Dev Patel, Monday: add shift');
  expect(await screen.findByLabelText('Job role')).toHaveDisplayValue('Barista');
});

it('shows the remaining warnings before publishing', async () => {
  await pressButton('Publish 2');
  await expectText('Dev has only 8h 30m rest before Monday’s shift');
});

it('requests the chosen team', async () => {
  await pressButton('Filter');
  await pressButton('Team: All teams');
  await pressByRole('radio', 'Café');
  await pressButton('Show schedule');
  await waitFor(() =>
    expect(phone.api.requests.map(({ query }) => query)).toContainEqual({ from: MONDAY, teamId: 'team-1' }),
  );
});

describe('with a site filter', () => {
  beforeEach(async () => {
    await pressButton('Filter');
    await pressButton('Site: All sites');
    await pressByRole('radio', DRAFT.siteName);
    await pressButton('Show schedule');
  });

  it("counts only that site's people", async () => {
    expect(await screen.findByLabelText('Monday: 1 staffed')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Tuesday: 0 staffed')).toBeOnTheScreen();
  });

  it("publishes only that site's drafts", async () => {
    await pressButton('Publish 1');
    await pressButton('Publish and notify');
    await expectRequestBodies('POST /shifts/publish', [{ shiftIds: [DRAFT.id] }]);
  });
});

describe("a draft's actions", () => {
  beforeEach(() => pressButton('Dev Patel, Monday: 07:00 – 15:00, draft, warning'));

  it('restores a deleted draft on Undo', async () => {
    await pressButton('Delete');
    await pressButton('Undo');
    await expectRequestBodies('POST /shifts/batch', [{ shifts: [{ start: DRAFT.start, end: DRAFT.end }] }]);
  });

  it('duplicates to the chosen day', async () => {
    await pressButton('Duplicate');
    await pressByRole('checkbox', 'Sunday');
    await pressButton('Save draft');
    await expectRequestBodies('POST /shifts/batch', [
      { shifts: [{ start: getInstant(6, '07:00'), jobRole: DRAFT.jobRole }] },
    ]);
  });

  it('requires a day for a duplicate', async () => {
    await pressButton('Duplicate');
    await pressButton('Save draft');
    await expectText('Choose at least one day');
  });

  it('keeps the input after a stale edit', async () => {
    phone.api.queueFaults(`PUT /shifts/${DRAFT.id}`, buildErrorFault(409, 'stale_shift'));
    await pressButton('Edit');
    await fillField('Note', 'Keys');
    await pressButton('Save draft');
    await expectText(/^Someone else has just changed this shift/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keys');
  });
});
