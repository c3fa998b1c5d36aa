import { Button } from '../../components/Button';
import { FilterChips } from '../../components/FilterChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Sheet } from '../../components/sheet/Sheet';
import { CardSkeleton } from '../../components/Skeleton';
import { useMonitorTeams } from '../../services/attendance';
import { MonitorFilter } from '../../services/generated/api';
import { useSites } from '../../services/sites';
import { EntityChips } from '../common/EntityChips';
import { QueryView } from '../common/QueryView';
import type { MonitorFilters } from '../routes';
import { MONITOR_STATUS_PILLS } from './monitorStatuses';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.values(MonitorFilter).map((value) => ({ value, label: MONITOR_STATUS_PILLS[value].label })),
];

interface MonitorFilterSheetProps {
  filters: MonitorFilters;
  onChange: (changes: MonitorFilters) => void;
  onClose: () => void;
}

export function MonitorFilterSheet({ filters, onChange, onClose }: MonitorFilterSheetProps) {
  const teamsQuery = useMonitorTeams();
  const sitesQuery = useSites();
  const skeleton = <CardSkeleton bodyHeight={8} />;
  return (
    <Sheet title="Filter" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <FieldFrame label="Status">
        <FilterChips
          canWrap
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      </FieldFrame>
      <QueryView query={teamsQuery} isSection skeleton={skeleton}>
        {(teams) => (
          <EntityChips
            label="Team"
            entities={teams}
            selected={filters.team}
            onChange={(team) => onChange({ team })}
          />
        )}
      </QueryView>
      <QueryView query={sitesQuery} isSection skeleton={skeleton}>
        {(sites) => (
          <EntityChips
            label="Site"
            entities={sites}
            selected={filters.site}
            onChange={(site) => onChange({ site })}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
