import { inArray } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { onboardingRuns } from '../../db/schema/onboarding.js';
import type { LocalDate } from '../../utils/time.js';
import { getDocumentCompliance } from '../documents/getDocumentCompliance.js';
import { selectNotReadyUserIds } from '../onboarding/overview/readiness.js';

/** `workDates` maps each user's id to the date to check. Returns ids only, because a planner may not see the cause. */
export async function findUsersNotReadyToWork(
  context: UserContext,
  workDates: Map<string, LocalDate>,
): Promise<Set<string>> {
  const complianceByUserId = await getDocumentCompliance(context, [...workDates.keys()]);
  const newHires = await selectNotReadyUserIds(
    context,
    inArray(onboardingRuns.userId, [...workDates.keys()]),
  );
  const userIds = new Set(newHires.map((newHire) => newHire.userId));
  for (const [userId, date] of workDates) {
    const compliance = complianceByUserId.get(userId);
    const hasExpiredDocument = compliance?.expiredFrom && compliance.expiredFrom <= date;
    if (compliance?.hasMissingDocument || hasExpiredDocument) userIds.add(userId);
  }
  return userIds;
}
