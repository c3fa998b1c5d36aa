import { clamp } from 'es-toolkit/math/clamp';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';

export function ProgressBar({ label, value, total }: { label: string; value: number; total: number }) {
  const styles = useStyles();
  const percentage = total > 0 ? Math.round(clamp(value / total, 0, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.input },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
