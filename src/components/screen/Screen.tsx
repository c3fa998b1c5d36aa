import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomPadding } from './TabBarContext';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** A page with scrolling content. */
export function Screen({ onRefresh, footer, children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.lg : bottomPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.md }}>
          <View
            style={[styles.footer, { paddingBottom: bottomPadding }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
