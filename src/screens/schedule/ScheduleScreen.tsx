import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { PeriodStepper } from '../../components/PeriodStepper';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useBottomPadding } from '../../components/screen/TabBarContext';
import { WeekGridSkeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Schedule } from '../../services/generated/api';
import { useSchedule, useScheduleOptions } from '../../services/schedule';
import { SPACING } from '../../theme/tokens';
import { addDaysToDate, formatDateRange, getWeekStart } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { NoSearchResults } from '../common/NoSearchResults';
import { QueryView } from '../common/QueryView';
import { sumPlannedMinutes } from '../roster/shiftDisplay';
import type { ScreenProps } from '../routes';
import { CopyWeekButton } from './CopyWeekButton';
import { ScheduleFilterSheet, type ScheduleFilter } from './ScheduleFilterSheet';
import { listScheduleDays, matchesSite } from './scheduleWeek';
import { WeekEditor } from './WeekEditor';

function describePlannedTime({ members }: Schedule, siteId: string | undefined): string {
  const shifts = members.flatMap((member) => member.shifts).filter((shift) => matchesSite(shift, siteId));
  return shifts.length > 0 ? `${formatDuration(sumPlannedMinutes(shifts))} planned` : 'Nothing planned';
}

function NoMembers({ isFiltered }: { isFiltered: boolean }) {
  if (isFiltered) return <NoSearchResults />;
  return (
    <EmptyState
      icon="people-outline"
      title="Nobody to schedule yet"
      message="The people in the teams that you manage appear here. HR or an administrator can add them."
    />
  );
}

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>) {
  const { timezone, weekStartsOn } = useCurrentUser().organization;
  const today = useToday();
  const paddingBottom = useBottomPadding();
  const filterSheet = useDisclosure();
  const [filter, setFilter] = useState<ScheduleFilter>({});
  const from = getWeekStart(route.params?.date ?? today, weekStartsOn);
  const params = { from, teamId: filter.team?.id, search: filter.search };
  const query = useSchedule(params);
  const teams = useScheduleOptions().data?.teams;

  const days = listScheduleDays(from, timezone);
  const siteId = filter.site?.id;
  const filterText = joinDetails(filter.team?.name, filter.site?.name, filter.search && `“${filter.search}”`);
  const scopeText = teams?.length === 1 ? teams[0]?.name : 'All teams';

  return (
    <ScreenFrame
      title="Schedule"
      subtitle={joinDetails(filterText || scopeText, query.data && describePlannedTime(query.data, siteId))}
      actions={
        <>
          <CopyWeekButton input={{ ...params, siteId }} />
          <IconButton
            icon="options-outline"
            label="Filter"
            variant={filterText ? 'primary' : 'outlined'}
            onPress={filterSheet.open}
          />
        </>
      }
    >
      <View style={styles.stepper}>
        <PeriodStepper
          label={formatDateRange(from, addDaysToDate(from, 6))}
          unit="week"
          onStep={(direction) => navigation.setParams({ date: addDaysToDate(from, direction * 7) })}
        />
      </View>
      <Column isFlexible gap="sm" style={[styles.content, { paddingBottom }]}>
        <QueryView query={query} skeleton={<WeekGridSkeleton rowCount={6} />}>
          {({ members, isTruncated }) =>
            members.length === 0 ? (
              <NoMembers isFiltered={filterText !== ''} />
            ) : (
              <>
                {isTruncated && (
                  <Banner
                    tone="sky"
                    message={`Showing the first ${members.length} people.`}
                    action={{ label: 'Choose a team', onPress: filterSheet.open }}
                  />
                )}
                <WeekEditor
                  members={members}
                  days={days}
                  siteId={siteId}
                  onRefresh={() => query.refetch({ cancelRefetch: false })}
                />
              </>
            )
          }
        </QueryView>
      </Column>
      {filterSheet.isOpen && (
        <ScheduleFilterSheet filter={filter} onApply={setFilter} onClose={filterSheet.close} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
});
