import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeError } from '../../services/errorMessages';
import type { User } from '../../services/generated/api';
import { useTeams, useSetTeamMembership } from '../../services/teams';
import { useUsers } from '../../services/users';
import { formatPeopleCount } from '../../utils/text';
import { PagedList } from '../common/PagedList';
import type { ScreenProps } from '../routes';
import { AccountPickerSheet } from './AccountPickerSheet';
import { AccountRow } from './AccountRow';
import { TeamSheet } from './TeamSheet';

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const { teamId } = route.params;
  const team = useTeams().data?.find(({ id }) => id === teamId);
  const membersQuery = useUsers({ teamId, status: 'active' });
  const setMembership = useSetTeamMembership(teamId);
  const editSheet = useDisclosure();
  const membersSheet = useDisclosure();

  const isMember = (user: User) => user.teamIds.includes(teamId);
  const toggleMember = (user: User) =>
    setMembership
      .mutateAsync({ userId: user.id, isMember: !isMember(user) })
      .catch((error: unknown) => showToast(describeError(error), 'error'));

  return (
    <ScreenFrame
      title={team?.name ?? 'Team'}
      subtitle={team && formatPeopleCount(team.memberCount)}
      actions={
        <>
          <IconButton icon="create-outline" label="Edit team" onPress={editSheet.open} />
          <IconButton
            icon="person-add-outline"
            label="Choose members"
            variant="primary"
            onPress={membersSheet.open}
          />
        </>
      }
    >
      <PagedList
        query={membersQuery}
        getKey={(user) => user.id}
        renderRow={(user) => (
          <AccountRow
            user={user}
            pill={team?.managerIds.includes(user.id) ? { label: 'Manages', tone: 'indigo' } : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="Nobody in this team yet"
            message="Choose the people who belong to it."
          >
            <Button label="Add people" icon="add" onPress={membersSheet.open} />
          </EmptyState>
        }
      />
      {editSheet.isOpen && team && <TeamSheet team={team} onClose={editSheet.close} />}
      {membersSheet.isOpen && (
        <AccountPickerSheet
          title="Members"
          subtitle="Each change is saved at once"
          isChecked={isMember}
          onToggle={toggleMember}
          onClose={membersSheet.close}
        />
      )}
    </ScreenFrame>
  );
}
