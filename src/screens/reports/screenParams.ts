import type { DateRange } from '../roster/rosterPeriod';
import type { ReportFilters } from './reportFilters';

export type ReportsScreenParams = {
  Reports: Partial<ReportFilters> | undefined;
  EmployeeReport: ReportFilters;
  PayrollPeriod: DateRange;
};
