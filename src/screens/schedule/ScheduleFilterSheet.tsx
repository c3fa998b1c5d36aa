import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/sheet/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import type { ScheduleTeam, Site } from '../../services/generated/api';
import { useScheduleOptions } from '../../services/schedule';
import { useSites } from '../../services/sites';
import { buildEntityOptions } from '../common/buildEntityOptions';
import { QueryView } from '../common/QueryView';

export interface ScheduleFilter {
  team?: ScheduleTeam;
  site?: Site;
  search?: string;
}

interface ScheduleFilterSheetProps {
  filter: ScheduleFilter;
  onApply: (filter: ScheduleFilter) => void;
  onClose: () => void;
}

export function ScheduleFilterSheet({ filter, onApply, onClose }: ScheduleFilterSheetProps) {
  const optionsQuery = useScheduleOptions();
  const sites = useSites().data ?? [];
  const { control, handleSubmit } = useForm({
    defaultValues: {
      teamId: filter.team?.id ?? null,
      siteId: filter.site?.id ?? null,
      search: filter.search ?? '',
    },
  });

  const applyFilter = handleSubmit(({ teamId, siteId, search }) => {
    onApply({
      team: optionsQuery.data?.teams.find((team) => team.id === teamId),
      site: sites.find((site) => site.id === siteId),
      search: search.trim() || undefined,
    });
    onClose();
  });

  return (
    <Sheet title="Filter" footer={<Button label="Show schedule" onPress={applyFilter} />} onClose={onClose}>
      <QueryView query={optionsQuery} isSection skeleton={<ListSkeleton rowCount={1} />}>
        {({ teams }) => (
          <SelectField
            control={control}
            name="teamId"
            label="Team"
            icon="people-outline"
            options={buildEntityOptions('All teams', teams)}
          />
        )}
      </QueryView>
      <SelectField
        control={control}
        name="siteId"
        label="Site"
        icon="location-outline"
        hint="Shifts at other sites turn grey, and are not counted, copied or published."
        options={buildEntityOptions('All sites', sites)}
      />
      <TextField
        control={control}
        name="search"
        label="Name"
        icon="search-outline"
        placeholder="Everyone"
        maxLength={100}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => applyFilter()}
      />
    </Sheet>
  );
}
