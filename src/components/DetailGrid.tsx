import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export interface Detail {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  isFullWidth?: boolean;
}

interface DetailGridProps {
  details: Detail[];
  /** Centres all details in one row, instead of two columns. */
  isSingleRow?: boolean;
  /** Drops the tinted panel, for a card that holds nothing else. */
  isPlain?: boolean;
}

export function DetailGrid({ details, isSingleRow, isPlain }: DetailGridProps) {
  const styles = useStyles();
  return (
    <View style={[styles.grid, !isPlain && styles.panel, !isSingleRow && styles.wrapping]}>
      {details.map(({ label, value, isFullWidth }) => (
        <View
          key={label}
          accessible
          style={isSingleRow ? styles.rowCell : [styles.gridCell, isFullWidth && styles.fullWidth]}
        >
          <Text variant="detail" color="secondary" isCentered={isSingleRow}>
            {label}
          </Text>
          <Text variant="bodyStrong" color={value ? 'text' : 'secondary'} isCentered={isSingleRow}>
            {value || '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', rowGap: SPACING.md },
  panel: { padding: 14, borderRadius: RADIUS.field, backgroundColor: colors.page },
  wrapping: { flexWrap: 'wrap' },
  gridCell: { width: '50%', paddingRight: SPACING.sm },
  fullWidth: { width: '100%' },
  rowCell: { flexGrow: 1, flexShrink: 1, minWidth: '27%', paddingHorizontal: SPACING.xs },
}));
