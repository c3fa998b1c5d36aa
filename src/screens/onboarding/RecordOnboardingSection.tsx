import { useCurrentUser, useHasPermission } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { HrRecord } from '../../services/generated/api';
import { useOnboardingRuns } from '../../services/onboardingRuns';
import { formatFullDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import { useAppNavigation } from '../routes';
import { formatProgress, listRunPills } from './runDisplay';
import { StartRunSheet } from './start/StartRunSheet';

interface RunLinksProps {
  userId: string;
  canStart: boolean;
}

function RunLinks({ userId, canStart }: RunLinksProps) {
  const navigation = useAppNavigation();
  const query = useOnboardingRuns({ userId });
  const startSheet = useDisclosure();
  if (!canStart && query.data?.length === 0) return null;
  return (
    <Section label="Onboarding">
      <QueryView query={query} isSection skeleton={<ListSkeleton rowCount={1} />}>
        {(runs) => (
          <ListCard>
            {runs.map((run) => (
              <ListRow
                key={run.id}
                title={run.templateName}
                detail={joinDetails(formatFullDate(run.startDate), `${formatProgress(run)} done`)}
                leading={<IconBox icon="rocket-outline" tone="indigo" />}
                trailing={<Pill {...listRunPills(run)[0]} />}
                onPress={() => navigation.navigate('OnboardingRun', { runId: run.id })}
              />
            ))}
            {canStart && !runs.some((run) => run.status === 'open') && (
              <ListRow
                title="Start onboarding"
                detail="Give them a checklist from a template"
                leading={<IconBox icon="add" tone="indigo" />}
                onPress={startSheet.open}
              />
            )}
          </ListCard>
        )}
      </QueryView>
      {startSheet.isOpen && <StartRunSheet userId={userId} onClose={startSheet.close} />}
    </Section>
  );
}

/** The HR record's links to a person's runs. */
export function RecordOnboardingSection({ record }: { record: HrRecord }) {
  const canManage = useHasPermission('onboarding.manage');
  const isOwnRecord = useCurrentUser().id === record.userId;
  if (!canManage && !isOwnRecord) return null;
  return <RunLinks userId={record.userId} canStart={canManage && record.status !== 'terminated'} />;
}
