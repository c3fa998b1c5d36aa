import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Shown under the detail. */
  children?: ReactNode;
}

export function ListRow({ title, detail, leading, trailing, onPress, children }: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" color="secondary" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing || (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // A wide `trailing` moves under the text instead of narrowing it below `flexBasis`.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
