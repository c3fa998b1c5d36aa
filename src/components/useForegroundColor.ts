import { BRAND_COLORS, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';

export type ForegroundColor =
  Tone | 'text' | 'secondary' | 'accent' | 'onAccent' | 'card' | 'onPrimary' | 'onPrimarySecondary';

export function useForegroundColor(name: ForegroundColor): string {
  const colors = useColors();
  switch (name) {
    case 'onPrimary':
    case 'onPrimarySecondary':
      return BRAND_COLORS[name];
    case 'text':
    case 'secondary':
    case 'accent':
    case 'onAccent':
    case 'card':
      return colors[name];
    default:
      return colors.tones[name].text;
  }
}
