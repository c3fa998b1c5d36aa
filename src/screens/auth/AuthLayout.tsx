import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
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
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={SIZES.button * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SvgXml xml={LOGO_SVG} width={60} height={60} />
        <Column gap="xs">
          <Text role="heading" variant="title">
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
}));
