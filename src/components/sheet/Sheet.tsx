import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { SheetOverlay } from './SheetOverlay';
import { SheetScrollView } from './SheetScrollView';
import { registerSheet, useSheetStack } from './sheetStack';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** When false, `title` is only the accessible name. */
  hasHeader?: boolean;
  /** For content that is a virtualized list: the sheet takes the full height and does not scroll. */
  hasList?: boolean;
  footer?: ReactNode;
  onClose: () => unknown;
  children?: ReactNode;
}

/**
 * Open while mounted. Children render in SheetHost one commit later, so a text input's state must live
 * in a child component, as it does in the form fields.
 */
export function Sheet({
  title,
  subtitle,
  hasHeader = true,
  hasList = false,
  footer,
  onClose,
  children,
}: SheetProps) {
  const sheetId = useId();
  const navigation = use(NavigationContext);
  const isTopmost = useSheetStack((state) => state.sheetIds.at(-1) === sheetId);

  useBackHandler(onClose);
  useEffect(() => registerSheet(sheetId), [sheetId]);
  useEffect(() => Keyboard.dismiss(), []);

  const header = hasHeader && (
    <Row gap="md" style={styles.header}>
      <Column isFlexible>
        <Text role="heading" variant="subtitle" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );

  return (
    <Portal>
      <NavigationContext key={sheetId} value={navigation}>
        <SheetOverlay
          label={title}
          isTopmost={isTopmost}
          isFullHeight={hasList}
          header={header}
          onClose={onClose}
        >
          {hasList ? children : <SheetScrollView>{children}</SheetScrollView>}
          {hasList && <Divider />}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </SheetOverlay>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
