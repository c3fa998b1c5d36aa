import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { role } from '../../src/db/schema/accounts.js';
import { publishTestShift, recordEvents } from '../attendanceFactories.js';
import { buildChange } from '../correctionFactories.js';
import { createDocumentWorkplace, uploadTestDocument } from '../documentFactories.js';
import { createTestUser, expectSuccess } from '../factories.js';
import { uploadTestFile } from '../fileFactories.js';
import { db } from '../testServer.js';
import { createTestTicket } from '../ticketFactories.js';
import { publishTestCourse } from '../trainingFactories.js';

export const EMPLOYEE_NAME = 'Private Person';

export function createUserWithAllRoles(organization) {
  return createTestUser(organization, { roles: role.enumValues });
}

async function createRecord(client, path, body) {
  return (await expectSuccess(client.post(path, body))).id;
}

async function createAttendanceRecords(workplace) {
  const shift = await publishTestShift(workplace, '08:00', '12:00');
  const [event] = await recordEvents(workplace, ['check_in', '08:00']);
  const request = {
    id: randomUUID(),
    date: '2026-06-01',
    reason: 'Forgot',
    ...buildChange('check_out', '12:00'),
  };
  return {
    '/shifts': shift.id,
    '/attendance/correction-requests': await createRecord(
      workplace.employee,
      '/attendance/correction-requests',
      request,
    ),
    shiftId: shift.id,
    eventId: event.id,
    exceptionId: (await workplace.manager.get('/attendance/exceptions')).body.items[0].id,
  };
}

async function createHrRecords({ hr, employee, type }) {
  const departmentId = await createRecord(hr, '/departments', { name: 'Kitchen' });
  const jobTitleId = await createRecord(hr, '/job-titles', { name: 'Cook' });
  return {
    '/departments': departmentId,
    '/job-titles': jobTitleId,
    '/document-types': type.id,
    '/document-versions': (await uploadTestDocument(employee, employee, type)).id,
    departmentId,
    jobTitleId,
    documentTypeId: type.id,
    fileKey: (await uploadTestFile(employee)).key,
  };
}

async function createOnboardingRecords({ hr, employee }) {
  const { key: fileKey } = await uploadTestFile(hr);
  const steps = [
    { title: 'Key card', owner: 'hr' },
    { title: 'Handbook', owner: 'self', kind: 'acknowledgement', fileKey },
  ];
  const templateId = await createRecord(hr, '/onboarding/templates', { name: 'Kitchen', steps });
  return {
    '/onboarding/templates': templateId,
    '/onboarding/runs': await createRecord(hr, '/onboarding/runs', { userId: employee.id, templateId }),
    '/onboarding/files': fileKey,
    templateId,
  };
}

async function createTrainingRecords({ hr, employee }) {
  const { id: courseId, modules } = await publishTestCourse(hr, { userIds: [employee.id] });
  const { id: moduleId, mediaKey } = modules[0];
  return { '/courses': courseId, '/courses/{id}/modules': moduleId, '/media': mediaKey, courseId, mediaKey };
}

async function createTicketRecords({ employee }) {
  const { key } = await uploadTestFile(employee);
  return {
    '/tickets': (await createTestTicket(employee, { attachmentKeys: [key] })).id,
    '/tickets/{id}/files': key,
    assigneeId: employee.id,
    attachmentKeys: key,
    proofKey: key,
  };
}

/** An organization in which one employee has a record of every kind. `ids` is keyed by field name, or by the path before an id. */
export async function createAccessFixture() {
  const baseWorkplace = await createDocumentWorkplace();
  const { team, checkpoint } = baseWorkplace;
  const employee = await createTestUser(baseWorkplace, { displayName: EMPLOYEE_NAME, teamIds: [team.id] });
  const workplace = { ...baseWorkplace, employee };
  await expectSuccess(workplace.hr.put(`/hr/${employee.id}`, { version: 0, startDate: '2026-06-01' }));
  const ids = {
    '/users': employee.id,
    '/teams': team.id,
    '/sites': checkpoint.siteId,
    '/checkpoints': checkpoint.id,
    id: randomUUID(),
    userId: employee.id,
    managerId: workplace.manager.id,
    teamId: team.id,
    siteId: checkpoint.siteId,
    mainSiteId: checkpoint.siteId,
    checkpointId: checkpoint.id,
    ...(await createAttendanceRecords(workplace)),
    ...(await createHrRecords(workplace)),
    ...(await createOnboardingRecords(workplace)),
    ...(await createTrainingRecords(workplace)),
    ...(await createTicketRecords(workplace)),
  };
  return { workplace, ids, orgId: checkpoint.orgId };
}

/** Every row of every table that mentions one of `ids`, as text. */
export async function dumpRowsMentioning(ids) {
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const selections = tables.map(
    ({ tablename }) => sql`select ${tablename} || t::text as text from ${sql.identifier(tablename)} t`,
  );
  const { rows } = await db.execute(sql.join(selections, sql` union all `));
  return rows
    .map((row) => row.text)
    .filter((text) => ids.some((id) => text.includes(id)))
    .sort();
}
