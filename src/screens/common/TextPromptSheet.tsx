import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { createTextSchema } from '../../validators/fields';
import { useApiForm } from './useApiForm';

interface TextPromptSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  hint?: string;
  submitLabel: string;
  /** The field's schema from `bodySchemas`. */
  schema: z.ZodType<string, string>;
  initialText?: string;
  isMultiline?: boolean;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A form of one text field, such as a reason or a name. Closes after `onSubmit` succeeds. */
export function TextPromptSheet({
  label,
  hint,
  schema,
  initialText = '',
  isMultiline,
  onSubmit,
  children,
  ...sheetProps
}: TextPromptSheetProps) {
  const form = useApiForm({
    schema: z.object({ text: createTextSchema(schema) }),
    defaultValues: { text: initialText },
    async onSubmit({ text }) {
      await onSubmit(text);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      {children}
      <TextField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        multiline={isMultiline}
        onSubmitEditing={isMultiline ? undefined : form.submit}
      />
    </FormSheet>
  );
}
