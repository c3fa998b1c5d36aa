import { useCurrentUser, useHasPermission } from '../../../auth/AuthContext';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/sheet/MenuSheet';
import { showToast } from '../../../components/toast';
import { useDevice } from '../../../device/DeviceContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { OnboardingRun } from '../../../services/generated/api';
import { cancelOnboardingRunBody } from '../../../services/generated/bodySchemas';
import {
  useAddOnboardingStep,
  useCancelOnboardingRun,
  useSendOnboardingReminder,
} from '../../../services/onboardingRuns';
import { getFirstName } from '../../../utils/text';
import { TextPromptSheet } from '../../common/TextPromptSheet';
import { useAction } from '../../common/useAction';
import { useTimestampFormat } from '../../common/useTimestampFormat';
import { useAppNavigation } from '../../routes';
import { AddStepSheet } from '../stepEditor/AddStepSheet';
import { buildRunRecordHtml } from './buildRunRecordHtml';

export function RunMenuButton({ run }: { run: OnboardingRun }) {
  const navigation = useAppNavigation();
  const { printer } = useDevice();
  const { organization } = useCurrentUser();
  const canViewRecord = useHasPermission('hr.view');
  const formatTimestamp = useTimestampFormat();
  const menu = useDisclosure();
  const stepSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const addStep = useAddOnboardingStep(run.id);
  const cancelRun = useCancelOnboardingRun(run.id);
  const sendReminder = useSendOnboardingReminder(run.id);
  const firstName = getFirstName(run.displayName);
  const isOpen = run.status === 'open';

  const remindAction = useAction(async () => {
    await sendReminder.mutateAsync();
    showToast(`Reminder sent to ${firstName}`);
  });
  const exportAction = useAction(() =>
    printer.shareHtmlAsPdf(
      buildRunRecordHtml(run, organization.name, formatTimestamp),
      `Onboarding record ${run.displayName}`,
    ),
  );

  const items: (MenuItem | false)[] = [
    isOpen && { label: 'Add a step', detail: `For ${firstName} only`, icon: 'add', onPress: stepSheet.open },
    run.stepStates.some((step) => step.waitingFor === 'self') && {
      label: 'Send a reminder',
      detail: 'At most one a day',
      icon: 'notifications-outline',
      tone: 'amber',
      onPress: remindAction.onPress,
    },
    canViewRecord && {
      label: 'Open HR record',
      detail: 'Details, documents and start date',
      icon: 'id-card-outline',
      tone: 'sky',
      onPress: () => navigation.navigate('HrRecord', { userId: run.userId }),
    },
    {
      label: 'Export as PDF',
      detail: 'Steps, acceptances and history',
      icon: 'share-outline',
      tone: 'green',
      onPress: exportAction.onPress,
    },
    isOpen && {
      label: 'Cancel onboarding',
      detail: 'What is done stays on record',
      icon: 'close-circle-outline',
      tone: 'red',
      onPress: cancelSheet.open,
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={run.displayName} items={items} onClose={menu.close} />}
      {stepSheet.isOpen && (
        <AddStepSheet
          onSave={(step) => addStep.mutateAsync(step).then(() => showToast('Step added'))}
          onClose={stepSheet.close}
        />
      )}
      {cancelSheet.isOpen && (
        <TextPromptSheet
          title="Cancel this onboarding?"
          subtitle={`${firstName}’s checklist closes for good. Their account stays active.`}
          label="Reason"
          hint="Only HR sees this."
          submitLabel="Cancel onboarding"
          schema={cancelOnboardingRunBody.shape.reason}
          isMultiline
          onSubmit={(reason) => cancelRun.mutateAsync(reason).then(() => showToast('Onboarding cancelled'))}
          onClose={cancelSheet.close}
        />
      )}
    </>
  );
}
