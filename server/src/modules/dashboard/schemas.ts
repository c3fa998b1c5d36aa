import { z } from '@hono/zod-openapi';
import { allowNull } from '../../http/schemas.js';
import { MonitorCountsSchema } from '../attendance/monitorSchemas.js';
import { ReviewSummarySchema } from './getAttendanceSummary.js';
import { DocumentsSummarySchema } from './getDocumentsSummary.js';
import { HrSummarySchema } from './getHrSummary.js';
import { OnboardingSummarySchema } from './getOnboardingSummary.js';
import { ReportsSummarySchema } from './getReportsSummary.js';
import { ScheduleSummarySchema } from './getScheduleSummary.js';
import { TicketsSummarySchema } from './getTicketsSummary.js';
import { TrainingSummarySchema } from './getTrainingSummary.js';

const WeekSummarySchema = z.object({ workedMin: z.int(), plannedMin: z.int() }).openapi('WeekSummary');

const SetupSummarySchema = z
  .object({
    siteCount: z.int(),
    qrCodeCount: z.int(),
    nfcTagCount: z.int(),
    teamCount: z.int(),
    managedTeamCount: z.int(),
    accountCount: z.int(),
    employeeCount: z.int(),
    unmanagedEmployeeCount: z.int(),
    managerCount: z.int(),
    pendingSignInCount: z.int(),
  })
  .openapi('SetupSummary');

/** A section is null when the user lacks its permission. */
export const DashboardSchema = z
  .object({
    unreadNotificationCount: z.int(),
    monitor: allowNull(MonitorCountsSchema),
    review: allowNull(ReviewSummarySchema),
    week: allowNull(WeekSummarySchema),
    hr: allowNull(HrSummarySchema),
    documents: allowNull(DocumentsSummarySchema),
    schedule: allowNull(ScheduleSummarySchema),
    onboarding: allowNull(OnboardingSummarySchema),
    reports: allowNull(ReportsSummarySchema),
    tickets: allowNull(TicketsSummarySchema),
    training: allowNull(TrainingSummarySchema),
    setup: allowNull(SetupSummarySchema),
  })
  .openapi('Dashboard');
