import { useToday } from '../../auth/useToday';
import type { ScreenProps } from '../routes';
import { ReportFilterButton } from './filter/ReportFilterButton';
import type { ReportFilters } from './reportFilters';
import { getMonthPeriod } from './reportPeriod';
import { ReportView } from './ReportView';

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>) {
  const filters: ReportFilters = { type: 'hours', period: getMonthPeriod(useToday()), ...route.params };
  const changeFilters = (changes: Partial<ReportFilters>) => navigation.setParams(changes);
  return (
    <ReportView
      title="Reports"
      scopeName={filters.employee?.name ?? filters.team?.name ?? 'All teams'}
      filters={filters}
      onChange={changeFilters}
      filterButton={<ReportFilterButton filters={filters} onChange={changeFilters} />}
    />
  );
}

export function EmployeeReportScreen({ route, navigation }: ScreenProps<'EmployeeReport'>) {
  return (
    <ReportView
      title={route.params.employee?.name}
      filters={route.params}
      onChange={(changes) => navigation.setParams(changes)}
    />
  );
}
