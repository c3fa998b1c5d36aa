import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => unknown; isLoading?: boolean };
}

export function Banner({ tone, icon = 'alert-circle', title, message, action }: BannerProps) {
  const toneColors = useColors().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: toneColors.background }]}>
      <Icon name={icon} color={tone} />
      <Column isFlexible accessible role="alert" aria-live="polite" style={styles.content}>
        {title ? (
          <Text variant="detailStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="detail" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={action.isLoading}
          onPress={action.onPress}
          style={styles.action}
        >
          {action.isLoading ? (
            <ActivityIndicator aria-hidden color={toneColors.text} />
          ) : (
            <Text variant="detailStrong" color={tone}>
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
  },
  content: { paddingVertical: SPACING.md },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
