import { useToday } from '../../../auth/useToday';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { ListSkeleton } from '../../../components/Skeleton';
import { showToast } from '../../../components/toast';
import { useHrRecord } from '../../../services/hrRecords';
import { useStartOnboardingRun } from '../../../services/onboardingRuns';
import { formatFullDate } from '../../../utils/dates';
import { QueryView } from '../../common/QueryView';
import { useAction } from '../../common/useAction';
import { useAppNavigation } from '../../routes';
import { TemplateOptions } from './TemplateOptions';
import { useTemplateSelection } from './useTemplateSelection';

export function StartRunSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useHrRecord(userId);
  const selection = useTemplateSelection();
  const startRun = useStartOnboardingRun(userId);
  const template = query.data && selection.getTemplate(query.data);
  const startAction = useAction(async () => {
    if (!template) return;
    const { id } = await startRun.mutateAsync(template.id);
    showToast('Onboarding started');
    onClose();
    navigation.navigate('OnboardingRun', { runId: id });
  });

  return (
    <Sheet
      title="Choose a template"
      subtitle={query.data?.displayName}
      footer={<Button label="Start onboarding" isDisabled={!template} {...startAction} />}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(record) => (
          <>
            <TemplateOptions selection={selection} job={record} onSelect={selection.selectTemplate} />
            <Banner
              tone={record.startDate && record.startDate < today ? 'amber' : 'sky'}
              icon="calendar"
              message={
                record.startDate
                  ? `Due dates count from their start date, ${formatFullDate(record.startDate)}.`
                  : 'Due dates count from today until their record has a start date.'
              }
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
