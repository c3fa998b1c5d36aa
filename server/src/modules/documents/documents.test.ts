import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildDocumentTypeInput,
  createDocumentWorkplace,
  createTestDocumentType,
  getTestDocument,
  postDocument,
  uploadTestDocument,
} from '../../../test/documentFactories.js';
import { expectSuccess } from '../../../test/factories.js';
import { sendRawRequest, uploadTestFile } from '../../../test/fileFactories.js';
import { advanceTime, db, dependencies, runPendingJobs, setTime } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { employmentTerms } from '../../db/schema/hr.js';
import { DAY_MS } from '../../utils/time.js';
import { deleteUnattachedFilesJob } from '../files/jobs.js';

let hr, employee, type;

beforeEach(async () => {
  ({ hr, employee, type } = await createDocumentWorkplace());
});

const getDocument = () => getTestDocument(employee, employee, type);
const verifyVersion = ({ id }) => hr.post(`/document-versions/${id}/verify`);
const rejectVersion = ({ id }, reason = 'Blurred') => hr.post(`/document-versions/${id}/reject`, { reason });
const updateType = (changes) => expectSuccess(hr.put(`/document-types/${type.id}`, { ...type, ...changes }));

describe('status', () => {
  it('is missing before the first upload', async () => {
    expect(await getDocument()).toMatchObject({ status: 'missing', isRequired: true, versions: [] });
  });

  it('is pending_review after an upload by the employee', async () => {
    await uploadTestDocument(employee, employee, type);
    expect(await getDocument()).toMatchObject({ status: 'pending_review', expiryDate: null });
  });

  it.each([
    ['expired', '2026-05-31'],
    ['expiring', '2026-06-01'],
    ['expiring', '2026-07-01'],
    ['verified', '2026-07-02'],
  ])('is %s on 2026-06-01 after an upload by HR with expiryDate=%s', async (status, expiryDate) => {
    await uploadTestDocument(hr, employee, type, expiryDate);
    expect(await getDocument()).toMatchObject({ status, expiryDate });
  });

  it('becomes expired at midnight in the time zone of the organization', async () => {
    await uploadTestDocument(hr, employee, type, '2026-06-01');
    setTime('2026-06-01T22:00:00Z');
    expect((await getDocument()).status).toBe('expired');
  });
});

describe('upload', () => {
  it('keeps earlier versions, and the verified expiry date while a renewal is pending', async () => {
    await uploadTestDocument(hr, employee, type, '2026-06-20');
    await uploadTestDocument(employee, employee, type);
    expect(await getDocument()).toMatchObject({
      expiryDate: '2026-06-20',
      versions: [{ versionNumber: 2 }, { versionNumber: 1 }],
    });
  });

  it('numbers concurrent uploads consecutively', async () => {
    await Promise.all([hr, employee, hr].map((uploader) => uploadTestDocument(uploader, employee, type)));
    expect((await getDocument()).versions.map((version) => version.versionNumber)).toEqual([3, 2, 1]);
  });

  it('requires expiryDate for an expiring type', async () => {
    expect((await postDocument(employee, employee, type, null)).body.code).toBe('expiry_date_required');
  });

  it.each([
    ['of another user', () => uploadTestFile(hr)],
    ['that is already attached', async () => (await uploadTestDocument(employee, employee, type)).file],
  ])('refuses a file %s', async (_name, createFile) => {
    const input = { documentTypeId: type.id, fileKey: (await createFile()).key, expiryDate: '2030-01-01' };
    expect((await employee.post(`/hr/${employee.id}/documents`, input)).body.code).toBe('file_unavailable');
  });

  it('excludes the attached file from cleanup', async () => {
    const { id } = await uploadTestDocument(employee, employee, type);
    advanceTime(2 * DAY_MS);
    await deleteUnattachedFilesJob.run(createContext(dependencies), {});
    await runPendingJobs();
    expect(await (await sendRawRequest(hr, `/document-versions/${id}/file`)).text()).toMatch(/^%PDF/);
  });
});

