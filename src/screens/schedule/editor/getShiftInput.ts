import { pick } from 'es-toolkit/object/pick';
import type { Shift, ShiftInput } from '../../../services/generated/api';

export function getShiftInput(shift: Shift): ShiftInput {
  return pick(shift, ['userId', 'siteId', 'start', 'end', 'unpaidBreakMin', 'jobRole', 'note']);
}
