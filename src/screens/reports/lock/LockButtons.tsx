import { compact } from 'es-toolkit/array/compact';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { LockChecklist } from '../../../services/generated/api';
import { useLockPeriod, useUnlockPeriod } from '../../../services/reports';
import type { DateRange } from '../../../utils/periods';
import { formatCount } from '../../../utils/text';
import { unlockReasonSchema } from '../../../validators/reports';
import { TextPromptSheet } from '../../common/TextPromptSheet';
import { useAction } from '../../common/useAction';
import { formatPeriod } from '../reportPeriod';

const LOCK_CONSEQUENCE =
  'Nobody can change these days’ hours or shifts afterwards, unless an admin unlocks them.';

function listWarnings({
  openExceptionCount,
  unapprovedDayCount,
  pendingRequestCount,
}: LockChecklist): string[] {
  const unresolvedItems = compact([
    openExceptionCount > 0 && formatCount(openExceptionCount, 'open exception'),
    unapprovedDayCount > 0 && formatCount(unapprovedDayCount, 'unapproved day'),
  ]);
  return compact([
    unresolvedItems.length > 0 &&
      `This leaves ${unresolvedItems.join(' and ')}, marked as unresolved in exports.`,
    pendingRequestCount > 0 &&
      `${formatCount(pendingRequestCount, 'correction request')} can no longer be approved.`,
  ]);
}

export function LockButton({ period, checklist }: { period: DateRange; checklist: LockChecklist }) {
  const lockPeriod = useLockPeriod();
  const warnings = listWarnings(checklist);
  const hasProblems = warnings.length > 0;
  const action = useAction(async () => {
    const isAccepted = await confirmAction({
      title: `Lock ${formatPeriod(period)}?`,
      message: [...warnings, LOCK_CONSEQUENCE].join(' '),
      confirmLabel: hasProblems ? 'Lock anyway' : 'Lock',
      isDestructive: hasProblems,
    });
    if (!isAccepted) return;
    // Without isConfirmed, the server refuses if a problem has appeared since the checklist loaded.
    await lockPeriod.mutateAsync({ ...period, isConfirmed: hasProblems });
    showToast('Period locked');
  });
  return <Button label={`Lock ${formatPeriod(period)}`} icon="lock-closed-outline" {...action} />;
}

export function UnlockButton({ period }: { period: DateRange }) {
  const unlockPeriod = useUnlockPeriod();
  const sheet = useDisclosure();
  const submitReason = async (reason: string) => {
    await unlockPeriod.mutateAsync({ ...period, reason });
    showToast('Period unlocked');
  };
  return (
    <>
      <Button label="Unlock period" icon="lock-open-outline" variant="secondary" onPress={sheet.open} />
      {sheet.isOpen && (
        <TextPromptSheet
          title={`Unlock ${formatPeriod(period)}?`}
          label="Reason"
          hint="Saved in the audit log with your name."
          submitLabel="Unlock"
          schema={unlockReasonSchema}
          isMultiline
          onSubmit={submitReason}
          onClose={sheet.close}
        >
          <Banner
            tone="amber"
            message="Hours can change again, so Finance will need to lock and export this period once more."
          />
        </TextPromptSheet>
      )}
    </>
  );
}
