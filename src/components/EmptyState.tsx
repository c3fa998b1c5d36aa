import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { Tone } from '../theme/colors';
import { createStyles, useColors } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ icon: iconName, title, message, tone = 'indigo', children }: EmptyStateProps) {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].background;
  const isCompact = useIsShortWindow();
  const icon = <Icon name={iconName} size={32} color={tone} />;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact ? (
        <View style={[styles.compactIconBox, { backgroundColor }]}>{icon}</View>
      ) : (
        <View style={styles.illustration}>
          <View style={[styles.outerCircle, { backgroundColor }]} />
          <View style={[styles.innerCircle, { backgroundColor }]} />
          <View style={styles.iconCard}>{icon}</View>
        </View>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  compactContainer: { gap: SPACING.md, paddingVertical: SPACING.lg },
  compactIconBox: { padding: SPACING.lg, borderRadius: RADIUS.card },
  illustration: { width: 168, height: 168, alignItems: 'center', justifyContent: 'center' },
  outerCircle: { position: 'absolute', width: 168, height: 168, borderRadius: RADIUS.full, opacity: 0.5 },
  innerCircle: { position: 'absolute', width: 124, height: 124, borderRadius: RADIUS.full },
  iconCard: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  text: { width: '100%', maxWidth: 280 },
}));
