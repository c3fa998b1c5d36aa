import { useState } from 'react';
import type { Option } from '../../../components/OptionRow';
import { Screen } from '../../../components/screen/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CardSkeleton, ListSkeleton } from '../../../components/Skeleton';
import { useOnboardingRun } from '../../../services/onboardingRuns';
import { QueryView } from '../../common/QueryView';
import type { ScreenProps } from '../../routes';
import { Checklist } from './Checklist';
import { OwnRunHeader } from './OwnRunHeader';
import { RunHistory } from './RunHistory';
import { RunMenuButton } from './RunMenuButton';
import { RunSummaryCard } from './RunSummaryCard';
import { StepSheet } from './StepSheet';

const SKELETON = (
  <>
    <CardSkeleton bodyHeight={60} />
    <ListSkeleton />
  </>
);

type RunTab = 'steps' | 'history';

const TABS: Option<RunTab>[] = [
  { value: 'steps', label: 'Steps' },
  { value: 'history', label: 'History' },
];

export function OnboardingRunScreen({ route, navigation }: ScreenProps<'OnboardingRun'>) {
  const { runId, stepOrder } = route.params;
  const query = useOnboardingRun(runId);
  const [tab, setTab] = useState<RunTab>('steps');
  const selectedStep = query.data?.stepStates.find((step) => step.order === stepOrder);
  const selectStep = (order: number | undefined) => navigation.setParams({ stepOrder: order });

  return (
    <Screen
      title="Onboarding"
      subtitle={query.data?.templateName}
      actions={query.data?.canManage && <RunMenuButton run={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(run) => (
          <>
            {run.canManage ? (
              <>
                <RunSummaryCard run={run} />
                <SegmentedControl options={TABS} value={tab} onChange={setTab} />
              </>
            ) : (
              <OwnRunHeader run={run} />
            )}
            {tab === 'steps' ? (
              <Checklist run={run} onSelect={selectStep} />
            ) : (
              <RunHistory events={run.events} />
            )}
            {selectedStep && (
              <StepSheet
                key={stepOrder}
                run={run}
                step={selectedStep}
                onClose={() => selectStep(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
