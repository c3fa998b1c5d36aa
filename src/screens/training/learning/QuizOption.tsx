import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';

/** Unlike OptionRow, it never truncates its label. */
export function QuizOption({
  label,
  isChecked,
  onPress,
}: {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isChecked ? 'accent' : 'secondary'}
      />
      <Text variant="bodyStrong" color={isChecked ? 'indigo' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.tones.indigo.background },
  label: { flex: 1 },
}));
