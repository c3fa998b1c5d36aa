import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createOnboardingTemplateBodyStepsMax } from '../../../services/generated/bodySchemas';
import { moveItem } from '../../../utils/arrays';
import { joinDetails } from '../../../utils/text';
import type { StepDraft } from '../../../validators/onboarding';
import { describeDueDayOffset, OWNER_LABELS } from '../stepDisplay';
import { AddStepSheet } from '../stepEditor/AddStepSheet';
import { StepEditorSheet } from '../stepEditor/StepEditorSheet';
import { StepIcon } from '../StepIcon';

interface StepListEditorProps {
  steps: StepDraft[];
  onChange: (steps: StepDraft[]) => void;
}

export function StepListEditor({ steps, onChange }: StepListEditorProps) {
  const addSheet = useDisclosure();
  const [isReordering, setIsReordering] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedStep = editedIndex === null ? undefined : steps[editedIndex];

  const moveStep = (fromIndex: number, toIndex: number) => onChange(moveItem(steps, fromIndex, toIndex));
  const removeEditedStep = () => {
    onChange(steps.filter((_, index) => index !== editedIndex));
    setEditedIndex(null);
  };

  const renderEditableRow = (step: StepDraft, index: number) => (
    <ListRow
      key={index}
      title={step.title}
      detail={joinDetails(OWNER_LABELS[step.owner], describeDueDayOffset(step.dueDayOffset))}
      leading={<StepIcon kind={step.kind} />}
      onPress={() => setEditedIndex(index)}
    />
  );
  const renderMovableRow = ({ title, dueDayOffset }: StepDraft, index: number) => (
    <ListRow
      key={index}
      title={title}
      detail={describeDueDayOffset(dueDayOffset)}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            label={`Move up: ${title}`}
            isDisabled={index === 0}
            onPress={() => moveStep(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move down: ${title}`}
            isDisabled={index === steps.length - 1}
            onPress={() => moveStep(index, index + 1)}
          />
        </Row>
      }
    />
  );

  return (
    <Column gap="md">
      {steps.length > 0 && (
        <ListCard>{steps.map(isReordering ? renderMovableRow : renderEditableRow)}</ListCard>
      )}
      <Row>
        <Button
          label="Add a step"
          icon="add"
          variant="secondary"
          isFlexible
          isDisabled={steps.length >= createOnboardingTemplateBodyStepsMax}
          onPress={addSheet.open}
        />
        {steps.length > 1 && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            variant="secondary"
            isFlexible
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
      {addSheet.isOpen && (
        <AddStepSheet onSave={(step) => onChange([...steps, step])} onClose={addSheet.close} />
      )}
      {editedStep && (
        <StepEditorSheet
          step={editedStep}
          onSave={(savedStep) =>
            onChange(steps.map((step, index) => (index === editedIndex ? savedStep : step)))
          }
          onRemove={removeEditedStep}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
