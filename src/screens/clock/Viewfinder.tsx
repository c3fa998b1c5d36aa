import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Pill } from '../../components/Pill';
import { BRAND_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';

const CORNERS_PATH =
  'M3 57V31A28 28 0 0 1 31 3h26M203 3h26a28 28 0 0 1 28 28v26M257 203v26a28 28 0 0 1-28 28h-26M57 257H31a28 28 0 0 1-28-28v-26';

export function Viewfinder() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={260} height={260}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={BRAND_COLORS.onPrimary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <Pill label="Point the camera at your site’s QR code" tone="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingBottom: 40,
    pointerEvents: 'none',
  },
});
