import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> & InputProps;

/** For identifiers, which the keyboard must not capitalize or correct. */
export const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

const NEXT_FIELD_ON_RETURN: InputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** The return key moves to the next field, unless `onSubmitEditing` or `returnKeyType` is given. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const hasOwnReturnKey = Boolean(
    inputProps.multiline ?? inputProps.onSubmitEditing ?? inputProps.returnKeyType,
  );
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...(hasOwnReturnKey ? null : NEXT_FIELD_ON_RETURN)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide characters' : 'Show characters'}
      variant="plain"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      trailing={visibilityButton}
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}
