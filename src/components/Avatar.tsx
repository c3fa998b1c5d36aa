import { sumBy } from 'es-toolkit/math/sumBy';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['indigo', 'green', 'amber', 'sky', 'pink'];

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const checksum = sumBy(Array.from(name), (character) => character.charCodeAt(0));
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'indigo';
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > 48 ? 'subtitle' : size < 36 ? 'caption' : 'button'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
