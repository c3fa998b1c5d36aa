import type { UserContext } from '../../context.js';
import { countUnreadNotifications } from '../notifications/inbox.js';
import { getSetupSummary } from './getSetupSummary.js';
import { getWeekSummary } from './getWeekSummary.js';

export async function getDashboard(context: UserContext) {
  const { permissions } = context.currentUser;
  return {
    unreadNotificationCount: await countUnreadNotifications(context),
    week: permissions.has('attendance.record') ? await getWeekSummary(context) : null,
    setup: permissions.has('organization.manage') ? await getSetupSummary(context) : null,
  };
}
