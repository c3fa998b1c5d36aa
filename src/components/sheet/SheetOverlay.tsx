import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

const DISMISS_DISTANCE = 90;
const ENTRY_DISTANCE = 240;

interface SheetOverlayProps {
  label: string;
  isTopmost: boolean;
  isFullHeight: boolean;
  /** The area that can be dragged down to close the sheet. */
  header: ReactNode;
  onClose: () => unknown;
  children: ReactNode;
}

export function SheetOverlay({
  label,
  isTopmost,
  isFullHeight,
  header,
  onClose,
  children,
}: SheetOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.cubic) })),
    [progress],
  );

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE + dragOffset.get() }],
  }));

  return (
    <Animated.View exiting={FadeOut.duration(140)} aria-hidden={!isTopmost} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.md - paddingBottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + SPACING.xl }}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.panel, isFullHeight && styles.container, { paddingBottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.strongBorder,
  },
}));
