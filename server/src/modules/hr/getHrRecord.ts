import { and, eq, inArray, ne } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';
import { getToday, type UserContext } from '../../context.js';
import { teamMembers, users } from '../../db/schema/accounts.js';
import type { Account } from '../accounts/upsertAccounts.js';
import { getTermValues, type EmploymentTerm } from './employmentTerms.js';
import { loadPerson } from './loadPeople.js';
import { requireRecordAccess } from './recordAccess.js';
import { deriveStatusFields } from './recordRules.js';
import { loadNameResolver } from './references.js';

async function listManagerNames({ db }: UserContext, { id, teamIds }: Account): Promise<string[]> {
  const managerIds = db
    .select({ id: teamMembers.userId })
    .from(teamMembers)
    .where(and(inArray(teamMembers.teamId, teamIds), eq(teamMembers.isManager, true)));
  const managers = await db
    .select({ displayName: users.displayName })
    .from(users)
    .where(and(inArray(users.id, managerIds), eq(users.active, true), ne(users.id, id)))
    .orderBy(users.normalizedName);
  return managers.map((manager) => manager.displayName);
}

export async function getHrRecord(context: UserContext, userId: string) {
  const access = await requireRecordAccess(context, userId);
  const { account, version, values, terms } = await loadPerson(context, userId);
  const resolveName = await loadNameResolver(context);
  const resolveTermNames = (term: Pick<EmploymentTerm, 'jobTitleId' | 'departmentId'>) => ({
    jobTitle: resolveName(term.jobTitleId),
    department: resolveName(term.departmentId),
  });
  const today = getToday(context);
  const termValues = getTermValues(terms, today);
  const termNames = resolveTermNames(termValues);
  return {
    userId,
    version,
    ...access,
    ...pick(account, ['displayName', 'username', 'email', 'roles', 'teamIds']),
    ...values,
    ...(!access.canViewAll && { notes: null, terminationReason: null }),
    ...termValues,
    ...termNames,
    ...deriveStatusFields({ ...values, ...termNames, active: account.active }, today),
    mainSite: resolveName(values.mainSiteId),
    teamNames: compact(account.teamIds.map(resolveName)).sort(),
    managerNames: await listManagerNames(context, account),
    terms: terms.map((term) => ({ ...term, ...resolveTermNames(term) })),
  };
}
