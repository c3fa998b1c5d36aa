import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';
import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import type { AttendanceDay, AttendanceException, CorrectionRequest } from '../../services/generated/api';
import { CorrectionRequestRow } from './CorrectionRequestRow';
import { DecisionSheet } from './DecisionSheet';
import { DECISIONS, describeException, EXCEPTION_KINDS } from './exceptionTexts';
import { RequestDecisionSheet } from './RequestDecisionSheet';
import { useOwnRequests } from './useOwnRequests';

interface DayExceptionsProps {
  day: AttendanceDay;
  onAddEvent: () => void;
  onEnterDay: () => void;
}

export function DayExceptions({ day, onAddEvent, onEnterDay }: DayExceptionsProps) {
  const { formatTime } = useTimeFormat();
  const [selected, setSelected] = useState<AttendanceException | null>(null);

  const findAlternative = ({ kind, details }: AttendanceException) => {
    if (kind === 'absent') return { label: 'Enter the day instead', onPress: onEnterDay };
    const lacksEvent = kind === 'missing_check_in' || (kind === 'missing_check_out' && !details.end);
    return lacksEvent ? { label: 'Add the missing entry instead', onPress: onAddEvent } : undefined;
  };

  return (
    <>
      {day.exceptions.length > 0 && (
        <Section label="Exceptions">
          <ListCard>
            {day.exceptions.map((exception) => {
              const { title, icon, tone } = EXCEPTION_KINDS[exception.kind];
              return (
                <ListRow
                  key={exception.id}
                  title={title}
                  detail={describeException(exception, formatTime)}
                  leading={<IconBox icon={icon} tone={tone} />}
                  trailing={
                    exception.decision && <Pill label={DECISIONS[exception.decision].label} tone="neutral" />
                  }
                  onPress={
                    day.canReview && exception.status === 'open' ? () => setSelected(exception) : undefined
                  }
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      {selected && (
        <DecisionSheet
          exceptions={[selected]}
          alternative={findAlternative(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

export function DayRequests({ day }: { day: AttendanceDay }) {
  const isOwnDay = useCurrentUser().id === day.userId;
  const ownRequests = useOwnRequests().filter((request) => isOwnDay && request.date === day.date);
  const requests = uniqBy([...day.correctionRequests, ...ownRequests], (request) => request.id);
  const [selected, setSelected] = useState<CorrectionRequest | null>(null);
  if (requests.length === 0) return null;
  return (
    <Section label="Requests">
      <ListCard>
        {requests.map((request) => (
          <CorrectionRequestRow
            key={request.id}
            request={request}
            onPress={day.canReview && request.status === 'pending' ? () => setSelected(request) : undefined}
          />
        ))}
      </ListCard>
      {selected && <RequestDecisionSheet request={selected} onClose={() => setSelected(null)} />}
    </Section>
  );
}
