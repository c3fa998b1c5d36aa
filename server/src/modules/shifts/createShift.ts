import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { ApiError, createFieldError, mapConstraintErrors } from '../../http/errors.js';
import { requireUserInScope } from '../../http/scope.js';
import { countMinutes } from '../../utils/time.js';
import { getSite } from '../organization/sites.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import type { ShiftInput } from './schemas.js';

const MAX_SHIFT_MIN = 24 * 60;

function assertValidDuration({ start, end, unpaidBreakMin }: ShiftInput): void {
  const durationMin = countMinutes(start, end);
  if (durationMin < 1 || durationMin > MAX_SHIFT_MIN) {
    throw createFieldError(
      'validation_failed',
      'end',
      `Expected end 1 to ${MAX_SHIFT_MIN} minutes after start, received ${durationMin}`,
    );
  }
  if (unpaidBreakMin >= durationMin) {
    throw createFieldError(
      'validation_failed',
      'unpaidBreakMin',
      `unpaidBreakMin=${unpaidBreakMin} must be below the shift's ${durationMin} minutes`,
    );
  }
}

export function createShift(context: UserContext, input: ShiftInput) {
  return runInTransaction(context, async (context) => {
    assertValidDuration(input);
    await lockUsers(context, eq(users.id, input.userId));
    const user = await requireUserInScope(context, 'schedule.edit', input.userId);
    if (!user.active) throw createFieldError('user_inactive', 'userId', `userId=${user.id} is deactivated`);
    const site = await getSite(context, input.siteId);

    const interval = `start=${input.start.toISOString()} end=${input.end.toISOString()}`;
    const rows = await context.db
      .insert(shifts)
      .values({ ...input, orgId: user.orgId, updatedAt: context.now })
      .returning()
      .catch(
        mapConstraintErrors({
          shifts_no_overlap: new ApiError(
            'shift_overlap',
            `${interval} overlaps another shift of userId=${user.id}`,
          ),
        }),
      );
    return { ...getSingleRow(rows), siteName: site.name };
  });
}
