import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  label: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Section({ label, action, children }: SectionProps) {
  return (
    <Column style={styles.section}>
      <Row style={styles.header}>
        <Text role="heading" variant="label" color="secondary" style={styles.label}>
          {label}
        </Text>
        {action && (
          <Touchable aria-label={`${action.label}: ${label}`} onPress={action.onPress} style={styles.action}>
            <Text variant="detailStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The header's touch-target height replaces the gap above it.
  section: { marginTop: -SPACING.md },
  header: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.xs },
  label: { flex: 1, paddingTop: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
});
