import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import type { OnboardingRun, OnboardingRunStep } from '../../../services/generated/api';
import { formatCount } from '../../../utils/text';
import { groupStepsByPeriod } from '../stepDisplay';
import { NextStepCard } from './NextStepCard';
import { StepRow } from './StepRow';
import { useRunRoles } from './useRunRoles';

interface ChecklistProps {
  run: OnboardingRun;
  onSelect: (stepOrder: number) => void;
}

export function Checklist({ run, onSelect }: ChecklistProps) {
  const canActAs = useRunRoles(run);
  const [isExpanded, setIsExpanded] = useState(false);
  const [doneSteps, openSteps] = partition(sortBy(run.stepStates, ['dueDayOffset']), (step) => step.done);
  const nextStep = openSteps.find((step) => step.waitingFor && canActAs[step.waitingFor]);
  const renderRow = (step: OnboardingRunStep) => (
    <StepRow key={step.order} run={run} step={step} onPress={() => onSelect(step.order)} />
  );

  const doneSummaryRow = (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <ListRow
        title={`${formatCount(doneSteps.length, 'step')} done`}
        detail={isExpanded ? null : doneSteps.map((step) => step.title).join(', ')}
        leading={<IconBox icon="checkmark-done" tone="green" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />}
      />
    </Touchable>
  );

  return (
    <>
      {groupStepsByPeriod(openSteps).map(([label, steps]) => {
        const otherSteps = steps.filter((step) => step !== nextStep);
        return (
          <Section key={label} label={label}>
            {nextStep && steps.includes(nextStep) && (
              <NextStepCard run={run} step={nextStep} onOpen={() => onSelect(nextStep.order)} />
            )}
            {otherSteps.length > 0 && <ListCard>{otherSteps.map(renderRow)}</ListCard>}
          </Section>
        );
      })}
      {doneSteps.length > 0 && (
        <ListCard>
          {run.status === 'open' && doneSummaryRow}
          {(isExpanded || run.status !== 'open') && doneSteps.map(renderRow)}
        </ListCard>
      )}
    </>
  );
}
