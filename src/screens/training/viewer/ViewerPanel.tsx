import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { BRAND_COLORS } from '../../../theme/colors';
import { ThemeContext } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';

/** The area at the top of a course that holds the current module. It looks the same in both themes. */
export function ViewerFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <ThemeContext value="light">{children}</ThemeContext>
    </View>
  );
}

interface ViewerPanelProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: ButtonProps;
}

export function ViewerPanel({ icon, title, detail, action }: ViewerPanelProps) {
  return (
    <ViewerFrame>
      <Column gap="xs" isCentered>
        <Icon name={icon} size={36} color="onPrimary" />
        <Text variant="heading" color="onPrimary" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="onPrimarySecondary" isCentered>
          {detail}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button variant="card" isCompact {...action} />
        </View>
      )}
    </ViewerFrame>
  );
}

export function UnavailablePanel({ detail, onRetry }: { detail: string; onRetry?: () => unknown }) {
  return (
    <ViewerPanel
      icon="cloud-offline-outline"
      title="Available when online"
      detail={detail}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 202,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.dark,
  },
  action: { alignSelf: 'center', minWidth: 140 },
});
