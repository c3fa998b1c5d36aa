import { ActivityIndicator } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useForegroundColor, type ForegroundColor } from './useForegroundColor';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'indigo',
  plain: 'accent',
  danger: 'red',
  card: 'indigo',
} satisfies Record<string, ForegroundColor>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Shares a row's width equally with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact,
  isFlexible,
}: ButtonProps) {
  const styles = useStyles();
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  const spinnerColor = useForegroundColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={isCompact ? 'detailStrong' : 'button'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADIUS.small },
  flexible: { flex: 1, gap: 6, paddingHorizontal: SPACING.xs },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tones.indigo.background },
  plain: { minHeight: SIZES.touchTarget },
  danger: { backgroundColor: colors.tones.red.background },
  card: { backgroundColor: colors.card },
  disabled: { backgroundColor: colors.input },
}));
