import { sumBy } from 'es-toolkit/math/sumBy';
import type { Shift } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { countMinutes, formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';

/** Early shifts are sky, late shifts green and night shifts pink. `startTime` is `HH:mm`. */
export function getStartTimeTone(startTime: string): Tone {
  if (startTime < '04:00' || startTime >= '19:00') return 'pink';
  return startTime < '12:00' ? 'sky' : 'green';
}

export function sumPlannedMinutes(shifts: Shift[]): number {
  return sumBy(shifts, (shift) => countMinutes(shift.start, shift.end) - shift.unpaidBreakMin);
}

export function describeShiftAssignment({ siteName, jobRole }: Shift): string {
  return joinDetails(siteName, jobRole);
}

export function describeBreak(breakMin: number): string {
  return breakMin > 0 ? `${formatDuration(breakMin)} break` : 'No break';
}
