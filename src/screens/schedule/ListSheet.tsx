import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard, ListCardSegment } from '../../components/Card';
import { Sheet, type SheetProps } from '../../components/sheet/Sheet';
import { SPACING } from '../../theme/tokens';

const MAX_UNVIRTUALIZED_COUNT = 12;

interface ListSheetProps<Item> extends Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'onClose'> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A short list sizes the sheet to its rows. A long one is virtualized at full height. */
export function ListSheet<Item>({ items, getKey, renderRow, ...sheetProps }: ListSheetProps<Item>) {
  const isVirtualized = items.length > MAX_UNVIRTUALIZED_COUNT;
  return (
    <Sheet {...sheetProps} hasList={isVirtualized}>
      {isVirtualized ? (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {renderRow(item)}
            </ListCardSegment>
          )}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ListCard>
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.lg } });
