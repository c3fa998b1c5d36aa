import { allKeyed } from 'es-toolkit';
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

export function getDashboard(context: UserContext) {
  const { permissions } = context.currentUser;
  return allKeyed({
    unreadNotificationCount: countUnreadNotifications(context),
    monitor: permissions.has('attendance.view') ? getMonitorCounts(context) : null,
    review: permissions.has('attendance.correct') ? getReviewSummary(context) : null,
    week: permissions.has('attendance.record') ? getWeekSummary(context) : null,
    hr: getHrSummary(context),
    documents: getDocumentsSummary(context),
    schedule: getScheduleSummary(context),
    onboarding: getOnboardingSummary(context),
    reports: getReportsSummary(context),
    tickets: getTicketsSummary(context),
    training: getTrainingSummary(context),
    setup: permissions.has('organization.manage') ? getSetupSummary(context) : null,
  });
}
