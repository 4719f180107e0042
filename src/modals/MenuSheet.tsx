import type { ReactElement } from 'react';
import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

interface MenuItemListProps {
  items: readonly MenuItem[];
  /** Closes the sheet that holds the list, before an item's `onPress`. */
  onClose?: () => void;
}

export function MenuItemList({ items, onClose }: MenuItemListProps): ReactElement {
  return (
    <ListCard>
      {items.map(({ icon, label, description, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          accessibilityLabel={label}
          titleColor={isDestructive ? 'errorText' : undefined}
          leading={<IconTile name={icon} isDanger={isDestructive} />}
          onPress={() => {
            onClose?.();
            onPress();
          }}
        />
      ))}
    </ListCard>
  );
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuItemList items={items} onClose={onClose} />
    </Sheet>
  );
}
