import { useHasPermission } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PersonCard } from '../../components/PersonCard';
import { Screen } from '../../components/screen/Screen';
import { PersonCardSkeleton } from '../../components/Skeleton';
import type { User } from '../../services/generated/api';
import { useTeams } from '../../services/teams';
import { useUser } from '../../services/users';
import { QueryView } from '../common/QueryView';
import { formatRoles, isPrivilegedRole } from '../common/roles';
import type { ScreenProps } from '../routes';
import { getAccountNotice } from './accountStatus';
import { AccountStatusButton } from './AccountStatusButton';
import { SignInCodeCard } from './SignInCodeCard';
import { SignOutAllDevicesButton } from './SignOutAllDevicesButton';

function AccountDetails({ user }: { user: User }) {
  const { formatDateTime } = useTimeFormat();
  const teams = useTeams().data?.filter((team) => user.teamIds.includes(team.id)) ?? [];
  const canManage = useHasPermission('permission.manage') || !user.roles.some(isPrivilegedRole);
  return (
    <>
      <PersonCard
        name={user.displayName}
        subtitle={formatRoles(user.roles)}
        pills={[getAccountNotice(user) ?? { label: 'Active', tone: 'green' }]}
        details={[
          { label: 'Username', value: user.username },
          { label: 'Team', value: teams.map((team) => team.name).join(', ') },
          { label: 'E-mail', value: user.email, isFullWidth: true },
          {
            label: 'Last sign-in',
            value: user.lastSignInAt ? formatDateTime(user.lastSignInAt) : 'Never',
            isFullWidth: true,
          },
        ]}
      />
      {!canManage && (
        <Banner
          tone="sky"
          icon="lock-closed"
          message="Only an administrator can change how this person signs in, or deactivate them."
        />
      )}
      {canManage && user.active && <SignInCodeCard user={user} />}
      {canManage && user.active && user.lastSignInAt !== null && <SignOutAllDevicesButton user={user} />}
      {canManage && <AccountStatusButton user={user} />}
    </>
  );
}

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>) {
  const query = useUser(route.params.userId);
  return (
    <Screen
      title="Account"
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            label="Edit account"
            onPress={() => navigation.navigate('AccountForm', { user: query.data })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<PersonCardSkeleton />}>
        {(user) => <AccountDetails user={user} />}
      </QueryView>
    </Screen>
  );
}
