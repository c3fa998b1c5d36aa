import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useNewHireReadiness } from '../../services/onboardingRuns';
import { PagedList } from '../common/PagedList';
import { buildReadinessPill } from './runDisplay';

export function NewHiresScreen() {
  const query = useNewHireReadiness();
  return (
    <ScreenFrame title="New starters" subtitle="Who is ready for a first shift">
      <PagedList
        query={query}
        getKey={(newHire) => newHire.userId}
        renderRow={({ displayName, isReady }) => (
          <ListRow
            title={displayName}
            detail={isReady ? 'Required steps are done' : 'Ask HR before scheduling'}
            leading={<Avatar name={displayName} />}
            trailing={<Pill {...buildReadinessPill(isReady)} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="rocket-outline"
            title="No new starters"
            message="People who join your teams appear here once HR starts their onboarding."
          />
        }
      />
    </ScreenFrame>
  );
}
