import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

/** `start` and `end` are fractions of the circle, clockwise from the top. */
interface RingSegment {
  start: number;
  end: number;
  color: string;
}

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  trackColor: string;
  segments: RingSegment[];
  children: ReactNode;
}

export function ProgressRing({ size, strokeWidth, trackColor, segments, children }: ProgressRingProps) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  // Round caps extend past a dash, so each segment is shortened to leave a gap.
  const inset = strokeWidth * 0.6;
  const buildDashArray = (fraction: number) =>
    fraction >= 1 ? undefined : [Math.max(0.1, fraction * circumference - 2 * inset), circumference];
  return (
    <View style={[styles.container, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotation]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {segments.map(({ start, end, color }, index) => (
            <Circle
              key={index}
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={buildDashArray(end - start)}
              strokeDashoffset={-(start * circumference + inset)}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  rotation: { transform: [{ rotate: '-90deg' }] },
});
