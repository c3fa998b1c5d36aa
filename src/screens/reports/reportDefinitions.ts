import type { ReportFigureKey, ReportFigures, ReportType } from '../../services/generated/api';
import type { ReportSort } from '../../services/reports';
import { formatDuration } from '../../utils/duration';

export interface ReportColumn {
  key: ReportFigureKey;
  label: string;
  /** In points, on screen. */
  width?: number;
}

interface ChartSeries {
  label: string;
  color: 'accent' | 'highlight' | 'strongBorder';
  getValue: (figures: ReportFigures) => number;
}

interface ReportDefinition {
  label: string;
  headline: ReportColumn;
  series: ChartSeries[];
  tableColumns: ReportColumn[];
  pdfColumns: ReportColumn[];
  defaultSort: ReportSort;
}

const WORKED: ReportColumn = { key: 'workedMin', label: 'Worked' };
const OVERTIME: ReportColumn = { key: 'overtimeMin', label: 'Overtime' };
const PLANNED: ReportColumn = { key: 'plannedMin', label: 'Planned' };
const LATE: ReportColumn = { key: 'lateDayCount', label: 'Late' };

const ABSENCE_COLUMNS: ReportColumn[] = [
  { key: 'sickCount', label: 'Sick' },
  { key: 'leaveCount', label: 'Leave' },
  { key: 'unexcusedCount', label: 'Unexcused' },
  { key: 'undecidedCount', label: 'Undecided' },
];

export const REPORT_DEFINITIONS: Record<ReportType, ReportDefinition> = {
  hours: {
    label: 'Hours',
    headline: WORKED,
    series: [
      { label: 'Regular', color: 'accent', getValue: (figures) => figures.regularMin },
      { label: 'Overtime', color: 'highlight', getValue: (figures) => figures.overtimeMin },
    ],
    tableColumns: [WORKED, OVERTIME],
    pdfColumns: [
      { key: 'workedDayCount', label: 'Days' },
      { key: 'breakMin', label: 'Breaks' },
      { key: 'regularMin', label: 'Regular' },
      OVERTIME,
      WORKED,
    ],
    defaultSort: { order: 'asc' },
  },
  overtime: {
    label: 'Overtime',
    headline: OVERTIME,
    series: [
      { label: 'Daily', color: 'highlight', getValue: (figures) => figures.dailyOvertimeMin },
      { label: 'Weekly', color: 'accent', getValue: (figures) => figures.weeklyOvertimeMin },
    ],
    tableColumns: [
      { key: 'dailyOvertimeMin', label: 'Daily' },
      { key: 'weeklyOvertimeMin', label: 'Weekly' },
      { key: 'overtimeMin', label: 'Total' },
    ],
    pdfColumns: [
      WORKED,
      { key: 'dailyOvertimeMin', label: 'Daily overtime' },
      { key: 'weeklyOvertimeMin', label: 'Weekly overtime' },
      { key: 'overtimeMin', label: 'Total overtime' },
    ],
    defaultSort: { sortBy: 'overtimeMin', order: 'desc' },
  },
  attendance: {
    label: 'Attendance',
    headline: WORKED,
    series: [
      { label: 'Worked', color: 'accent', getValue: (figures) => figures.workedMin },
      {
        label: 'Short of plan',
        color: 'strongBorder',
        getValue: (figures) => Math.max(0, figures.plannedMin - figures.workedMin),
      },
    ],
    tableColumns: [
      { ...PLANNED, width: 72 },
      { ...WORKED, width: 76 },
      { ...LATE, width: 44 },
      { key: 'absenceCount', label: 'Absent', width: 55 },
    ],
    pdfColumns: [PLANNED, WORKED, LATE, ...ABSENCE_COLUMNS],
    defaultSort: { order: 'asc' },
  },
};

export function formatFigure(figures: ReportFigures, key: ReportFigureKey): string {
  if (figures[key] === 0) return '–';
  return key.endsWith('Min') ? formatDuration(figures[key]) : String(figures[key]);
}

/** Such as ["2 sick", "1 unexcused"]. */
export function listAbsenceTexts(figures: ReportFigures): string[] {
  return ABSENCE_COLUMNS.filter(({ key }) => figures[key] > 0).map(
    ({ key, label }) => `${figures[key]} ${label.toLowerCase()}`,
  );
}
