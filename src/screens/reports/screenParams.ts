import type { DateRange } from '../../utils/periods';
import type { ReportFilters } from './reportFilters';

export type ReportsScreenParams = {
  Reports: Partial<ReportFilters> | undefined;
  EmployeeReport: ReportFilters;
  PayrollPeriod: DateRange;
};
