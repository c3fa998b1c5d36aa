import { useTimeFormat } from '../../../auth/useTimeFormat';
import { useToday } from '../../../auth/useToday';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../theme/colors';
import { describeDueDate, formatInlineDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { StepIcon } from '../StepIcon';
import type { StepProps } from './stepProps';
import { useRunRoles } from './useRunRoles';

function useStepPill({ run, step }: StepProps): { label: string; tone: Tone } | null {
  const today = useToday();
  const canActAs = useRunRoles(run);
  const { status, waitingFor } = step;
  if (status === 'done') return { label: 'Done', tone: 'green' };
  if (status === 'waived') return { label: 'Waived', tone: 'neutral' };
  if (!waitingFor) return { label: 'Not done', tone: 'neutral' };
  if (status === 'rejected') return { label: 'Returned', tone: 'red' };
  if (waitingFor === 'hr' && !canActAs.hr) return { label: 'With HR', tone: 'neutral' };
  if (status === 'pending_review') return { label: 'To review', tone: 'indigo' };
  if (step.dueDate < today) return { label: 'Overdue', tone: 'red' };
  return canActAs[waitingFor] ? null : { label: 'Starter', tone: 'neutral' };
}

export function StepRow({ run, step, onPress }: StepProps & { onPress: () => void }) {
  const today = useToday();
  const { getDate } = useTimeFormat();
  const pill = useStepPill({ run, step });
  return (
    <ListRow
      title={step.title}
      detail={
        step.doneAt
          ? joinDetails(step.doneByName, formatInlineDate(getDate(step.doneAt), today))
          : describeDueDate(step.dueDate, today)
      }
      leading={<StepIcon kind={step.kind} tone={pill?.tone} />}
      trailing={pill && <Pill {...pill} />}
      onPress={onPress}
    />
  );
}
