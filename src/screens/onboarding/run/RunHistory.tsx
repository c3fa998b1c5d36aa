import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { OnboardingEvent } from '../../../services/generated/api';
import { joinDetails } from '../../../utils/text';
import { useTimestampFormat } from '../../common/useTimestampFormat';
import { describeRunEvent, RUN_EVENT_DISPLAYS } from './eventDisplay';

export function RunHistory({ events }: { events: OnboardingEvent[] }) {
  const formatTimestamp = useTimestampFormat();
  return (
    <ListCard>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={describeRunEvent(event)}
          detail={joinDetails(event.actorName ?? 'Automatically', formatTimestamp(event.createdAt))}
          leading={<IconBox {...RUN_EVENT_DISPLAYS[event.type]} />}
        >
          {event.note ? <Text variant="detail">{event.note}</Text> : null}
        </ListRow>
      ))}
    </ListCard>
  );
}
