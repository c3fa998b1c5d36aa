import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { InputBox } from '../Input';
import { Row } from '../Layout';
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
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  hint,
  icon,
  errorMessage,
  onPress,
}: PickerFieldProps) {
  const text = valueText || placeholder;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
        <InputBox icon={icon} hasError={errorMessage !== undefined}>
          <Row isFlexible style={styles.content}>
            <Text color={valueText ? 'text' : 'secondary'} numberOfLines={2} style={styles.value}>
              {text}
            </Text>
            <Icon name="chevron-down" size={18} color="secondary" />
          </Row>
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  value: { flex: 1 },
});
