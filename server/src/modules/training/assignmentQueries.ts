import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { queryBuilder } from '../../db/connection.js';
import { users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { onboardingRuns, onboardingRunSteps } from '../../db/schema/onboarding.js';
import { courseModules, courseProgress, courses } from '../../db/schema/training.js';
import type { LocalDate } from '../../utils/time.js';
import { buildEffectiveTermQuery } from '../hr/buildEffectiveTermQuery.js';
import type { ProgressStatus } from './schemas.js';

/** An onboarding step assigns its course to the new hire while it is pending. */
export function selectPendingCourseSteps() {
  return queryBuilder
    .select({ userId: onboardingRuns.userId, courseId: onboardingRunSteps.courseId })
    .from(onboardingRuns)
    .innerJoin(onboardingRunSteps, eq(onboardingRunSteps.runId, onboardingRuns.id))
    .where(
      and(
        eq(onboardingRuns.status, 'open'),
        eq(onboardingRunSteps.kind, 'course'),
        eq(onboardingRunSteps.status, 'pending'),
      ),
    );
}

/** Whether the user in `users` may take the course in `courses`. Whoever has completed it may review it. */
export function buildAssignmentCondition(today: LocalDate): SQL<boolean> {
  const term = buildEffectiveTermQuery(users.id, today);
  return sql`(${courses.status} = 'published' and ${users.active} and (
    ${courseProgress.completedAt} is not null
    or ${users.roles} && ${courses.roles}
    or ${users.id} = any(${courses.userIds})
    or (${users.id}, ${courses.id}) in ${selectPendingCourseSteps()}
    or (cardinality(${courses.jobTitleIds}) > 0
      and exists (select from ${term} where ${term.jobTitleId} = any(${courses.jobTitleIds})))
  ))`;
}

/** A subquery of each pair of course and user that `condition` selects, with the user's progress. */
export function buildProgressQuery({ db }: Context, today: LocalDate, condition: SQL | undefined) {
  // An assignment that `recordAssignments` has not seen yet began today.
  const dueDate = sql<LocalDate | null>`greatest(coalesce(${courseProgress.assignedDate}, ${today}), ${hrRecords.startDate}) + ${courses.daysToComplete}`;
  const status = sql<ProgressStatus>`case
    when ${courseProgress.completedAt} is not null then 'completed'
    when ${dueDate} < ${today} then 'overdue'
    else 'pending' end`;
  const moduleCountQuery = sql`select count(*)::int from ${courseModules} where ${courseModules.courseId} = ${courses.id}`;
  return db
    .select({
      courseId: sql<string>`${courses.id}`.as('course_id'),
      userId: sql<string>`${users.id}`.as('user_id'),
      title: courses.title,
      displayName: users.displayName,
      normalizedName: users.normalizedName,
      courseStatus: courses.status,
      completedAt: courseProgress.completedAt,
      status: status.as('progress_status'),
      dueDate: dueDate.as('due_date'),
      moduleCount: sql<number>`(${moduleCountQuery})`.as('module_count'),
      completedModuleCount:
        sql<number>`(${moduleCountQuery} and ${courseModules.id} = any(${courseProgress.completedModuleIds}))`.as(
          'completed_module_count',
        ),
    })
    .from(courses)
    .innerJoin(users, eq(users.orgId, courses.orgId))
    .leftJoin(
      courseProgress,
      and(eq(courseProgress.courseId, courses.id), eq(courseProgress.userId, users.id)),
    )
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(condition)
    .as('progress');
}

/** `buildProgressQuery`, limited to the courses that each user may take. */
export function buildAssignmentQuery(context: Context, today: LocalDate, ...conditions: (SQL | undefined)[]) {
  return buildProgressQuery(context, today, and(...conditions, buildAssignmentCondition(today)));
}

/** The columns of `ProgressSchema`. */
export function getProgressColumns(query: ReturnType<typeof buildProgressQuery>) {
  const { status, moduleCount, completedModuleCount, dueDate, completedAt } = query;
  return { status, moduleCount, completedModuleCount, dueDate, completedAt };
}
