import type { UserContext } from '../../context.js';
import { countUnreadNotifications } from '../notifications/inbox.js';
import { getMonitorCounts, getReviewSummary } from './getAttendanceSummary.js';
import { getDocumentsSummary } from './getDocumentsSummary.js';
import { getHrSummary } from './getHrSummary.js';
import { getOnboardingSummary } from './getOnboardingSummary.js';
import { getReportsSummary } from './getReportsSummary.js';
import { getScheduleSummary } from './getScheduleSummary.js';
import { getSetupSummary } from './getSetupSummary.js';
import { getTicketsSummary } from './getTicketsSummary.js';
import { getTrainingSummary } from './getTrainingSummary.js';
import { getWeekSummary } from './getWeekSummary.js';

export async function getDashboard(context: UserContext) {
  const { permissions } = context.currentUser;
  return {
    unreadNotificationCount: await countUnreadNotifications(context),
    monitor: permissions.has('attendance.view') ? await getMonitorCounts(context) : null,
    review: permissions.has('attendance.correct') ? await getReviewSummary(context) : null,
    week: permissions.has('attendance.record') ? await getWeekSummary(context) : null,
    hr: await getHrSummary(context),
    documents: await getDocumentsSummary(context),
    schedule: await getScheduleSummary(context),
    onboarding: await getOnboardingSummary(context),
    reports: await getReportsSummary(context),
    tickets: await getTicketsSummary(context),
    training: await getTrainingSummary(context),
    setup: permissions.has('organization.manage') ? await getSetupSummary(context) : null,
  };
}
