import { Banner } from '../../../components/Banner';
import { DetailGrid, type Detail } from '../../../components/DetailGrid';
import { Sheet } from '../../../components/sheet/Sheet';
import { formatDate } from '../../../utils/dates';
import { useTimestampFormat } from '../../common/useTimestampFormat';
import { StepContent } from '../StepContent';
import { StepAction } from './actions/StepAction';
import { useStepForm } from './actions/useStepForm';
import { ReopenStepButton, WaiveStepButton } from './StepManagementButtons';
import type { StepProps, StepSheetProps } from './stepProps';

function useStepDetails({ run, step }: StepProps): Detail[] {
  const formatTimestamp = useTimestampFormat();
  const verb = step.status === 'waived' ? 'Waived' : 'Done';
  const details: Detail[] = [
    { label: 'Who', value: step.owner === 'hr' ? 'HR' : run.displayName },
    { label: 'Due', value: formatDate(step.dueDate) },
  ];
  if (step.doneAt)
    details.push(
      { label: `${verb} by`, value: step.doneByName },
      { label: `${verb} on`, value: formatTimestamp(step.doneAt) },
    );
  if (step.signedName)
    details.push(
      { label: 'Signed as', value: step.signedName },
      { label: 'Version', value: String(step.contentVersion) },
    );
  return details;
}

/** A step's details, with whatever the current user may do to it. A form that waits for them opens directly. */
export function StepSheet({ run, step, onClose }: StepSheetProps) {
  const details = useStepDetails({ run, step });
  const form = useStepForm({ run, step, onClose });
  if (form) return <form.Sheet {...form.sheetProps} />;

  const ManagementButton = step.done ? ReopenStepButton : WaiveStepButton;
  // A completed course stays completed, so its step cannot be reopened.
  const isFinal = step.kind === 'course' && step.status === 'done';
  const footer = (
    <>
      <StepAction run={run} step={step} onDone={onClose} />
      {run.canManage && run.status !== 'cancelled' && !isFinal && (
        <ManagementButton run={run} step={step} onClose={onClose} />
      )}
    </>
  );
  return (
    <Sheet
      title={step.title}
      subtitle={step.isRequiredBeforeFirstShift ? 'Needed before the first shift' : undefined}
      footer={footer}
      onClose={onClose}
    >
      {step.status === 'pending_review' && (
        <Banner tone="indigo" icon="time" title="Waiting for HR to review it" />
      )}
      {step.status === 'rejected' && (
        <Banner tone="red" title="Returned by HR" message={step.reason ?? undefined} />
      )}
      {step.status === 'waived' && (
        <Banner
          tone="neutral"
          icon="remove-circle"
          title="This step is not needed"
          message={step.reason ?? undefined}
        />
      )}
      <DetailGrid details={details} />
      <StepContent step={step} />
    </Sheet>
  );
}
