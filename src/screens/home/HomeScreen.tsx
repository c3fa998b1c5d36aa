import { useQueryClient } from '@tanstack/react-query';
import { useCurrentUser, useHasPermission, useUserSession } from '../../auth/AuthContext';
import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { CardSkeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { useDashboard } from '../../services/dashboard';
import { SIZES } from '../../theme/tokens';
import { formatInstant } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/duration';
import { getFirstName } from '../../utils/text';
import { ClockView } from '../clock/ClockView';
import { QueryView } from '../common/QueryView';
import { InboxButton } from '../inbox/InboxButton';
import { MonitorStats } from '../monitor/MonitorStats';
import { hasOpenOnboarding, OnboardingHomeCard } from '../onboarding/OnboardingHomeCard';
import { PayrollCard } from '../reports/PayrollCard';
import type { ScreenProps } from '../routes';
import { HomeTiles } from './HomeTiles';
import { SetupSection } from './SetupSection';
import { ShiftCard } from './ShiftCard';
import { TodoSection } from './TodoSection';
import { WeekCard } from './WeekCard';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { displayName, organization } = useCurrentUser();
  const { sync } = useUserSession();
  const canRecord = useHasPermission('attendance.record');
  const queryClient = useQueryClient();
  const query = useDashboard();
  const isOnboarding = query.data !== undefined && hasOpenOnboarding(query.data);
  const hour = Number(formatInstant(useNow(MINUTE_MS), organization.timezone, 'H'));

  return (
    <Screen
      overline={getGreeting(hour)}
      title={getFirstName(displayName)}
      onRefresh={() => Promise.all([queryClient.invalidateQueries(), sync.requestSync()])}
      actions={
        <>
          <InboxButton unreadCount={query.data?.unreadNotificationCount ?? 0} />
          <Touchable aria-label="Open profile" onPress={() => navigation.navigate('Profile')}>
            <Avatar name={displayName} size={SIZES.touchTarget} />
          </Touchable>
        </>
      }
    >
      {query.data && isOnboarding && <OnboardingHomeCard dashboard={query.data} />}
      {canRecord && (
        <ClockView skeleton={<CardSkeleton bodyHeight={136} />}>
          {(clock) => <ShiftCard clock={clock} isFeatured={!isOnboarding} />}
        </ClockView>
      )}
      <QueryView query={query} isSection skeleton={<CardSkeleton bodyHeight={12} />}>
        {(dashboard) => (
          <>
            {dashboard.setup && <SetupSection setup={dashboard.setup} />}
            {dashboard.reports && <PayrollCard summary={dashboard.reports} />}
            {dashboard.monitor && (
              <Section label="Attendance today">
                <MonitorStats
                  counts={dashboard.monitor}
                  onSelect={(status) => navigation.navigate('Monitor', { status })}
                />
              </Section>
            )}
            {dashboard.week && <WeekCard week={dashboard.week} />}
            <TodoSection dashboard={dashboard} />
          </>
        )}
      </QueryView>
      <HomeTiles />
    </Screen>
  );
}
