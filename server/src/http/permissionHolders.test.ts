import { beforeEach, expect, it } from 'vitest';
import { createTestUser, createTestWorkplace, expectSuccess } from '../../test/factories.js';
import { db } from '../../test/testServer.js';
import { listPermissionHolderIds } from './permissionHolders.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

async function listReviewerIds() {
  const target = { id: workplace.employee.id, orgId: workplace.checkpoint.orgId };
  return (await listPermissionHolderIds({ db }, 'attendance.correct', target)).sort();
}

it("lists organization-wide holders and the target's own managers", async () => {
  const { admin, manager, team } = workplace;
  await createTestUser(workplace, { roles: ['manager'], teamIds: [team.id] });
  expect(await listReviewerIds()).toEqual([admin.id, manager.id].sort());
});

it('omits a deactivated holder', async () => {
  const { admin, manager } = workplace;
  const { id } = await createTestUser(workplace, { roles: ['admin'] });
  await expectSuccess(admin.post(`/users/${id}/deactivate`));
  expect(await listReviewerIds()).toEqual([admin.id, manager.id].sort());
});

it('omits a role from which the organization removed the permission', async () => {
  const { admin } = workplace;
  await admin.patch('/permissions', { role: 'manager', key: 'attendance.correct', allowed: false });
  expect(await listReviewerIds()).toEqual([admin.id]);
});
