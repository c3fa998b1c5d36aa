import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export interface PillProps {
  label: string;
  /** `onPrimary` is for the featured card. */
  tone: Tone | 'onPrimary';
}

export function Pill({ label, tone }: PillProps) {
  const { tones } = useColors();
  const backgroundColor = tone === 'onPrimary' ? BRAND_COLORS.onPrimaryOverlay : tones[tone].background;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="pill" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
});
