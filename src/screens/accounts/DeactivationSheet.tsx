import { useToday } from '../../auth/useToday';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import type { TerminationEffects } from '../../services/generated/api';
import { useTerminationEffects } from '../../services/people';
import { formatDate, type LocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import { useAction } from '../common/useAction';

function EffectList({
  effects,
  scheduledDate,
}: {
  effects: TerminationEffects;
  scheduledDate: LocalDate | null;
}) {
  const { cancelledShiftCount, unassignedTicketCount, unmanagedTeamNames } = effects;
  return (
    <ListCard>
      <ListRow
        title={scheduledDate ? `Signed out after ${formatDate(scheduledDate)}` : 'Signed out now'}
        detail={scheduledDate ? 'They can work as usual until then' : 'They cannot sign in again'}
        leading={<IconBox icon="log-out-outline" tone="red" />}
      />
      <ListRow
        title={
          cancelledShiftCount > 0
            ? `${formatCount(cancelledShiftCount, 'later shift')} cancelled`
            : 'No later shifts to cancel'
        }
        detail={cancelledShiftCount > 0 ? 'This cannot be undone' : null}
        leading={<IconBox icon="calendar-outline" tone={cancelledShiftCount > 0 ? 'amber' : 'neutral'} />}
      />
      {unassignedTicketCount > 0 && (
        <ListRow
          title={`${formatCount(unassignedTicketCount, 'open ticket')} unassigned`}
          detail="Managers are asked to assign someone else"
          leading={<IconBox icon="chatbox-ellipses-outline" tone="amber" />}
        />
      )}
      {unmanagedTeamNames.length > 0 && (
        <ListRow
          title={`${formatCount(unmanagedTeamNames.length, 'team')} left without a manager`}
          detail={unmanagedTeamNames.join(', ')}
          leading={<IconBox icon="people-outline" tone="amber" />}
        />
      )}
      <ListRow
        title="History and hours stay"
        detail="Entries still on their phone will sync"
        leading={<IconBox icon="shield-checkmark-outline" tone="green" />}
      />
    </ListCard>
  );
}

interface DeactivationSheetProps {
  userId: string;
  displayName: string;
  lastWorkingDate?: LocalDate;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** The confirmation stays disabled until the effects have loaded. */
export function DeactivationSheet({
  userId,
  displayName,
  lastWorkingDate,
  onConfirm,
  onClose,
}: DeactivationSheetProps) {
  const today = useToday();
  const query = useTerminationEffects(userId, lastWorkingDate);
  const confirmAction = useAction(onConfirm);
  const scheduledDate = lastWorkingDate && lastWorkingDate >= today ? lastWorkingDate : null;
  const footer = (
    <>
      <Button
        label={scheduledDate ? 'Confirm departure' : 'Deactivate'}
        variant="danger"
        isDisabled={!query.data}
        {...confirmAction}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={`Deactivate ${displayName}?`} footer={footer} onClose={onClose}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(effects) => <EffectList effects={effects} scheduledDate={scheduledDate} />}
      </QueryView>
    </Sheet>
  );
}
