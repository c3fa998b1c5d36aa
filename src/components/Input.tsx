import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, useColors } from '../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { TEXT_STYLES } from '../theme/typography';
import { Icon, type IconName } from './Icon';

interface InputBoxProps {
  icon?: IconName;
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The border that text inputs and picker fields share. */
export function InputBox({ icon, hasError, isFocused, children }: InputBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color="secondary" />}
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  icon?: IconName;
  hasError?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ icon, hasError, trailing, onBlur, style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox icon={icon} hasError={hasError} isFocused={isFocused}>
      <TextInput
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.tones.red.text },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingRight: 10, textAlignVertical: 'top' },
}));
