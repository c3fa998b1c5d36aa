import { deburr } from 'es-toolkit';
import { getProfile, listCheckpoints, signInUser, type Checkpoint } from '../../src/services/generated/api';
import type { RequestOptions } from '../../src/services/httpClient';
import { getLocalDate, type LocalDate } from '../../src/utils/dates';
import { DEMO_PEOPLE, type DemoPerson } from './demoPeople';
import { DEMO_ORG_CODE, DEMO_PASSWORD, TEST_LOGINS } from './testLogins';

export interface DemoUser extends DemoPerson {
  id: string;
  username: string;
  /** The last argument of an API function, to call it as this user. */
  auth: RequestOptions;
}

/** What each seed step receives. */
export interface DemoOrganization {
  users: DemoUser[];
  checkpoints: Checkpoint[];
  timezone: string;
  today: LocalDate;
  getUser(username: string): DemoUser;
}

export function buildUsername(displayName: string): string {
  return deburr(displayName).toLowerCase().replaceAll(' ', '.');
}

export function findRequired<Item>(items: Item[], predicate: (item: Item) => boolean): Item {
  const item = items.find(predicate);
  if (item === undefined) throw new Error(`No demo record matches ${predicate.toString()}`);
  return item;
}

async function signInDemoUser(person: DemoPerson): Promise<DemoUser> {
  const username = buildUsername(person.displayName);
  const { userId, accessToken } = await signInUser({
    orgCode: DEMO_ORG_CODE,
    identifier: username,
    password: DEMO_PASSWORD,
  });
  return { ...person, id: userId, username, auth: { bearerToken: accessToken } };
}

export async function loadDemoOrganization(): Promise<DemoOrganization> {
  // A user who was deactivated or edited in the app is left out.
  const results = await Promise.allSettled(DEMO_PEOPLE.map(signInDemoUser));
  const users = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  const getUser = (username: string) => findRequired(users, (user) => user.username === username);
  const { auth } = getUser(TEST_LOGINS.admin);
  const { timezone } = (await getProfile(auth)).organization;
  return {
    users,
    getUser,
    timezone,
    today: getLocalDate(Date.now(), timezone),
    checkpoints: (await listCheckpoints(auth)).items,
  };
}
