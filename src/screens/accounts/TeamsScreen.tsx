import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTeams } from '../../services/teams';
import { formatCount, formatPeopleCount, joinDetails } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { describeManagers } from './describeManagers';
import { TeamSheet } from './TeamSheet';

export function TeamsScreen({ route, navigation }: ScreenProps<'Teams'>) {
  const query = useTeams();
  const sheet = useDisclosure(route.params?.shouldOpenForm);
  return (
    <Screen
      title="Teams"
      subtitle={query.data?.length ? formatCount(query.data.length, 'team') : undefined}
      actions={<IconButton icon="add" label="Add team" variant="primary" onPress={sheet.open} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(teams) =>
          teams.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title="No teams yet"
              message="A manager plans shifts and sees hours for the people in their teams."
            >
              <Button label="New team" icon="add" onPress={sheet.open} />
            </EmptyState>
          ) : (
            <ListCard>
              {teams.map((team) => (
                <ListRow
                  key={team.id}
                  title={team.name}
                  detail={joinDetails(formatPeopleCount(team.memberCount), describeManagers(team))}
                  leading={
                    <IconBox icon="people-outline" tone={team.managers.length > 0 ? 'amber' : 'red'} />
                  }
                  onPress={() => navigation.navigate('Team', { teamId: team.id })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {sheet.isOpen && <TeamSheet onClose={sheet.close} />}
    </Screen>
  );
}
