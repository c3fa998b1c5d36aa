import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible,
  isCentered,
  style,
  ...props
}: LayoutProps & { isCentered?: boolean }) {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  isFlexible,
  canWrap,
  style,
  ...props
}: LayoutProps & { canWrap?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        canWrap && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  centered: { alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
