import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorResponse } from '../../services/apiErrors';
import { describeError } from '../../services/errorMessages';

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.core.$ZodType<Output, Input>;
  defaultValues: NoInfer<Input & DefaultValues<Input>>;
  /** A thrown error keeps the input, and shows beside the field that the server names or else above the button. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>) {
  const { control, handleSubmit, setError, setValue, getValues, clearErrors } = useForm<
    Input,
    unknown,
    Output
  >({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isLocked = useRef(false);

  const showError = (error: unknown) => {
    const fieldNames = Object.keys(getErrorResponse(error)?.fields ?? {}).filter(
      (name) => name in defaultValues,
    );
    for (const name of fieldNames)
      setError(name as Path<Input>, { message: describeError(error) }, { shouldFocus: true });
    if (fieldNames.length === 0) setSubmitError(error);
  };

  const submit = async () => {
    // `isSubmitting` updates too late to stop a double tap.
    if (isLocked.current) return;
    isLocked.current = true;
    setSubmitError(null);
    await handleSubmit((values) => onSubmit(values).catch(showError))();
    isLocked.current = false;
  };

  const clearAllErrors = () => {
    clearErrors();
    setSubmitError(null);
  };

  const errorMessage = submitError ? describeError(submitError) : undefined;
  return {
    control,
    isDirty,
    isSubmitting,
    submitError,
    errorMessage,
    submit,
    setValue,
    getValues,
    clearAllErrors,
  };
}
