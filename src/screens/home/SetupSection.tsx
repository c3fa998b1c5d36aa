import { useCurrentUser } from '../../auth/AuthContext';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { StatRow } from '../../components/StatRow';
import type { SetupSummary } from '../../services/generated/api';
import { WelcomeCard } from '../onboarding/WelcomeCard';
import { useAppNavigation } from '../routes';

function useSetupSteps(setup: SetupSummary) {
  const { navigate } = useAppNavigation();
  const hasSite = setup.siteCount > 0;
  const hasCheckpoint = setup.qrCodeCount + setup.nfcTagCount > 0;
  return [
    {
      title: 'Add a site',
      detail: 'A place where people work',
      icon: 'location-outline',
      tone: 'sky',
      isDone: hasSite,
      onPress: () => navigate('Sites', { shouldOpenForm: !hasSite }),
    },
    {
      title: 'Make a QR code',
      detail: 'Print it and post it at the entrance',
      icon: 'qr-code-outline',
      tone: 'indigo',
      isDone: hasCheckpoint,
      onPress: () => navigate('Checkpoints', { kind: 'qr', shouldOpenForm: hasSite && !hasCheckpoint }),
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
      onPress: () => navigate('Teams', { shouldOpenForm: setup.teamCount === 0 }),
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
      <WelcomeCard
        title={`Set up ${organization.name}`}
        message="Finish these steps, and your people can check in."
        doneCount={doneCount}
        stepCount={steps.length}
      />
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
