import type { ExportReportParams, ReportType } from '../../services/generated/api';
import type { DateRange } from '../../utils/periods';

export interface ReportFilters {
  type: ReportType;
  period: DateRange;
  team?: { id: string; name: string };
  employee?: { id: string; name: string };
}

/** One employee's report has a row per day, and any other a row per employee. */
export function buildReportParams({ type, period, team, employee }: ReportFilters): ExportReportParams {
  return { type, ...period, teamId: team?.id, userId: employee?.id, groupBy: employee ? 'day' : 'employee' };
}
