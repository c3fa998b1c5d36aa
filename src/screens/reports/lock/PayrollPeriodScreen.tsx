import { useHasPermission } from '../../../auth/AuthContext';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { useLockChecklist } from '../../../services/reports';
import { QueryView } from '../../common/QueryView';
import type { ScreenProps } from '../../routes';
import { ExportButton } from '../export/ExportButton';
import { describeLockState, formatPeriod, isPeriodLocked } from '../reportPeriod';
import { Checklist } from './Checklist';
import { LockButton, UnlockButton } from './LockButtons';
import { UnresolvedDayList } from './UnresolvedDayList';

export function PayrollPeriodScreen({ route: { params: period } }: ScreenProps<'PayrollPeriod'>) {
  const query = useLockChecklist(period);
  const { lockableTo, lockedDates = [] } = query.data ?? {};
  const lockablePeriod = lockableTo ? { from: period.from, to: lockableTo } : null;
  const canExport = useHasPermission('report.view');
  const canLock =
    useHasPermission('period.lock') &&
    lockablePeriod !== null &&
    !isPeriodLocked(lockablePeriod, lockedDates);
  const canUnlock = useHasPermission('period.unlock') && lockedDates.length > 0;

  const footer = query.data && (canLock || canUnlock) && (
    <>
      {canLock && <LockButton period={lockablePeriod} checklist={query.data} />}
      {canUnlock && <UnlockButton period={period} />}
    </>
  );

  return (
    <Screen
      title="Payroll period"
      subtitle={`${formatPeriod(period)} · All teams`}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(checklist) =>
          isPeriodLocked(period, lockedDates) ? (
            <EmptyState
              icon="lock-closed-outline"
              tone="green"
              title={`${formatPeriod(period)} is locked`}
              message="Its hours and shifts can no longer change, unless an admin unlocks it with a reason."
            >
              {canExport && <ExportButton filters={{ type: 'hours', period }} label="Export for payroll" />}
            </EmptyState>
          ) : (
            <>
              {lockedDates.length > 0 && (
                <Banner
                  tone="indigo"
                  icon="lock-closed-outline"
                  message={describeLockState(period, lockedDates)}
                />
              )}
              <Checklist period={period} checklist={checklist} />
              {checklist.unresolvedDays.length > 0 && <UnresolvedDayList days={checklist.unresolvedDays} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
