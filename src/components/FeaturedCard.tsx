import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

/** Looks the same in both themes. Use the `onPrimary` text colours and the `card` button inside it. */
export function FeaturedCard({ children }: { children: ReactNode }) {
  return (
    <LinearGradient
      colors={[BRAND_COLORS.primary, BRAND_COLORS.dark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <ThemeContext value="light">{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ card: { padding: 18, gap: SPACING.md, borderRadius: RADIUS.card } });
