import { compact } from 'es-toolkit/array/compact';
import { Banner } from '../../../components/Banner';
import { useLookupEntries } from '../../../services/lookups';
import { useSites } from '../../../services/sites';
import { useTeams } from '../../../services/teams';
import { joinDetails } from '../../../utils/text';
import type { GroupFilters } from './PeopleFilterSheet';

export function GroupFilterBanner({ filters, onClear }: { filters: GroupFilters; onClear: () => void }) {
  const entities = compact([useLookupEntries('department').data, useTeams().data, useSites().data]).flat();
  const names = entities.filter(({ id }) => Object.values(filters).includes(id)).map(({ name }) => name);
  return (
    <Banner
      tone="indigo"
      icon="options-outline"
      title={joinDetails(...names)}
      action={{ label: 'Clear', onPress: onClear }}
    />
  );
}
