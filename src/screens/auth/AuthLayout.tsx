import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { LOGO_SVG } from '../../theme/logo';
import { createStyles } from '../../theme/ThemeContext';
import { SIZES, SPACING } from '../../theme/tokens';

export function AuthLayout({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const logoSize = isCompact ? 44 : 60;
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={SIZES.button * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isCompact && styles.compactContent,
          { paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <SvgXml xml={LOGO_SVG} width={logoSize} height={logoSize} />
        <Column gap="xs">
          <Text role="heading" variant={isCompact ? 'subtitle' : 'title'}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Column>
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: 24 },
  compactContent: { gap: SPACING.lg, paddingTop: SPACING.md },
}));
