import { FormSheet } from '../../../../components/form/FormSheet';
import { TextField } from '../../../../components/form/TextField';
import { acknowledgementFormSchema } from '../../../../validators/onboarding';
import { useApiForm } from '../../../common/useApiForm';
import { StepContent } from '../../StepContent';
import type { StepFormProps } from './stepActionProps';

export function AcknowledgementSheet({ run, step, onSubmit, onClose }: StepFormProps) {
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
