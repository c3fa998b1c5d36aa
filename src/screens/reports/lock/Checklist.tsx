import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { LockChecklist } from '../../../services/generated/api';
import { formatDate } from '../../../utils/dates';
import type { DateRange } from '../../../utils/periods';
import { formatCount } from '../../../utils/text';

interface CheckRowProps {
  isPassed: boolean;
  passedTitle: string;
  failedTitle: string;
  failedDetail: string;
}

function CheckRow({ isPassed, passedTitle, failedTitle, failedDetail }: CheckRowProps) {
  return isPassed ? (
    <ListRow title={passedTitle} leading={<IconBox icon="checkmark" tone="green" />} />
  ) : (
    <ListRow
      title={failedTitle}
      detail={failedDetail}
      leading={<IconBox icon="alert-circle-outline" tone="amber" />}
    />
  );
}

export function Checklist({ period, checklist }: { period: DateRange; checklist: LockChecklist }) {
  const { lockableTo, openExceptionCount, pendingRequestCount, unapprovedDayCount } = checklist;
  if (!lockableTo)
    return (
      <EmptyState
        icon="time-outline"
        title="Nothing to lock yet"
        message="A day can be locked once it has passed and nobody is still working on it."
      />
    );
  return (
    <Section label="Before you lock">
      <ListCard>
        <CheckRow
          isPassed={lockableTo === period.to}
          passedTitle="The period has ended"
          failedTitle="The period is still running"
          failedDetail={`The days up to ${formatDate(lockableTo)} can be locked now, and the rest later.`}
        />
        <CheckRow
          isPassed={openExceptionCount === 0}
          passedTitle="No open exceptions"
          failedTitle={formatCount(openExceptionCount, 'open exception')}
          failedDetail="Hours may be missing or wrong until a manager decides."
        />
        <CheckRow
          isPassed={pendingRequestCount === 0}
          passedTitle="No requests are waiting"
          failedTitle={formatCount(pendingRequestCount, 'unanswered request')}
          failedDetail="A manager cannot approve a correction once its day is locked."
        />
        <CheckRow
          isPassed={unapprovedDayCount === 0}
          passedTitle="All hours are approved"
          failedTitle={`${formatCount(unapprovedDayCount, 'day')} not approved`}
          failedDetail="Managers approve them under Review hours."
        />
      </ListCard>
    </Section>
  );
}
