import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Stat {
  label: string;
  value: number;
  tone: Tone;
  /** Opens the list behind the count. */
  onPress: () => void;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone, onPress }) => (
        <Touchable key={label} aria-label={`${label}: ${value}`} onPress={onPress} style={styles.cell}>
          <Card style={styles.card}>
            <Text variant="subtitle" color={tone}>
              {value}
            </Text>
            <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md, paddingLeft: 10, paddingRight: 2 },
});
