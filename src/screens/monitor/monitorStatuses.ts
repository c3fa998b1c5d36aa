import type { PillProps } from '../../components/Pill';
import type { MonitorFilter } from '../../services/generated/api';

export const MONITOR_STATUS_PILLS: Record<MonitorFilter, PillProps> = {
  absent: { label: 'Absent', tone: 'red' },
  missing_check_out: { label: 'No check-out', tone: 'amber' },
  late: { label: 'Late', tone: 'amber' },
  on_shift: { label: 'On shift', tone: 'green' },
  on_break: { label: 'On break', tone: 'sky' },
  upcoming: { label: 'Upcoming', tone: 'indigo' },
  done: { label: 'Done', tone: 'neutral' },
};
