import { ListCard } from '../../../components/Card';
import { DetailGrid } from '../../../components/DetailGrid';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/screen/Screen';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { StepDraft } from '../../../validators/onboarding';
import type { ScreenProps } from '../../routes';
import { StepContent } from '../StepContent';
import { describeDueDayOffset, groupStepsByPeriod, OWNER_LABELS, STEP_KIND_DISPLAYS } from '../stepDisplay';
import { StepIcon } from '../StepIcon';
import { describeOwnSteps, WelcomeCard } from '../WelcomeCard';

function PreviewRow({ step }: { step: StepDraft }) {
  const sheet = useDisclosure();
  const isHrStep = step.owner === 'hr';
  const dueText = describeDueDayOffset(step.dueDayOffset);
  const details = [
    { label: 'Who', value: OWNER_LABELS[step.owner] },
    { label: 'Due', value: dueText },
    { label: 'Kind', value: STEP_KIND_DISPLAYS[step.kind].label },
    { label: 'Before first shift', value: step.isRequiredBeforeFirstShift ? 'Needed' : 'Not needed' },
  ];
  return (
    <>
      <ListRow
        title={step.title}
        detail={dueText}
        leading={<StepIcon kind={step.kind} tone={isHrStep ? 'neutral' : undefined} />}
        trailing={isHrStep && <Pill label="With HR" tone="neutral" />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={step.title} onClose={sheet.close}>
          <DetailGrid details={details} />
          <StepContent step={step} />
        </Sheet>
      )}
    </>
  );
}

export function TemplatePreviewScreen({ route }: ScreenProps<'OnboardingTemplatePreview'>) {
  const { name, steps } = route.params;
  const ownStepCount = steps.filter((step) => step.owner === 'self').length;
  return (
    <Screen title="Preview" subtitle={name}>
      <WelcomeCard
        title="Welcome"
        message={describeOwnSteps(ownStepCount)}
        doneCount={0}
        stepCount={steps.length}
      />
      {groupStepsByPeriod(steps).map(([label, periodSteps]) => (
        <Section key={label} label={label}>
          <ListCard>
            {periodSteps.map((step, index) => (
              <PreviewRow key={index} step={step} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
