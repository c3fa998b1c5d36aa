import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import { createStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

/** iOS does not scroll to the focused input when the keyboard shrinks the viewport. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const styles = useStyles();
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The tolerance covers the border and rounding.
  const isOverflowing = contentHeight > visibleHeight + 2;

  const scrollToFocusedInput = (viewportHeight: number) => {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + SPACING.lg - viewportHeight;
      if (minOffset > scrollOffset.current)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        setVisibleHeight(layout.height);
        scrollToFocusedInput(layout.height);
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.viewport, isOverflowing && styles.overflowing]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { borderBottomWidth: 1, borderColor: 'transparent' },
  // Shows that the content continues under the footer.
  overflowing: { borderColor: colors.border },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
