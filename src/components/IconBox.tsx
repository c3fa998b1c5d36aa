import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

export function IconBox({ icon, tone, size = 40 }: { icon: IconName; tone: Tone; size?: number }) {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View style={[styles.box, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
