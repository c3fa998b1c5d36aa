import { StatRow } from '../../components/StatRow';
import type { MonitorCounts, MonitorFilter } from '../../services/generated/api';

export function MonitorStats({
  counts,
  onSelect,
}: {
  counts: MonitorCounts;
  onSelect: (status: MonitorFilter) => void;
}) {
  return (
    <StatRow
      stats={[
        { label: 'On shift', value: counts.onShift, tone: 'green', onPress: () => onSelect('on_shift') },
        { label: 'Break', value: counts.onBreak, tone: 'sky', onPress: () => onSelect('on_break') },
        { label: 'Late', value: counts.late, tone: 'amber', onPress: () => onSelect('late') },
        { label: 'Absent', value: counts.absent, tone: 'red', onPress: () => onSelect('absent') },
      ]}
    />
  );
}
