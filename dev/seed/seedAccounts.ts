import {
  createCheckpoint,
  createSite,
  createTeam,
  createUser,
  issueSignInCode,
  revokeCheckpoint,
  setPassword,
  setTeamMembership,
  signInUser,
  updateUser,
  type UserInput,
} from '../../src/services/generated/api';
import type { RequestOptions } from '../../src/services/httpClient';
import { buildUsername, findRequired } from './demoOrganization';
import { DEMO_PEOPLE, DEMO_TEAMS, type DemoPerson } from './demoPeople';
import { DEMO_ORG_CODE, DEMO_PASSWORD } from './testLogins';

export function buildEmail(username: string): string {
  return `${username}@harbor.example`;
}

function buildUserInput({ displayName, role }: DemoPerson): UserInput {
  const username = buildUsername(displayName);
  return { displayName, username, email: buildEmail(username), roles: [role], teamIds: [] };
}

async function acceptInvitation(identifier: string, code: string | null) {
  const { userId, accessToken } = await signInUser({
    orgCode: DEMO_ORG_CODE,
    identifier,
    code: code ?? undefined,
  });
  const auth = { bearerToken: accessToken };
  await setPassword({ newPassword: DEMO_PASSWORD }, auth);
  return { userId, auth };
}

async function seedCheckpoints(auth: RequestOptions): Promise<void> {
  const hotel = await createSite({ name: 'Harbor Hotel', lat: 53.5437, lng: 9.9885 }, auth);
  const cafe = await createSite({ name: 'Pier Café', lat: 53.5459, lng: 9.9661 }, auth);
  await createCheckpoint({ siteId: hotel.id, kind: 'qr', label: 'Staff entrance' }, auth);
  await createCheckpoint({ siteId: cafe.id, kind: 'qr', label: 'Back counter' }, auth);
  await createCheckpoint(
    { siteId: hotel.id, kind: 'nfc', label: 'Locker room', tagUid: '04A224B2C35E80' },
    auth,
  );
  const oldPoster = await createCheckpoint({ siteId: hotel.id, kind: 'qr', label: 'Old lobby poster' }, auth);
  const lostTag = await createCheckpoint(
    { siteId: cafe.id, kind: 'nfc', label: 'Terrace door', tagUid: '04F19C7A115D81' },
    auth,
  );
  for (const { id } of [oldPoster, lostTag]) await revokeCheckpoint(id, auth);
}

export async function seedAccounts(adminEmail: string, adminCode: string): Promise<void> {
  const { userId: adminId, auth } = await acceptInvitation(adminEmail, adminCode);
  await updateUser(adminId, buildUserInput(findRequired(DEMO_PEOPLE, ({ role }) => role === 'admin')), auth);
  await seedCheckpoints(auth);

  const users = await Promise.all(
    DEMO_PEOPLE.filter(({ role }) => role !== 'admin').map(async (person) => {
      const { id } = await createUser(buildUserInput(person), auth);
      await acceptInvitation(buildUsername(person.displayName), (await issueSignInCode(id, auth)).code);
      return { ...person, id };
    }),
  );
  for (const { name, managerName } of DEMO_TEAMS) {
    const manager = findRequired(users, (user) => user.displayName === managerName);
    const team = await createTeam({ name, managerIds: [manager.id] }, auth);
    const members = users.filter((user) => user.pattern?.teamName === name);
    for (const member of members)
      await setTeamMembership(team.id, { userId: member.id, isMember: true }, auth);
  }
}
