import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomPadding } from './TabBarContext';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A page with scrolling content. */
export function Screen({ onRefresh, footer, scrollViewRef, children, ...frameProps }: ScreenProps) {
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.lg : bottomPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - SPACING.md }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
