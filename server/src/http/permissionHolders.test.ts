import { expect, it } from 'vitest';
import { createTestUser, createTestWorkplace } from '../../test/factories.js';
import { db } from '../../test/testServer.js';
import { listPermissionHolderIds } from './permissionHolders.js';

it("lists organization-wide holders and the target's own managers", async () => {
  const workplace = await createTestWorkplace();
  const { admin, manager, employee, checkpoint, team } = workplace;
  await createTestUser(workplace, { roles: ['manager'], teamIds: [team.id] });
  const holderIds = await listPermissionHolderIds({ db }, 'attendance.correct', {
    id: employee.id,
    orgId: checkpoint.orgId,
  });
  expect(holderIds.sort()).toEqual([admin.id, manager.id].sort());
});
