import { useState } from 'react';
import { useHasPermission } from '../../../auth/AuthContext';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { UnresolvedDay } from '../../../services/generated/api';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { useAppNavigation } from '../../routes';

const PAGE_SIZE = 20;

export function UnresolvedDayList({ days }: { days: UnresolvedDay[] }) {
  const navigation = useAppNavigation();
  const canViewDay = useHasPermission('attendance.view');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section label="Unresolved days">
      <ListCard>
        {days
          .slice(0, visibleCount)
          .map(({ userId, displayName, date, openExceptionCount, pendingRequestCount }) => (
            <ListRow
              key={`${userId} ${date}`}
              title={displayName}
              detail={joinDetails(
                formatDate(date),
                openExceptionCount > 0 && formatCount(openExceptionCount, 'exception'),
                pendingRequestCount > 0 && formatCount(pendingRequestCount, 'request'),
                openExceptionCount + pendingRequestCount === 0 && 'Not approved',
              )}
              leading={<Avatar name={displayName} />}
              onPress={canViewDay ? () => navigation.navigate('AttendanceDay', { userId, date }) : undefined}
            />
          ))}
      </ListCard>
      {visibleCount < days.length && (
        <Button label="Show more" variant="plain" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Section>
  );
}
