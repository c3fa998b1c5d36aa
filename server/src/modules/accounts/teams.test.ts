import { beforeEach, expect, it } from 'vitest';
import { createTestOrganization, createTestWorkplace } from '../../../test/factories.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const listTeams = async () => (await workplace.admin.get('/teams')).body.items;

it('counts managers as members', async () => {
  expect(await listTeams()).toMatchObject([{ managerIds: [workplace.manager.id], memberCount: 2 }]);
});

it('keeps a former manager as a member', async () => {
  await workplace.admin.put(`/teams/${workplace.team.id}`, { name: 'Reception', managerIds: [] });
  expect(await listTeams()).toMatchObject([{ name: 'Reception', managerIds: [], memberCount: 2 }]);
});

it("keeps a manager's position when their account is saved", async () => {
  const { body: user } = await workplace.admin.get(`/users/${workplace.manager.id}`);
  await workplace.admin.put(`/users/${user.id}`, user);
  expect(await listTeams()).toMatchObject([{ managerIds: [user.id] }]);
});

it('returns 404 for a manager of another organization', async () => {
  const { admin } = await createTestOrganization();
  expect(await admin.post('/teams', { name: 'Kitchen', managerIds: [workplace.manager.id] })).toMatchObject({
    status: 404,
  });
});

it('removes the memberships of a deleted team', async () => {
  await workplace.admin.delete(`/teams/${workplace.team.id}`);
  expect((await workplace.employee.get('/me')).body.teamIds).toEqual([]);
});

it('removes a member', async () => {
  const { admin, team, employee } = workplace;
  const response = await admin.patch(`/teams/${team.id}/members`, { userId: employee.id, isMember: false });
  expect(response.body.memberCount).toBe(1);
});
