import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { useBottomPadding } from './TabBarContext';

/** The bar of main actions at the bottom of a screen. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  return <View style={[useStyles().footer, { paddingBottom: useBottomPadding() }]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
