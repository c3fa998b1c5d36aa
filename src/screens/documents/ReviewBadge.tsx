import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

/** Looks like a button, inside a row that is the press target. */
export function ReviewBadge() {
  return (
    <View style={useStyles().badge}>
      <Text variant="detailStrong" color="indigo">
        Review
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.tones.indigo.background,
  },
}));
