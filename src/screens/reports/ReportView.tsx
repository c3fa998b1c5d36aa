import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PeriodStepper } from '../../components/PeriodStepper';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ReportType, type ReportEmployee } from '../../services/generated/api';
import { useReport, type ReportSort, type ReportTableItem } from '../../services/reports';
import { joinDetails } from '../../utils/text';
import { PagedList } from '../common/PagedList';
import { ExportButton } from './export/ExportButton';
import { PeriodStatusCard } from './lock/PeriodStatusCard';
import { ReportChartCard } from './ReportChartCard';
import { REPORT_DEFINITIONS } from './reportDefinitions';
import { buildReportParams, type ReportFilters } from './reportFilters';
import { formatPeriod, getPeriodUnit, stepPeriod } from './reportPeriod';
import { TableHeader } from './table/TableHeader';
import { FigureLine, TableRow } from './table/TableRows';

const TYPE_OPTIONS = Object.values(ReportType).map((value) => ({
  value,
  label: REPORT_DEFINITIONS[value].label,
}));

interface ReportViewProps {
  title?: string;
  scopeName?: string;
  filters: ReportFilters;
  onChange: (changes: Partial<ReportFilters>) => void;
  filterButton?: ReactNode;
}

function EmployeeDetails({ employeeNumber, jobTitle, department, contractHoursWeek }: ReportEmployee) {
  const text = joinDetails(
    employeeNumber,
    jobTitle,
    department,
    contractHoursWeek !== null && `${contractHoursWeek}h a week`,
  );
  return text ? (
    <Text variant="detail" color="secondary" isCentered>
      {text}
    </Text>
  ) : null;
}

export function ReportView({ filters, onChange, filterButton, title, scopeName }: ReportViewProps) {
  const { type, period, employee } = filters;
  const { tableColumns, defaultSort } = REPORT_DEFINITIONS[type];
  const [sortsByType, setSortsByType] = useState<Partial<Record<ReportType, ReportSort>>>({});
  const sort = sortsByType[type] ?? (employee ? { order: 'asc' } : defaultSort);
  const { tableQuery, overview } = useReport(buildReportParams(filters), sort);
  const hasRows = overview ? overview.days.length > 0 : false;

  const renderItem = (item: ReportTableItem) => {
    if (item.kind === 'row') return <TableRow row={item.row} filters={filters} />;
    if (item.kind === 'total') return <FigureLine type={type} label="Total" figures={item.totals} isTotal />;
    return (
      <TableHeader
        label={employee ? 'Day' : 'Employee'}
        columns={tableColumns}
        sort={sort}
        onSort={(newSort) => setSortsByType({ ...sortsByType, [type]: newSort })}
      />
    );
  };

  const header = (
    <>
      <SegmentedControl options={TYPE_OPTIONS} value={type} onChange={(value) => onChange({ type: value })} />
      <PeriodStepper
        label={formatPeriod(period)}
        unit={getPeriodUnit(period)}
        onStep={(direction) => onChange({ period: stepPeriod(period, direction) })}
      />
      {tableQuery.isPending && <CardSkeleton bodyHeight={190} />}
      {overview && hasRows && (
        <>
          <ReportChartCard filters={filters} overview={overview} />
          {overview.employee ? (
            <EmployeeDetails {...overview.employee} />
          ) : (
            <PeriodStatusCard period={period} overview={overview} />
          )}
        </>
      )}
    </>
  );

  return (
    <ScreenFrame
      title={title}
      subtitle={joinDetails(scopeName, formatPeriod(period))}
      actions={
        <>
          {filterButton}
          <ExportButton filters={filters} isDisabled={!hasRows} />
        </>
      }
    >
      <PagedList
        query={tableQuery}
        header={header}
        getKey={(item) => (item.kind === 'row' ? (item.row.date ?? item.row.userId) : item.kind)}
        renderRow={renderItem}
        emptyState={
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing to report yet"
            message="No hours or absences were recorded. Try another period, team or employee."
          />
        }
      />
    </ScreenFrame>
  );
}