describe('review', () => {
  let version;
  beforeEach(async () => {
    version = await uploadTestDocument(employee, employee, type);
  });

  it('verifies the version and names the reviewer', async () => {
    await expectSuccess(verifyVersion(version));
    expect(await getDocument()).toMatchObject({
      status: 'verified',
      versions: [{ reviewerName: 'Hana Sato' }],
    });
  });

  it('rejects the version with a reason', async () => {
    await expectSuccess(rejectVersion(version));
    expect(await getDocument()).toMatchObject({
      status: 'rejected',
      versions: [{ rejectionReason: 'Blurred' }],
    });
  });

  it('notifies the employee of a rejection', async () => {
    await expectSuccess(rejectVersion(version));
    expect((await employee.get('/notifications')).body.items).toMatchObject([
      {
        title: 'Work permit was returned',
        body: 'Blurred',
        subjectType: 'employee_documents',
        subjectId: employee.id,
      },
    ]);
  });

  it('returns 400 for a blank reason', async () => {
    expect((await rejectVersion(version, ' ')).body.fields).toHaveProperty('reason');
  });

  it('accepts one of two concurrent reviews', async () => {
    const responses = await Promise.all([verifyVersion(version), rejectVersion(version)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('returns 409 for a replaced version', async () => {
    await uploadTestDocument(employee, employee, type);
    expect((await verifyVersion(version)).body.code).toBe('document_not_pending');
  });
});

describe('corrections', () => {
  it('changes the expiry date', async () => {
    const { id } = await uploadTestDocument(hr, employee, type);
    await expectSuccess(hr.patch(`/document-versions/${id}`, { expiryDate: '2026-06-10' }));
    expect(await getDocument()).toMatchObject({ status: 'expiring', expiryDate: '2026-06-10' });
  });

  it('restores the previous version when the employee deletes a pending one', async () => {
    await uploadTestDocument(hr, employee, type);
    const { id } = await uploadTestDocument(employee, employee, type);
    await expectSuccess(employee.delete(`/document-versions/${id}`));
    expect(await getDocument()).toMatchObject({ status: 'verified', versions: [{ versionNumber: 1 }] });
  });

  it('deletes the stored file with its version', async () => {
    const { id, file } = await uploadTestDocument(hr, employee, type);
    await expectSuccess(hr.delete(`/document-versions/${id}`));
    await runPendingJobs();
    await expect(dependencies.storage.readFile(file.key)).rejects.toThrow('ENOENT');
  });
});

describe('document types', () => {
  it('requires a type from the date on which its job title takes effect', async () => {
    const jobTitle = await expectSuccess(hr.post('/job-titles', { name: 'Cook' }));
    await updateType({ requirement: 'job_titles', jobTitleIds: [jobTitle.id] });
    const { orgId } = await expectSuccess(hr.get('/me'));
    await db.insert(employmentTerms).values([
      { orgId, userId: employee.id, effectiveFrom: '2026-01-01' },
      { orgId, userId: employee.id, effectiveFrom: '2026-06-02', jobTitleId: jobTitle.id },
    ]);
    expect((await getDocument()).isRequired).toBe(false);
    advanceTime(DAY_MS);
    expect((await getDocument()).isRequired).toBe(true);
  });

  it('keeps the uploads of an archived type without requiring it', async () => {
    await uploadTestDocument(hr, employee, type);
    await updateType({ isArchived: true });
    expect(await getDocument()).toMatchObject({ status: 'verified', isRequired: false });
  });

  it('refuses an upload of an archived type', async () => {
    await updateType({ isArchived: true });
    expect((await postDocument(hr, employee, type)).status).toBe(404);
  });

  it('returns 409 for a name that differs only in case', async () => {
    const { id } = await createTestDocumentType(hr);
    const response = await hr.put(`/document-types/${id}`, buildDocumentTypeInput({ name: 'WORK PERMIT' }));
    expect(response.body.code).toBe('name_taken');
  });

  it('returns 400 for requirement=job_titles without a job title', async () => {
    const response = await hr.post('/document-types', buildDocumentTypeInput({ requirement: 'job_titles' }));
    expect(response.body.fields).toHaveProperty('jobTitleIds');
  });
});
