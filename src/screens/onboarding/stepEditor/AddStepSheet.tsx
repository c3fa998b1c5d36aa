import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { OnboardingStepKind } from '../../../services/generated/api';
import { STEP_KIND_DISPLAYS } from '../stepDisplay';
import { StepIcon } from '../StepIcon';
import { StepEditorSheet, type StepEditorSheetProps } from './StepEditorSheet';

/** Chooses a step's kind, then edits it. */
export function AddStepSheet(props: Pick<StepEditorSheetProps, 'onSave' | 'onClose'>) {
  const [selectedKind, setSelectedKind] = useState<OnboardingStepKind>();
  if (selectedKind) return <StepEditorSheet {...props} step={{ kind: selectedKind }} />;
  return (
    <Sheet title="What kind of step?" onClose={props.onClose}>
      <ListCard>
        {Object.values(OnboardingStepKind).map((kind) => (
          <ListRow
            key={kind}
            title={STEP_KIND_DISPLAYS[kind].label}
            detail={STEP_KIND_DISPLAYS[kind].detail}
            leading={<StepIcon kind={kind} />}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
