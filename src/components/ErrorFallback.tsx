import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => void hideAsync(), []);
  return (
    <View style={useStyles().page}>
      <EmptyState
        icon="warning-outline"
        tone="amber"
        title="Something went wrong"
        message="Your recorded times are safe. If this keeps happening, close Shiftmark and open it again."
      >
        <Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
