import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Card, ListCard } from './Card';
import { Column, Row } from './Layout';

function SkeletonPulse({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      <ListCard>
        {range(rowCount).map((index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} height={13} />
              <SkeletonBlock width="35%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonPulse>
  );
}

export function CardSkeleton({ bodyHeight }: { bodyHeight: number }) {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      <Card>
        <SkeletonBlock width="40%" height={16} />
        <View style={[styles.panel, { height: bodyHeight }]} />
      </Card>
    </SkeletonPulse>
  );
}

export function PersonCardSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      <Card>
        <Row gap="md">
          <View style={styles.avatar} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="65%" height={20} />
            <SkeletonBlock width="45%" height={12} />
          </Column>
        </Row>
        <View style={[styles.panel, styles.details]} />
      </Card>
    </SkeletonPulse>
  );
}

/** Rows of seven days. */
export function WeekGridSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      <Card>
        <SkeletonBlock width="40%" height={16} />
        <Column gap="xs">
          {range(rowCount).map((rowIndex) => (
            <Row key={rowIndex} gap="xs">
              {range(7).map((dayIndex) => (
                <View key={dayIndex} style={[styles.panel, styles.dayCell]} />
              ))}
            </Row>
          ))}
        </Column>
      </Card>
    </SkeletonPulse>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.small, backgroundColor: colors.border },
  panel: { borderRadius: RADIUS.small, backgroundColor: colors.input },
  avatar: { width: 64, height: 64, borderRadius: RADIUS.full, backgroundColor: colors.border },
  details: { height: 120 },
  dayCell: { flex: 1, height: 46 },
  row: { paddingVertical: SPACING.md },
}));
