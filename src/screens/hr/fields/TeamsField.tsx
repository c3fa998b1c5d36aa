import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { MultiSelectField } from '../../../components/form/MultiSelectField';
import { useTeams } from '../../../services/teams';
import { describeManagers } from '../../accounts/describeManagers';
import { QueryView } from '../../common/QueryView';

/** Renders nothing in an organization without teams. */
export function TeamsField<Values extends FieldValues>(props: FieldProps<Values, string[]>) {
  const query = useTeams();
  if (query.data?.length === 0) return null;
  const options = query.data?.map((team) => ({
    value: team.id,
    label: team.name,
    detail: describeManagers(team),
  }));
  return (
    <MultiSelectField
      {...props}
      icon="people-outline"
      placeholder="Choose"
      options={options ?? []}
      emptyContent={<QueryView query={query}>{() => null}</QueryView>}
    />
  );
}
