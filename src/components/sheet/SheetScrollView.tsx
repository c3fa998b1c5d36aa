import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** iOS does not scroll to the focused input when the keyboard shrinks the viewport. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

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
      onLayout={(event) => scrollToFocusedInput(event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
