import Ionicons from '@expo/vector-icons/Ionicons';
import { useForegroundColor, type ForegroundColor } from './useForegroundColor';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font as Record<string, number>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useForegroundColor(color)} aria-hidden />;
}
