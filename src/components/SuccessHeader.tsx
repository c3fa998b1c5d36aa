import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, useColors } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';

export function SuccessHeader({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  const colors = useColors();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Column gap="xs" isCentered>
      <View aria-hidden style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Svg width={30} height={24}>
            <Path
              d="M3 13l8 8L27 3"
              fill="none"
              stroke={colors.card}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  outerCircle: {
    marginVertical: SPACING.md,
    padding: 18,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.green.background,
  },
  innerCircle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.green.text,
  },
}));
