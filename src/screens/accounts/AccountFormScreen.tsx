import { CheckboxListField } from '../../components/form/CheckboxListField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField, VERBATIM_INPUT } from '../../components/form/TextField';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useTeams } from '../../services/teams';
import { useSaveUser } from '../../services/users';
import { accountFormSchema } from '../../validators/admin';
import { QueryView } from '../common/QueryView';
import { useApiForm } from '../common/useApiForm';
import type { ScreenProps } from '../routes';
import { describeManagers } from './describeManagers';
import { useRoleOptions } from './useRoleOptions';

export function AccountFormScreen({ route, navigation }: ScreenProps<'AccountForm'>) {
  const { user, role = 'employee' } = route.params;
  const saveUser = useSaveUser(user?.id);
  const teamsQuery = useTeams();
  const roleOptions = useRoleOptions(user?.roles);

  const form = useApiForm({
    schema: accountFormSchema,
    defaultValues: {
      displayName: user?.displayName ?? '',
      username: user?.username ?? '',
      email: user?.email ?? '',
      roles: user?.roles ?? [role],
      teamIds: user?.teamIds ?? [],
    },
    async onSubmit(values) {
      const savedUser = await saveUser.mutateAsync(values);
      showToast(user ? 'Account saved' : 'Account created');
      if (user) navigation.goBack();
      else navigation.replace('Account', { userId: savedUser.id });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={user ? 'Edit account' : 'New account'}
      form={form}
      submitLabel={user ? 'Save account' : 'Create account'}
    >
      <TextField
        control={control}
        name="displayName"
        label="Full name"
        icon="person-outline"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="username"
        label="Username"
        icon="at-outline"
        hint="Letters, digits, dots and hyphens, without spaces."
        {...VERBATIM_INPUT}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        hint="Optional with a username. Codes are sent here."
        keyboardType="email-address"
        returnKeyType="done"
        {...VERBATIM_INPUT}
      />
      <CheckboxListField control={control} name="roles" label="Roles" options={roleOptions} />
      <QueryView query={teamsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(teams) =>
          teams.length > 0 && (
            <CheckboxListField
              control={control}
              name="teamIds"
              label="Teams"
              options={teams.map((team) => ({
                value: team.id,
                label: team.name,
                detail: describeManagers(team),
              }))}
            />
          )
        }
      </QueryView>
    </FormScreen>
  );
}
