import { StyleSheet } from 'react-native';
import { useToday } from '../../../auth/useToday';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import type { OnboardingRunSummary } from '../../../services/generated/api';
import { formatDate, formatInlineDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useAppNavigation } from '../../routes';
import { listRunPills } from '../runDisplay';
import { RunProgress } from '../RunProgress';

export function RunCard({ run }: { run: OnboardingRunSummary }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { displayName, startDate } = run;
  const startText = startDate > today ? formatDate(startDate) : `since ${formatInlineDate(startDate, today)}`;
  return (
    <Touchable onPress={() => navigation.navigate('OnboardingRun', { runId: run.id })}>
      <ListCard>
        <Column style={styles.content}>
          <ListRow
            title={displayName}
            detail={joinDetails(run.jobTitle, run.status !== 'cancelled' && startText)}
            leading={<Avatar name={displayName} />}
            trailing={<Pill {...listRunPills(run)[0]} />}
          />
          <RunProgress run={run} />
        </Column>
      </ListCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 2, paddingBottom: 14 } });
