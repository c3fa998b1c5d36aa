import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { CheckboxListField } from '../../../components/form/CheckboxListField';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTeams } from '../../../services/teams';
import { describeManagers } from '../../accounts/describeManagers';
import { QueryView } from '../../common/QueryView';

/** Renders nothing in an organization without teams. */
export function TeamsField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, string[]>) {
  const query = useTeams();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name });
  const teamIds: string[] = field.value;
  if (query.data?.length === 0) return null;

  const selectedTeams = query.data?.filter(({ id }) => teamIds.includes(id)) ?? [];
  return (
    <>
      <PickerField
        label={label}
        icon="people-outline"
        valueText={selectedTeams.map((team) => team.name).join(', ')}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} footer={<Button label="Done" onPress={sheet.close} />} onClose={sheet.close}>
          <QueryView query={query}>
            {(teams) => (
              <CheckboxListField
                control={control}
                name={name}
                label="Member of"
                options={teams.map((team) => ({
                  value: team.id,
                  label: team.name,
                  detail: describeManagers(team),
                }))}
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
