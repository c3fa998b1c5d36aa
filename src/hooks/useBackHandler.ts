import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. */
export function useBackHandler(onBackPress: () => unknown, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
