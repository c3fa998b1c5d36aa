import { Banner } from '../Banner';
import { Button } from '../Button';
import type { FormStatus } from './fieldProps';

export interface FormFooterProps {
  form: FormStatus;
  submitLabel: string;
}

export function FormFooter({ form, submitLabel }: FormFooterProps) {
  return (
    <>
      {form.errorMessage ? <Banner tone="red" title={form.errorMessage} /> : null}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
