import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { showToast } from '../../components/toast';
import type { ScheduleMember } from '../../services/generated/api';
import { usePublishShifts } from '../../services/shifts';
import { formatDuration } from '../../utils/duration';
import { formatCount, formatPeopleCount, joinDetails } from '../../utils/text';
import { useAction } from '../common/useAction';
import { sumPlannedMinutes } from '../roster/shiftDisplay';
import { NOT_SEEN_PILL } from './getShiftStatusPill';
import { ListSheet } from './ListSheet';
import { WarningLines } from './ScheduleWarnings';
import { listDrafts } from './scheduleWeek';

interface MemberRowProps {
  member: ScheduleMember;
  detail: string | null;
  trailing?: ReactNode;
}

function MemberRow({ member: { displayName, warnings }, ...rowProps }: MemberRowProps) {
  return (
    <ListRow title={displayName} leading={<Avatar name={displayName} />} {...rowProps}>
      <WarningLines displayName={displayName} warnings={warnings} />
    </ListRow>
  );
}

interface ReviewSheetProps {
  members: ScheduleMember[];
  onClose: () => void;
}

export function WarningsSheet({ members, onClose }: ReviewSheetProps) {
  return (
    <ListSheet
      title="Worth a look"
      subtitle="Warnings do not stop you from publishing."
      items={members.filter((member) => member.warnings.length > 0 || member.pendingChangeCount > 0)}
      getKey={(member) => member.id}
      renderRow={(member) =>
        member.pendingChangeCount > 0 ? (
          <MemberRow
            member={member}
            detail={formatCount(member.pendingChangeCount, 'roster change')}
            trailing={<Pill {...NOT_SEEN_PILL} />}
          />
        ) : (
          <MemberRow member={member} detail={null} />
        )
      }
      onClose={onClose}
    />
  );
}

export function PublishSheet({
  members,
  siteId,
  onClose,
}: ReviewSheetProps & { siteId: string | undefined }) {
  const publishShifts = usePublishShifts();
  const rows = members
    .map((member) => ({ member, drafts: listDrafts(member, siteId) }))
    .filter(({ drafts }) => drafts.length > 0);
  const draftIds = rows.flatMap(({ drafts }) => drafts.map((draft) => draft.id));
  const warningCount = sumBy(rows, ({ member }) => member.warnings.length);
  const shiftCountText = formatCount(draftIds.length, 'shift');

  const action = useAction(async () => {
    await publishShifts.mutateAsync(draftIds);
    showToast(`${shiftCountText} published`);
    onClose();
  });

  return (
    <ListSheet
      title={`Publish ${shiftCountText}?`}
      subtitle={joinDetails(
        `${formatPeopleCount(rows.length)} will be notified`,
        warningCount > 0 && formatCount(warningCount, 'warning'),
      )}
      items={sortBy(rows, [({ member }) => member.warnings.length === 0])}
      getKey={({ member }) => member.id}
      renderRow={({ member, drafts }) => (
        <MemberRow
          member={member}
          detail={joinDetails(formatCount(drafts.length, 'shift'), formatDuration(sumPlannedMinutes(drafts)))}
        />
      )}
      footer={
        <Button
          label="Publish and notify"
          icon="paper-plane-outline"
          isDisabled={draftIds.length === 0}
          {...action}
        />
      }
      onClose={onClose}
    />
  );
}
