import type { UserContext } from '../../context.js';
import { formatCsv, type CsvColumn } from '../../utils/csv.js';
import { listDates, type LocalDate } from '../../utils/time.js';
import { exportReport } from './exportReport.js';
import type { ExportQuery, ExportRow, FigureKey } from './schemas.js';

type Column = CsvColumn<ExportRow>;

const formatBoolean = (value: boolean) => (value ? 'Yes' : 'No');

function buildFigureColumn(header: string, key: FigureKey): Column {
  return [header, ({ figures }) => figures[key]];
}

function buildDurationColumns(label: string, key: FigureKey): Column[] {
  return [
    buildFigureColumn(`${label} minutes`, key),
    [`${label} hours`, ({ figures }) => (figures[key] / 60).toFixed(2)],
  ];
}

const EMPLOYEE_COLUMNS: Column[] = [
  ['Employee number', ({ employee }) => employee.employeeNumber],
  ['Name', ({ employee }) => employee.displayName],
  ['Job title', ({ employee }) => employee.jobTitle],
  ['Department', ({ employee }) => employee.department],
  ['Contract hours per week', ({ employee }) => employee.contractHoursWeek],
  ['Has left', ({ employee }) => formatBoolean(!employee.active)],
];

const WORKED_COLUMNS = buildDurationColumns('Worked', 'workedMin');
const OVERTIME_COLUMNS = [
  ...buildDurationColumns('Daily overtime', 'dailyOvertimeMin'),
  ...buildDurationColumns('Weekly overtime', 'weeklyOvertimeMin'),
  ...buildDurationColumns('Overtime', 'overtimeMin'),
];

const FIGURE_COLUMNS: Record<ExportQuery['type'], Column[]> = {
  hours: [
    buildFigureColumn('Days worked', 'workedDayCount'),
    ...WORKED_COLUMNS,
    ...buildDurationColumns('Regular', 'regularMin'),
    ...OVERTIME_COLUMNS,
    ...buildDurationColumns('Break', 'breakMin'),
  ],
  overtime: [...WORKED_COLUMNS, ...OVERTIME_COLUMNS],
  attendance: [
    ...buildDurationColumns('Planned', 'plannedMin'),
    ...WORKED_COLUMNS,
    buildFigureColumn('Late days', 'lateDayCount'),
    buildFigureColumn('Absences', 'absenceCount'),
    buildFigureColumn('Sick', 'sickCount'),
    buildFigureColumn('Leave', 'leaveCount'),
    buildFigureColumn('Unexcused', 'unexcusedCount'),
    buildFigureColumn('Undecided', 'undecidedCount'),
  ],
};

function listPeriodColumns({ from, to, groupBy }: ExportQuery, lockedDates: LocalDate[]): Column[] {
  if (groupBy === 'day')
    return [
      ['Date', ({ date }) => date],
      ['Locked', ({ date }) => formatBoolean(date !== null && lockedDates.includes(date))],
    ];
  const isLocked = lockedDates.length === listDates(from, to).length;
  return [
    ['From', () => from],
    ['To', () => to],
    ['Locked', () => formatBoolean(isLocked)],
  ];
}

export async function exportReportCsv(context: UserContext, query: ExportQuery) {
  const { type, from, to, groupBy = 'employee' } = query;
  const { rows, lockedDates } = await exportReport(context, query);
  const columns = [
    ...EMPLOYEE_COLUMNS,
    ...listPeriodColumns(query, lockedDates),
    ...FIGURE_COLUMNS[type],
    buildFigureColumn('Unresolved days', 'unresolvedDayCount'),
    buildFigureColumn('Open exceptions', 'openExceptionCount'),
  ];
  return {
    fileName: `${type}-per-${groupBy}-${from}-to-${to}.csv`,
    content: await formatCsv(columns, rows),
  };
}
