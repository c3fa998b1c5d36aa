import { mapValues, sumBy } from 'es-toolkit';
import type { Figures } from './schemas.js';

export const ZERO_FIGURES: Figures = {
  workedMin: 0,
  breakMin: 0,
  regularMin: 0,
  overtimeMin: 0,
  dailyOvertimeMin: 0,
  weeklyOvertimeMin: 0,
  plannedMin: 0,
  workedDayCount: 0,
  lateDayCount: 0,
  absenceCount: 0,
  sickCount: 0,
  leaveCount: 0,
  unexcusedCount: 0,
  undecidedCount: 0,
  approvedDayCount: 0,
  unresolvedDayCount: 0,
  openExceptionCount: 0,
};

export function sumFigures(rows: { figures: Figures }[]): Figures {
  return mapValues(ZERO_FIGURES, (_, key) => sumBy(rows, (row) => row.figures[key]));
}
