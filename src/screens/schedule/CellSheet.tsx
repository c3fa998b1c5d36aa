import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/sheet/Sheet';
import type { Shift } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { ShiftRow } from '../roster/ShiftRow';
import { useAppNavigation } from '../routes';
import { ShiftActionBar } from './editor/ShiftActionBar';
import type { ShiftAction } from './editor/useShiftEditor';
import { getShiftStatusPill } from './getShiftStatusPill';
import { WarningBanner } from './ScheduleWarnings';
import { listCellShifts, type ScheduleCell } from './scheduleWeek';

interface CellSheetProps {
  cell: ScheduleCell;
  onAction: (action: ShiftAction, shift: Shift) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function CellSheet({ cell, onAction, onAdd, onClose }: CellSheetProps) {
  const navigation = useAppNavigation();
  const { member, day } = cell;

  const closeAndRun = (callback: () => void) => {
    onClose();
    callback();
  };

  return (
    <Sheet
      title={member.displayName}
      subtitle={formatDate(day.date, 'EEEE d MMMM')}
      footer={
        <Button label="Add another shift" icon="add" variant="secondary" onPress={() => closeAndRun(onAdd)} />
      }
      onClose={onClose}
    >
      <WarningBanner
        displayName={member.displayName}
        warnings={member.warnings.filter(({ date }) => date === null || date === day.date)}
      />
      {listCellShifts(cell).map((shift) => (
        <ListCard key={shift.id}>
          <ShiftRow
            shift={shift}
            trailing={
              <Row gap="xs">
                <Pill {...getShiftStatusPill(shift)} />
                <Icon name="chevron-forward" size={18} color="secondary" />
              </Row>
            }
            onPress={() => closeAndRun(() => navigation.navigate('Shift', { shiftId: shift.id }))}
          />
          <ShiftActionBar shift={shift} onAction={(action) => closeAndRun(() => onAction(action, shift))} />
        </ListCard>
      ))}
    </Sheet>
  );
}
