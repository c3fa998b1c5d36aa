import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { groupBy, omit, pick } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { teamMembers, users } from '../../db/schema/accounts.js';
import { employmentTerms, hrRecords } from '../../db/schema/hr.js';
import { requireFound } from '../../http/errors.js';
import type { Account } from '../accounts/upsertAccounts.js';
import { getUserForUpdate } from '../accounts/userQueries.js';
import type { EmploymentTerm } from './employmentTerms.js';

export type RecordValues = Omit<typeof hrRecords.$inferSelect, 'userId' | 'orgId' | 'version' | 'searchText'>;

/** An account with its HR record. */
export interface Person {
  account: Account;
  /** 0 until the record is first saved. */
  version: number;
  values: RecordValues;
  terms: EmploymentTerm[];
}

export const EMPTY_RECORD_VALUES: RecordValues = {
  employeeNumber: null,
  legalName: null,
  dateOfBirth: null,
  phone: null,
  personalEmail: null,
  address: null,
  emergencyContacts: [],
  startDate: null,
  probationEndDate: null,
  contractEndDate: null,
  mainSiteId: null,
  notes: null,
  lastWorkingDate: null,
  terminationReason: null,
};

/** Loads the organization's people who match `userCondition`, by name. The caller authorizes. */
export async function loadPeople({ db, currentUser }: UserContext, userCondition?: SQL): Promise<Person[]> {
  const condition = and(eq(users.orgId, currentUser.orgId), userCondition);
  const rows = await db
    .select({
      user: pick(users, ['id', 'displayName', 'username', 'email', 'roles', 'active']),
      record: hrRecords,
    })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(condition)
    .orderBy(users.normalizedName, users.id);
  const termRows = await db
    .select({ userId: users.id, term: omit(getTableColumns(employmentTerms), ['orgId', 'userId']) })
    .from(employmentTerms)
    .innerJoin(users, eq(users.id, employmentTerms.userId))
    .where(condition)
    .orderBy(employmentTerms.effectiveFrom);
  const memberships = await db
    .select({ userId: users.id, teamId: teamMembers.teamId })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(condition)
    .orderBy(teamMembers.teamId);

  const termRowsByUserId = groupBy(termRows, (row) => row.userId);
  const membershipsByUserId = groupBy(memberships, (row) => row.userId);
  return rows.map(({ user, record }) => ({
    account: { ...user, teamIds: membershipsByUserId[user.id]?.map((row) => row.teamId) ?? [] },
    version: record?.version ?? 0,
    values: record ? omit(record, ['userId', 'orgId', 'version', 'searchText']) : EMPTY_RECORD_VALUES,
    terms: termRowsByUserId[user.id]?.map((row) => row.term) ?? [],
  }));
}

export async function loadPerson(context: UserContext, userId: string): Promise<Person> {
  const [person] = await loadPeople(context, eq(users.id, userId));
  return requireFound(person, 'User', userId);
}

/** The user's row lock serializes every change to their record. */
export async function loadPersonForUpdate(context: UserContext, userId: string): Promise<Person> {
  await getUserForUpdate(context, userId);
  return loadPerson(context, userId);
}
