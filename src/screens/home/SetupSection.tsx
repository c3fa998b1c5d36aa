import { useCurrentUser } from '../../auth/AuthContext';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import type { SetupSummary } from '../../services/generated/api';
import { useAppNavigation } from '../routes';

function useSetupSteps(setup: SetupSummary) {
  const { navigate } = useAppNavigation();
  return [
    {
      title: 'Add a site',
      detail: 'A place where people work',
      icon: 'location-outline',
      tone: 'sky',
      isDone: setup.siteCount > 0,
      onPress: () => navigate('Sites'),
    },
    {
      title: 'Make a QR code',
      detail: 'Print it and post it at the entrance',
      icon: 'qr-code-outline',
      tone: 'indigo',
      isDone: setup.qrCodeCount + setup.nfcTagCount > 0,
      onPress: () => navigate('Checkpoints'),
    },
    {
      title: 'Add a manager',
      detail: 'Someone to plan shifts and check hours',
      icon: 'briefcase-outline',
      tone: 'green',
      isDone: setup.managerCount + setup.managedTeamCount > 0,
      onPress: () => navigate('AccountForm', { role: 'manager' }),
    },
    {
      title: 'Create a team',
      detail: 'Choose who manages it',
      icon: 'people-outline',
      tone: 'amber',
      isDone: setup.managedTeamCount > 0,
      onPress: () => navigate('Teams'),
    },
    {
      title: 'Invite an employee',
      detail: 'They sign in with a one-time code',
      icon: 'person-add-outline',
      tone: 'pink',
      isDone: setup.employeeCount > 0,
      onPress: () => navigate('AccountForm', {}),
    },
  ] as const;
}

function OrganizationStats({ setup }: { setup: SetupSummary }) {
  const { navigate } = useAppNavigation();
  return (
    <Section label={useCurrentUser().organization.name}>
      <StatRow
        stats={[
          {
            label: 'Accounts',
            value: setup.accountCount,
            tone: 'indigo',
            onPress: () => navigate('Accounts'),
          },
          { label: 'Sites', value: setup.siteCount, tone: 'sky', onPress: () => navigate('Sites') },
          {
            label: 'Codes & tags',
            value: setup.qrCodeCount + setup.nfcTagCount,
            tone: 'green',
            onPress: () => navigate('Checkpoints'),
          },
        ]}
      />
    </Section>
  );
}

/** Guides a new organization's admin, and shows the totals once every step is done. */
export function SetupSection({ setup }: { setup: SetupSummary }) {
  const { organization } = useCurrentUser();
  const steps = useSetupSteps(setup);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return <OrganizationStats setup={setup} />;

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="subtitle">
            Set up {organization.name}
          </Text>
          <Text color="secondary">
            {doneCount} of {steps.length} steps done. Then your people can check in.
          </Text>
        </Column>
        <ProgressBar label="Set-up progress" value={doneCount} total={steps.length} />
      </Card>
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            title={step.title}
            detail={step.isDone ? 'Done' : step.detail}
            leading={<IconBox icon={step.icon} tone={step.tone} />}
            trailing={
              step.isDone ? (
                <Icon name="checkmark-circle" size={24} color="green" />
              ) : (
                step === nextStep && <Pill label="Up next" tone="indigo" />
              )
            }
            onPress={step.onPress}
          />
        ))}
      </ListCard>
    </>
  );
}
