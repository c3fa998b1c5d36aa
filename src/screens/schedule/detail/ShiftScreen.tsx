import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useUserSession } from '../../../auth/AuthContext';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { Screen } from '../../../components/screen/Screen';
import { CardSkeleton, ListSkeleton } from '../../../components/Skeleton';
import { isConnectionError } from '../../../services/apiErrors';
import type { Shift, ShiftDetail } from '../../../services/generated/api';
import { listCachedRosterShifts } from '../../../services/roster';
import { useShiftDetail } from '../../../services/shifts';
import { QueryView } from '../../common/QueryView';
import { ChangeBanners } from '../../roster/ChangeBanners';
import type { ScreenProps } from '../../routes';
import { ShiftActionBar } from '../editor/ShiftActionBar';
import { useShiftEditor, type ShiftAction } from '../editor/useShiftEditor';
import { WarningBanner } from '../ScheduleWarnings';
import { ColleaguesSection, RecordedSection } from './ShiftSections';
import { ShiftHeaderCard, ShiftPlanCard } from './ShiftSummary';

/** The user's own shift as the clock snapshot or the roster stored it. */
function useStoredShift(shiftId: string): Shift | undefined {
  const queryClient = useQueryClient();
  const { snapshot } = useStore(useUserSession().timeClock.store);
  return [...(snapshot?.shifts ?? []), ...listCachedRosterShifts(queryClient)].find(
    (shift) => shift.id === shiftId,
  );
}

function ShiftContent({
  detail,
  onAction,
}: {
  detail: ShiftDetail;
  onAction: (action: ShiftAction) => void;
}) {
  const { userId } = useUserSession();
  const { shift, assignee, canEdit, warnings, colleagues, attendance } = detail;
  return (
    <>
      <ShiftHeaderCard shift={shift} hasStatus={canEdit} />
      {shift.userId === userId && shift.pendingChange && <ChangeBanners shifts={[shift]} />}
      <WarningBanner displayName={assignee.displayName} warnings={warnings} />
      {canEdit && (
        <ListCard>
          <ShiftActionBar shift={shift} onAction={onAction} />
        </ListCard>
      )}
      <ShiftPlanCard shift={shift} />
      {attendance && <RecordedSection shift={shift} attendance={attendance} />}
      {shift.status !== 'cancelled' && <ColleaguesSection colleagues={colleagues} />}
    </>
  );
}

export function ShiftScreen({ navigation, route }: ScreenProps<'Shift'>) {
  const { userId } = useUserSession();
  const query = useShiftDetail(route.params.shiftId);
  const storedShift = useStoredShift(route.params.shiftId);
  const { runAction, sheets } = useShiftEditor({
    onMoved: (shift) => navigation.setParams({ shiftId: shift.id }),
    onDraftDeleted: () => navigation.goBack(),
  });
  const assignee = query.data?.assignee;
  const isOffline = !query.data && isConnectionError(query.error);
  const storedSummary = storedShift && (
    <>
      <ShiftHeaderCard shift={storedShift} hasStatus={false} />
      <ShiftPlanCard shift={storedShift} />
    </>
  );
  const skeleton = (
    <>
      {storedSummary ?? <CardSkeleton bodyHeight={56} />}
      <ListSkeleton rowCount={3} />
    </>
  );

  return (
    <Screen
      title="Shift"
      subtitle={assignee?.id === userId ? undefined : assignee?.displayName}
      onRefresh={query.refetch}
    >
      {isOffline && storedSummary ? (
        <>
          {storedSummary}
          <Banner
            tone="amber"
            icon="cloud-offline-outline"
            message="Colleagues and recorded times show when you are online."
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        </>
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {(detail) => (
            <ShiftContent
              detail={detail}
              onAction={(action) => runAction(action, detail.shift, detail.assignee)}
            />
          )}
        </QueryView>
      )}
      {sheets}
    </Screen>
  );
}
