import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SIZES } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'outlined' | 'primary' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { outlined: 'text', primary: 'onAccent', plain: 'secondary' } as const;

export function IconButton({ icon, label, onPress, variant = 'outlined', isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plain, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  plain: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
