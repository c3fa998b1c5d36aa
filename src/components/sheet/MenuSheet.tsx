import type { Tone } from '../../theme/colors';
import { ListCard } from '../Card';
import type { IconName } from '../Icon';
import { IconBox } from '../IconBox';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are skipped. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const selectItem = (item: MenuItem) => {
    sheetProps.onClose();
    return item.onPress();
  };
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              detail={item.detail}
              leading={<IconBox icon={item.icon} tone={item.tone ?? 'indigo'} />}
              onPress={() => selectItem(item)}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
