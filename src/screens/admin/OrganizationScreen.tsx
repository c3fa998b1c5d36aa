import { useCurrentUser } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useDeleteOvertimePolicy,
  useOvertimePolicies,
  useRenameOrganization,
} from '../../services/administration';
import type { OvertimePolicy } from '../../services/generated/api';
import { renameOrganizationBody } from '../../services/generated/bodySchemas';
import { formatFullDate } from '../../utils/dates';
import { QueryView } from '../common/QueryView';
import { TextPromptSheet } from '../common/TextPromptSheet';
import { useAction } from '../common/useAction';
import { useAppNavigation } from '../routes';
import { CalendarSheet } from './CalendarSheet';
import { OvertimeExample } from './OvertimeExample';
import { describeThresholds, formatTimezone, formatWeekday } from './policyVersions';

const describeCalendar = (policy: OvertimePolicy) =>
  `${formatTimezone(policy.timezone)} · weeks start ${formatWeekday(policy.weekStartsOn)}`;

function PolicyVersionRow({ policy, isCancellable }: { policy: OvertimePolicy; isCancellable: boolean }) {
  const deletePolicy = useDeleteOvertimePolicy();
  const isPlanned = policy.effectiveFrom > useToday();
  const cancelAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Cancel this change?',
      message: 'The settings before it stay in effect.',
      confirmLabel: 'Cancel change',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePolicy.mutateAsync(policy.effectiveFrom);
    showToast('Change cancelled');
  });
  return (
    <ListRow
      title={`From ${formatFullDate(policy.effectiveFrom)}`}
      detail={`${describeThresholds(policy)}\n${describeCalendar(policy)}`}
      trailing={isPlanned && <Pill label="Planned" tone="indigo" />}
      onPress={isPlanned && isCancellable ? cancelAction.onPress : undefined}
    />
  );
}

function OrganizationSettings({ policies }: { policies: OvertimePolicy[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { name, code } = useCurrentUser().organization;
  const renameOrganization = useRenameOrganization();
  const nameSheet = useDisclosure();
  const calendarSheet = useDisclosure();
  const currentPolicy = policies.findLast((policy) => policy.effectiveFrom <= today);
  const latestPolicy = policies.at(-1);
  if (!currentPolicy || !latestPolicy) return null;

  const saveName = async (newName: string) => {
    await renameOrganization.mutateAsync(newName);
    showToast('Name saved');
  };

  return (
    <>
      <ListCard>
        <ListRow
          title="Name"
          detail={name}
          leading={<IconBox icon="business-outline" tone="indigo" />}
          onPress={nameSheet.open}
        />
        <ListRow
          title="Time zone and week"
          detail={describeCalendar(currentPolicy)}
          leading={<IconBox icon="globe-outline" tone="sky" />}
          onPress={calendarSheet.open}
        />
        <ListRow
          title="Overtime"
          detail={describeThresholds(currentPolicy)}
          leading={<IconBox icon="hourglass-outline" tone="amber" />}
          onPress={() => navigation.navigate('OvertimeForm', { latestPolicy })}
        />
      </ListCard>
      {policies.length > 1 && (
        <Section label="Changes">
          <ListCard>
            {policies
              .slice(1)
              .reverse()
              .map((policy) => (
                <PolicyVersionRow
                  key={policy.effectiveFrom}
                  policy={policy}
                  isCancellable={policy === latestPolicy}
                />
              ))}
          </ListCard>
        </Section>
      )}
      <Section label="How overtime is counted now">
        <OvertimeExample {...currentPolicy} />
      </Section>
      {nameSheet.isOpen && (
        <TextPromptSheet
          title="Organization name"
          label="Name"
          hint={`The code for signing in stays “${code}”.`}
          initialText={name}
          submitLabel="Save name"
          schema={renameOrganizationBody.shape.name}
          onSubmit={saveName}
          onClose={nameSheet.close}
        />
      )}
      {calendarSheet.isOpen && <CalendarSheet latestPolicy={latestPolicy} onClose={calendarSheet.close} />}
    </>
  );
}

export function OrganizationScreen() {
  const query = useOvertimePolicies();
  return (
    <Screen title="Organization" onRefresh={query.refetch}>
      <QueryView query={query}>{(policies) => <OrganizationSettings policies={policies} />}</QueryView>
    </Screen>
  );
}
