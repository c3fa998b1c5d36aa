import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TabBarContext } from './TabBarContext';

export interface ScreenFrameProps {
  title?: string;
  subtitle?: string;
  /** A line above the title. */
  overline?: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The page and its fixed header. Use it directly when the content is a virtualized list. */
export function ScreenFrame({ title, subtitle, overline, actions, children }: ScreenFrameProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = use(TabBarContext);
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="md" style={styles.header}>
        {!isTab && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
        <Column isFlexible>
          {overline ? (
            <Text variant="detail" color="secondary">
              {overline}
            </Text>
          ) : null}
          {title ? (
            <Text role="heading" variant={isTab ? 'title' : 'subtitle'} numberOfLines={isTab ? 1 : 2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 72, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
