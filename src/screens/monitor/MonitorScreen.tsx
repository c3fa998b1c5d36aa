import { useIsFocused } from '@react-navigation/native';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { DateTimeSheet } from '../../components/sheet/DateTimeSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMonitor } from '../../services/attendance';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { PagedList } from '../common/PagedList';
import type { ScreenProps } from '../routes';
import { MonitorFilterSheet } from './MonitorFilterSheet';
import { MonitorListRow } from './MonitorListRow';
import { MonitorStats } from './MonitorStats';
import { MONITOR_STATUS_PILLS } from './monitorStatuses';

export function MonitorScreen({ route, navigation }: ScreenProps<'Monitor'>) {
  const filters = route.params ?? {};
  const today = useToday();
  const { status, team, site, date = today } = filters;
  const isLive = date === today;
  const { rowsQuery, summary } = useMonitor(
    { date, status, teamId: team?.id, siteId: site?.id },
    useIsFocused() && isLive,
  );
  const datePicker = useDisclosure();
  const filterSheet = useDisclosure();
  const filterText = joinDetails(
    !isLive && formatDate(date),
    status && MONITOR_STATUS_PILLS[status].label,
    team?.name,
    site?.name,
  );

  const header = (
    <>
      {summary && (
        <MonitorStats
          counts={summary.counts}
          onSelect={(selected) =>
            navigation.setParams({ status: selected === status ? undefined : selected })
          }
        />
      )}
      {summary && summary.openExceptionCount > 0 && (
        <Banner
          tone="amber"
          message={`${formatCount(summary.openExceptionCount, 'exception needs', 'exceptions need')} your decision`}
          action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
        />
      )}
      {filterText ? (
        <Banner
          tone="indigo"
          icon="funnel-outline"
          message={filterText}
          action={{ label: 'Clear', onPress: () => navigation.replaceParams({}) }}
        />
      ) : null}
    </>
  );

  return (
    <ScreenFrame
      title="Monitor"
      subtitle={joinDetails(formatDate(date), isLive && rowsQuery.isSuccess && 'updated just now')}
      actions={
        <>
          <IconButton icon="calendar-outline" label="Choose day" onPress={datePicker.open} />
          <IconButton icon="options-outline" label="Filter" onPress={filterSheet.open} />
        </>
      }
    >
      <PagedList
        query={rowsQuery}
        header={header}
        getKey={(row) => row.id}
        renderRow={(row) => <MonitorListRow row={row} nowMs={rowsQuery.dataUpdatedAt} />}
        emptyState={
          status || team || site ? (
            <EmptyState
              icon="funnel-outline"
              tone="neutral"
              title="Nobody matches"
              message="Clear the filter to see everyone."
            />
          ) : (
            <EmptyState
              icon="pulse-outline"
              title="No shifts published yet"
              message="This day’s shifts and check-ins will appear here."
            />
          )
        }
      />
      {datePicker.isOpen && (
        <DateTimeSheet
          title="Day"
          mode="date"
          initialValue={date}
          onSelect={(selected) => navigation.setParams({ date: selected === today ? undefined : selected })}
          onClose={datePicker.close}
        />
      )}
      {filterSheet.isOpen && (
        <MonitorFilterSheet
          filters={filters}
          onChange={(changes) => navigation.setParams(changes)}
          onClose={filterSheet.close}
        />
      )}
    </ScreenFrame>
  );
}
