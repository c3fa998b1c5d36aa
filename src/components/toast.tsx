import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastType = 'success' | 'error';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ type, message }: { type: ToastType; message: string | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      {type === 'success' ? (
        <Icon name="checkmark-circle" color="green" />
      ) : (
        <Icon name="alert-circle" color="red" />
      )}
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastContent type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastContent type="error" message={text1} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.xs} />;
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    // The header's buttons stay usable under a toast.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
