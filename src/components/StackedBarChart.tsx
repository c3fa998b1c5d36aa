import { sum } from 'es-toolkit/math/sum';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

const PLOT_HEIGHT = 104;
const LABEL_WIDTH = 48;
const MAX_LABEL_COUNT = 7;

export interface ChartBar {
  key: string;
  label: string;
  /** From the bottom segment to the top one. */
  values: number[];
}

interface StackedBarChartProps {
  label: string;
  bars: ChartBar[];
  segmentColors: string[];
  formatValue: (value: number) => string;
}

export function StackedBarChart({ label, bars, segmentColors, formatValue }: StackedBarChartProps) {
  const styles = useStyles();
  const maxTotal = Math.max(...bars.map((bar) => sum(bar.values)));
  const isDense = bars.length > MAX_LABEL_COUNT;
  const labelInterval = isDense ? Math.ceil(bars.length / 5) : 1;
  const description = bars
    .map((bar) => `${bar.label}: ${bar.values.map(formatValue).join(' and ')}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={`${label}. ${description}`}>
      <View style={styles.scale}>
        <View style={styles.gridLine} />
        <Text variant="caption" color="secondary" style={styles.scaleLabel}>
          {formatValue(maxTotal)}
        </Text>
      </View>
      <View style={[styles.bars, isDense && styles.denseBars]}>
        {bars.map((bar, barIndex) => (
          <View key={bar.key} style={styles.column}>
            <View style={styles.stack}>
              {sum(bar.values) === 0 && <View style={styles.emptyBar} />}
              {bar.values.map(
                (value, index) =>
                  value > 0 && (
                    <View
                      key={segmentColors[index]}
                      style={[
                        styles.segment,
                        isDense && styles.denseSegment,
                        { height: (value / maxTotal) * PLOT_HEIGHT, backgroundColor: segmentColors[index] },
                      ]}
                    />
                  ),
              )}
            </View>
            {barIndex % labelInterval === 0 && (
              <View style={styles.label}>
                <Text
                  variant={isDense ? 'caption' : 'detail'}
                  color="secondary"
                  isCentered
                  maxFontSizeMultiplier={1.15}
                >
                  {bar.label}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  scale: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  scaleLabel: { paddingBottom: 2 },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  bars: { flexDirection: 'row', gap: SPACING.sm },
  denseBars: { gap: 2 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  stack: { alignSelf: 'stretch', height: PLOT_HEIGHT + 2, flexDirection: 'column-reverse', gap: 2 },
  segment: { minHeight: 2, borderRadius: 6 },
  denseSegment: { borderRadius: 3 },
  emptyBar: { height: 2, borderRadius: 1, backgroundColor: colors.border },
  label: { width: LABEL_WIDTH },
}));
