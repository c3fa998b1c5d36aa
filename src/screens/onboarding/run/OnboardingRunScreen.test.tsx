import { screen } from '@testing-library/react-native';
import { buildErrorFault } from '../../../../dev/fake-api/FakeApi';
import { buildDashboard } from '../../../../dev/fake-api/fixtures';
import { buildHrRecord } from '../../../../dev/fake-api/hrFixtures';
import { buildOnboardingRun, buildRunStep } from '../../../../dev/fake-api/onboardingFixtures';
import { expectText, fillField, pressButton, renderSignedInApp } from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';

const RUN_PATH = `/onboarding/runs/${buildOnboardingRun().id}`;
const PATCH_ROUTE = `PATCH ${RUN_PATH}/steps/1`;
let phone;

async function openChecklist(stepOverrides) {
  const run = buildOnboardingRun({ stepStates: [buildRunStep(stepOverrides)] });
  const own = { runId: run.id, stepCount: 1, doneCount: 0, ownStepCount: 1 };
  const doneStep = buildRunStep({ ...stepOverrides, status: 'done', done: true, waitingFor: null });
  phone = await startTestPhone();
  phone.api.setResponse(
    'GET /dashboard',
    buildDashboard({ onboarding: { own, runs: null, notReadyCount: 0 } }),
  );
  phone.api.setResponse(`GET ${RUN_PATH}`, run);
  phone.api.setResponse(`GET /hr/${run.userId}`, buildHrRecord({ dateOfBirth: '1999-04-02' }));
  phone.api.setResponse(PATCH_ROUTE, { ...run, stepStates: [doneStep] });
  await renderSignedInApp(phone);
  await pressButton('Open your checklist');
  await expectText('Welcome, Maya');
}

it("offers the new hire no action on HR's step", async () => {
  await openChecklist({ owner: 'hr', waitingFor: 'hr' });
  await pressButton(/Collect uniform/);
  await expectText('Who');
  expect(screen.queryByRole('button', { name: /Mark as done|Waive/ })).toBeNull();
});

it('shows why a document was returned', async () => {
  await openChecklist({
    kind: 'document',
    documentTypeId: 'type',
    status: 'rejected',
    reason: 'It is blurred.',
  });
  await expectText('HR: It is blurred.');
  expect(screen.getByRole('button', { name: 'Upload again' })).toBeOnTheScreen();
});

it('reports a task that could not be saved', async () => {
  await openChecklist();
  phone.api.queueFaults(PATCH_ROUTE, buildErrorFault(409, 'run_closed'));
  await pressButton('Mark as done');
  await expectText(/This onboarding has ended/);
});

it('prefills personal details and sends only what the record lacks', async () => {
  await openChecklist({ kind: 'profile_form', profileSection: 'personal_details' });
  await pressButton('Fill in');
  await fillField('Address', 'Pier 2');
  await pressButton('Save details');
  await expectText('Step done');
  expect(phone.api.listRequestBodies(PATCH_ROUTE)).toEqual([
    { done: true, profile: { legalName: 'Maya Chen', address: 'Pier 2' } },
  ]);
});

it('keeps the typed name when the server refuses it', async () => {
  await openChecklist({ kind: 'acknowledgement', contentText: 'Be on time.', contentVersion: 1 });
  phone.api.queueFaults(PATCH_ROUTE, buildErrorFault(422, 'signed_name_mismatch', { signedName: 'Invalid' }));
  await pressButton('Read and accept');
  await fillField('Your full name', 'Maya');
  await pressButton('I have read and accept this');
  await expectText('Type your full name as it is on your record.');
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Maya');
});
