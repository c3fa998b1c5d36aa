import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../../auth/AuthContext';
import { LoadError } from '../common/QueryErrors';
import { useClock, type Clock } from './useClock';

/** QueryView for the clock, whose data comes from the offline store instead of the query cache. */
export function ClockView({
  skeleton,
  children,
}: {
  skeleton: ReactNode;
  children: (clock: Clock) => ReactNode;
}) {
  const clock = useClock();
  const { sync } = useUserSession();
  const { error, isSyncing } = useStore(sync.store);
  if (clock) return children(clock);
  return isSyncing ? skeleton : <LoadError error={error} onRetry={() => sync.requestSync()} />;
}
