import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  /** Empty shows the placeholder. */
  valueText: string;
  placeholder?: string;
  hint?: string;
  icon?: IconName;
  errorMessage?: string;
  hasChevron?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  hint,
  icon,
  errorMessage,
  hasChevron = true,
  onPress,
  onClear,
}: PickerFieldProps) {
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <InputBox hasError={errorMessage !== undefined}>
        <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.content}>
          {icon && <Icon name={icon} color="secondary" />}
          <Text color={valueText ? 'text' : 'secondary'} numberOfLines={2} style={styles.value}>
            {text}
          </Text>
          {hasChevron && !onClear && (
            <View style={styles.chevron}>
              <Icon name="chevron-down" size={18} color="secondary" />
            </View>
          )}
        </Touchable>
        {onClear && (
          <IconButton icon="close-circle" label={`Clear ${label}`} variant="plain" onPress={onClear} />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: SIZES.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  value: { flex: 1 },
  chevron: { marginRight: SPACING.xs },
});
