import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';

export const TAB_BAR_HEIGHT = 64;

/** True inside the tab navigator. */
export const TabBarContext = createContext(false);

/** The padding that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomPadding(): number {
  const safeAreaPadding = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return use(TabBarContext) ? safeAreaPadding + TAB_BAR_HEIGHT + SPACING.xs : safeAreaPadding;
}
