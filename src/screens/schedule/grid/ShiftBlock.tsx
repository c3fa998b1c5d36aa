import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Shift } from '../../../services/generated/api';
import { createStyles, useColors } from '../../../theme/ThemeContext';
import { RADIUS } from '../../../theme/tokens';
import type { ShiftFormat } from '../../roster/useShiftFormat';
import { GRID_FONT_SCALE } from './gridLayout';

export const BLOCK_RADIUS = 9;

interface ShiftBlockProps {
  shift: Shift;
  format: ShiftFormat;
  hasWarning?: boolean;
  /** For a shift outside the site filter. */
  isMuted?: boolean;
  /** Shows the start only, in a cell with several shifts. */
  isCompact?: boolean;
}

/** A published shift is filled, a draft has a dashed outline, and a warning adds amber and an icon. */
export function ShiftBlock({ shift, format, hasWarning, isMuted, isCompact }: ShiftBlockProps) {
  const styles = useStyles();
  const colors = useColors();
  const plainTone = isMuted ? 'neutral' : format.getShiftTone(shift);
  const tone = hasWarning ? 'amber' : plainTone;
  const isDraft = shift.status === 'draft';
  const backgroundColor = isDraft && !hasWarning ? colors.card : colors.tones[tone].background;

  // "10:30 pm" is too wide for a cell, and becomes "10:30p".
  const renderTime = (instant: string) => (
    <Text
      variant="caption"
      color={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRID_FONT_SCALE}
    >
      {format.formatTime(instant).replace(/\s([ap])m/, '$1')}
    </Text>
  );

  return (
    <View
      style={[
        styles.block,
        isDraft && styles.draft,
        { backgroundColor, borderColor: colors.tones[tone].text },
      ]}
    >
      {hasWarning && <Icon name="warning" size={isCompact ? 8 : 11} color="amber" />}
      {renderTime(shift.start)}
      {!isCompact && renderTime(shift.end)}
      {shift.pendingChange && <View style={styles.pendingDot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  block: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: BLOCK_RADIUS },
  draft: { borderWidth: 1, borderStyle: 'dashed' },
  pendingDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
