import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDocumentType, uploadTestDocument } from '../../../../test/documentFactories.js';
import { expectSuccess, listTestNotifications } from '../../../../test/factories.js';
import { getTestRecord, updateTestRecord } from '../../../../test/hrFactories.js';
import {
  ACKNOWLEDGEMENT_STEP,
  createOnboardingWorkplace,
  getTestRun,
  HR_TASK,
  patchStep,
  postRunAction,
  SELF_TASK,
  startTestRun,
} from '../../../../test/onboardingFactories.js';
import { advanceTime } from '../../../../test/testServer.js';

let workplace, hr, employee, run;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
});

async function getFirstStep() {
  return (await getTestRun(employee, run)).stepStates[0];
}

describe('profile_form', () => {
  const profile = {
    legalName: 'Benedikt Novak',
    dateOfBirth: '1999-04-02',
    phone: '040 123',
    address: 'Dock 1',
  };

  beforeEach(async () => {
    const sections = ['personal_details', 'emergency_contacts'];
    run = await startTestRun(
      workplace,
      sections.map((profileSection) => ({ ...SELF_TASK, kind: 'profile_form', profileSection })),
    );
  });

  it.each([1, 2])('refuses step %i while the record is incomplete', async (order) => {
    expect((await patchStep(employee, run, order)).body.code).toBe('step_condition_unmet');
  });

  it('saves the values to the HR record', async () => {
    const emergencyContacts = [{ name: 'Eva', relationship: null, phone: '040 456' }];
    await expectSuccess(patchStep(employee, run, 1, { profile }));
    await expectSuccess(patchStep(employee, run, 2, { profile: { emergencyContacts } }));
    expect(await getTestRecord(hr, employee.id)).toMatchObject({ ...profile, emergencyContacts });
  });

  it('accepts values that the record already holds', async () => {
    await updateTestRecord(hr, employee.id, profile);
    expect((await patchStep(employee, run, 1)).body.doneCount).toBe(1);
  });

  it('does not change the record once the step is done', async () => {
    await expectSuccess(patchStep(employee, run, 1, { profile }));
    await expectSuccess(patchStep(employee, run, 1, { profile: { legalName: 'Other Name' } }));
    expect(await getTestRecord(hr, employee.id)).toMatchObject(profile);
  });
});

describe('acknowledgement', () => {
  beforeEach(async () => {
    run = await startTestRun(workplace, [ACKNOWLEDGEMENT_STEP, HR_TASK]);
  });

  it.each([
    [undefined, 'step_condition_unmet'],
    ['Other Name', 'signed_name_mismatch'],
  ])('refuses signedName=%s', async (signedName, expectedCode) => {
    expect((await patchStep(employee, run, 1, { signedName })).body.code).toBe(expectedCode);
  });

  it('records the typed name, the version and the time', async () => {
    await expectSuccess(patchStep(employee, run, 1, { signedName: 'tést user' }));
    expect(await getFirstStep()).toMatchObject({
      signedName: 'tést user',
      contentVersion: 1,
      doneAt: '2026-06-01T20:00:00.000Z',
    });
  });

  it('cannot be withdrawn by the new hire', async () => {
    await expectSuccess(patchStep(employee, run, 1, { signedName: 'Test User' }));
    expect((await patchStep(employee, run, 1, { done: false })).body.code).toBe('step_already_done');
  });
});

describe('document', () => {
  let type;

  beforeEach(async () => {
    type = await createTestDocumentType(hr, { hasExpiry: true });
  });

  async function startDocumentRun(...otherSteps) {
    run = await startTestRun(workplace, [
      { ...SELF_TASK, kind: 'document', documentTypeId: type.id },
      ...otherSteps,
    ]);
  }

  async function uploadAndReview(action, body) {
    const { id } = await uploadTestDocument(employee, employee, type);
    await expectSuccess(hr.post(`/document-versions/${id}/${action}`, body));
  }

  it('cannot be set while the upload awaits review', async () => {
    await startDocumentRun();
    await uploadTestDocument(employee, employee, type);
    expect((await patchStep(employee, run, 1)).body.code).toBe('step_condition_unmet');
    expect(await getFirstStep()).toMatchObject({ status: 'pending_review', waitingFor: 'hr' });
  });

  it('completes the run when HR verifies the upload', async () => {
    await startDocumentRun();
    await uploadAndReview('verify');
    expect((await getTestRun(hr, run)).status).toBe('completed');
  });

  it('returns to the new hire with the reason for a rejection', async () => {
    await startDocumentRun();
    await uploadAndReview('reject', { reason: 'Blurred' });
    expect(await getFirstStep()).toMatchObject({ status: 'rejected', reason: 'Blurred', waitingFor: 'self' });
    expect((await listTestNotifications(employee))[0]).toMatchObject({ body: 'Blurred', subjectId: run.id });
  });

  it.each([
    ['2026-06-01', 'done'],
    ['2026-05-31', 'pending'],
  ])('with a verified document that expires on %s, starts as %s', async (expiryDate, expectedStatus) => {
    await uploadTestDocument(hr, employee, type, expiryDate);
    await startDocumentRun();
    expect(run.stepStates[0].status).toBe(expectedStatus);
  });

  it('counts a document that is verified while the run starts', async () => {
    await Promise.all([uploadTestDocument(hr, employee, type), startDocumentRun()]);
    expect((await getFirstStep()).status).toBe('done');
  });

  it('is pending again after the document is deleted', async () => {
    await startDocumentRun(HR_TASK);
    const { id } = await uploadTestDocument(hr, employee, type);
    await expectSuccess(hr.delete(`/document-versions/${id}`));
    expect((await getFirstStep()).status).toBe('pending');
  });

  it('needs a new upload after it is reopened', async () => {
    await startDocumentRun();
    await uploadAndReview('verify');
    expect((await postRunAction(hr, run, 'steps/1/reopen')).body.doneCount).toBe(0);
    advanceTime(60_000);
    await uploadAndReview('verify');
    expect((await getFirstStep()).status).toBe('done');
  });

  it('stays waived after a rejection', async () => {
    await startDocumentRun(HR_TASK);
    await expectSuccess(postRunAction(hr, run, 'steps/1/waive', { reason: 'Citizen' }));
    await uploadAndReview('reject', { reason: 'Blurred' });
    expect((await getFirstStep()).status).toBe('waived');
  });
});
