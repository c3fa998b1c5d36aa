import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS } from '../../../theme/tokens';
import { GRID_FONT_SCALE } from './gridLayout';

export const LEGEND_HEIGHT = 56;

function LegendText({ children }: { children: string }) {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={GRID_FONT_SCALE}>
      {children}
    </Text>
  );
}

export function GridLegend() {
  const styles = useStyles();
  const entries = [
    { label: 'Published', marker: <View style={[styles.swatch, styles.published]} /> },
    { label: 'Draft', marker: <View style={[styles.swatch, styles.draft]} /> },
    { label: 'Warning', marker: <Icon name="warning" size={12} color="amber" /> },
    { label: 'Not seen', marker: <View style={styles.dot} /> },
  ];
  return (
    <Column gap="xs" isCentered aria-hidden style={styles.legend}>
      <Row>
        {entries.map(({ label, marker }) => (
          <Row key={label} gap="xs">
            {marker}
            <LegendText>{label}</LegendText>
          </Row>
        ))}
      </Row>
      <LegendText>Hold a shift to drag it</LegendText>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { height: LEGEND_HEIGHT, justifyContent: 'center' },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  published: { backgroundColor: colors.tones.sky.background },
  draft: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.tones.sky.text },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
