import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { queryBuilder } from '../../db/connection.js';
import { departments, employmentTerms, jobTitles } from '../../db/schema/hr.js';
import type { LocalDate } from '../../utils/time.js';

/**
 * The employment term of `userIdColumn` in effect on `date`, or the first term if all begin later.
 * Join it with `.leftJoinLateral(term, sql`true`)`.
 */
export function buildEffectiveTermQuery(userIdColumn: PgColumn, date: LocalDate) {
  const { effectiveFrom, jobTitleId, departmentId, employmentType, contractHoursWeek } = employmentTerms;
  return queryBuilder
    .select({
      effectiveFrom,
      jobTitleId,
      jobTitle: sql<string | null>`${jobTitles.name}`.as('job_title'),
      departmentId,
      department: sql<string | null>`${departments.name}`.as('department'),
      employmentType,
      contractHoursWeek,
    })
    .from(employmentTerms)
    .leftJoin(jobTitles, eq(jobTitles.id, jobTitleId))
    .leftJoin(departments, eq(departments.id, departmentId))
    .where(eq(employmentTerms.userId, userIdColumn))
    .orderBy(
      sql`case when ${effectiveFrom} <= ${date} then ${effectiveFrom} end desc nulls last`,
      effectiveFrom,
    )
    .limit(1)
    .as('effective_term');
}
