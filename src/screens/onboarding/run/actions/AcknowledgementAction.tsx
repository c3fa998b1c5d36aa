import { FormSheet } from '../../../../components/form/FormSheet';
import { TextField } from '../../../../components/form/TextField';
import { acknowledgementFormSchema } from '../../../../validators/onboarding';
import { useApiForm } from '../../../common/useApiForm';
import { StepContent } from '../../StepContent';
import { FormAction } from './FormAction';
import type { StepActionProps, StepFormProps } from './stepActionProps';

function AcknowledgementSheet({ run, step, onSubmit, onClose }: StepFormProps) {
  const form = useApiForm({ schema: acknowledgementFormSchema, defaultValues: { signedName: '' }, onSubmit });
  return (
    <FormSheet
      title={step.title}
      subtitle={`Version ${step.contentVersion}`}
      form={form}
      submitLabel="I have read and accept this"
      onClose={onClose}
    >
      <StepContent step={step} />
      <TextField
        control={form.control}
        name="signedName"
        label="Your full name"
        icon="create-outline"
        hint={`Type “${run.displayName}” to sign. The version and the time are recorded.`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}

export function AcknowledgementAction(props: StepActionProps) {
  return <FormAction {...props} label="Read and accept" icon="reader-outline" Form={AcknowledgementSheet} />;
}
