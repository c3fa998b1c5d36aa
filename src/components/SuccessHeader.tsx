import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function SuccessHeader({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Column gap="xs" isCentered>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name="checkmark" size={36} color="card" />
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
