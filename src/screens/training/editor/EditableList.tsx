import { useState, type ReactNode } from 'react';
import { ListCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { Touchable } from '../../../components/Touchable';
import { moveItem } from '../../../utils/arrays';

interface EditableListProps<Item> {
  items: Item[];
  getTitle: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  onEdit: (item: Item, index: number) => void;
  onChange: (items: Item[]) => void;
}

/** An ordered list. A row opens its editor, and its menu moves or removes it. */
export function EditableList<Item>({
  items,
  getTitle,
  renderRow,
  onEdit,
  onChange,
}: EditableListProps<Item>) {
  const [menuIndex, setMenuIndex] = useState(-1);
  const menuItem = items[menuIndex];
  const otherItems = items.filter((_item, index) => index !== menuIndex);
  const moveMenuItem = (toIndex: number) => onChange(moveItem(items, menuIndex, toIndex));
  if (items.length === 0) return null;

  return (
    <>
      <ListCard>
        {items.map((item, index) => (
          <Row key={index} gap="xs">
            <Column isFlexible>
              <Touchable onPress={() => onEdit(item, index)}>{renderRow(item, index)}</Touchable>
            </Column>
            <IconButton
              icon="ellipsis-vertical"
              label={`Move or remove ${getTitle(item)}`}
              variant="plain"
              onPress={() => setMenuIndex(index)}
            />
          </Row>
        ))}
      </ListCard>
      {menuItem !== undefined && (
        <MenuSheet
          title={getTitle(menuItem)}
          onClose={() => setMenuIndex(-1)}
          items={[
            menuIndex > 0 && {
              label: 'Move up',
              icon: 'arrow-up',
              onPress: () => moveMenuItem(menuIndex - 1),
            },
            menuIndex < otherItems.length && {
              label: 'Move down',
              icon: 'arrow-down',
              onPress: () => moveMenuItem(menuIndex + 1),
            },
            { label: 'Remove', icon: 'trash-outline', tone: 'red', onPress: () => onChange(otherItems) },
          ]}
        />
      )}
    </>
  );
}
