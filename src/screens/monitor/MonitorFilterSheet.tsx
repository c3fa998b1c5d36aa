import { Button } from '../../components/Button';
import { FilterChips } from '../../components/FilterChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Sheet } from '../../components/sheet/Sheet';
import { CardSkeleton } from '../../components/Skeleton';
import { useMonitorTeams } from '../../services/attendance';
import { MonitorFilter } from '../../services/generated/api';
import { useSites } from '../../services/sites';
import { QueryView } from '../common/QueryView';
import type { MonitorFilters } from '../routes';
import { MONITOR_STATUS_PILLS } from './monitorStatuses';

const ALL_OPTION = { value: undefined, label: 'All' };
const STATUS_OPTIONS = [
  ALL_OPTION,
  ...Object.values(MonitorFilter).map((value) => ({ value, label: MONITOR_STATUS_PILLS[value].label })),
];

interface EntityChipsProps {
  label: string;
  entities: NonNullable<MonitorFilters['team']>[];
  selected: MonitorFilters['team'];
  onChange: (entity: MonitorFilters['team']) => void;
}

function EntityChips({ label, entities, selected, onChange }: EntityChipsProps) {
  return (
    <FieldFrame label={label}>
      <FilterChips
        options={[ALL_OPTION, ...entities.map(({ id, name }) => ({ value: id, label: name }))]}
        value={selected?.id}
        onChange={(selectedId) => onChange(entities.find(({ id }) => id === selectedId))}
      />
    </FieldFrame>
  );
}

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
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      </FieldFrame>
      <QueryView query={teamsQuery} skeleton={skeleton}>
        {(teams) => (
          <EntityChips
            label="Team"
            entities={teams}
            selected={filters.team}
            onChange={(team) => onChange({ team })}
          />
        )}
      </QueryView>
      <QueryView query={sitesQuery} skeleton={skeleton}>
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
