import { xorBy } from 'es-toolkit/array/xorBy';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Team } from '../../services/generated/api';
import { useDeleteTeam, useSaveTeam } from '../../services/teams';
import { teamFormSchema } from '../../validators/admin';
import { useAction } from '../common/useAction';
import { useApiForm } from '../common/useApiForm';
import { useAppNavigation } from '../routes';
import { AccountPickerSheet } from './AccountPickerSheet';

function DeleteTeamButton({ team }: { team: Team }) {
  const navigation = useAppNavigation();
  const deleteTeam = useDeleteTeam();
  const action = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${team.name}?`,
      message: 'Its people keep their accounts and hours, but its managers no longer see them.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTeam.mutateAsync(team.id);
    showToast('Team deleted');
    navigation.goBack();
  });
  return <Button label="Delete team" variant="danger" {...action} />;
}

export function TeamSheet({ team, onClose }: { team?: Team; onClose: () => void }) {
  const saveTeam = useSaveTeam(team?.id);
  const picker = useDisclosure();
  const form = useApiForm({
    schema: teamFormSchema,
    defaultValues: { name: team?.name ?? '', managers: team?.managers ?? [] },
    async onSubmit({ name, managers }) {
      await saveTeam.mutateAsync({ name, managerIds: managers.map((manager) => manager.id) });
      showToast('Team saved');
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'managers' });
  const managers = field.value;

  return (
    <>
      <FormSheet
        title={team ? 'Edit team' : 'New team'}
        form={form}
        submitLabel="Save team"
        footer={team && <DeleteTeamButton team={team} />}
        onClose={onClose}
      >
        <TextField
          control={form.control}
          name="name"
          label="Name"
          icon="people-outline"
          returnKeyType="done"
        />
        <PickerField
          label="Managers"
          icon="briefcase-outline"
          hint="They plan this team’s shifts and see its hours."
          valueText={managers.map((manager) => manager.displayName).join(', ')}
          onPress={picker.open}
        />
      </FormSheet>
      {picker.isOpen && (
        <AccountPickerSheet
          title="Managers"
          requiredRole="manager"
          isChecked={(user) => managers.some(({ id }) => id === user.id)}
          onToggle={({ id, displayName }) =>
            field.onChange(xorBy(managers, [{ id, displayName }], (manager) => manager.id))
          }
          onClose={picker.close}
        />
      )}
    </>
  );
}
