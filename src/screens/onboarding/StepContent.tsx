import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { buildStepFile } from '../../services/onboardingTemplates';
import type { StepDraft } from '../../validators/onboarding';
import { FilePreview } from '../common/FilePreview';

/** A step's instructions, and the text or file to read. */
export function StepContent({ step }: { step: StepDraft }) {
  const file = buildStepFile(step);
  return (
    <>
      {step.instructions ? <Text>{step.instructions}</Text> : null}
      {file && <FilePreview file={file} />}
      {step.contentText ? (
        <Card>
          <Text selectable>{step.contentText}</Text>
        </Card>
      ) : null}
    </>
  );
}
