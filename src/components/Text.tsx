import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useForegroundColor, type ForegroundColor } from './useForegroundColor';

/** The largest size that the system's text scale may produce. */
const MAX_SCALED_FONT_SIZE = 38;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Equal-width digits, for timers and table columns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const variantStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: useForegroundColor(color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
