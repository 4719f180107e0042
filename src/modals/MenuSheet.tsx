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

export function MenuItemList({ items }: { items: readonly MenuItem[] }): ReactElement {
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
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const closingItems = items.map((item) => ({
    ...item,
    onPress: () => {
      onClose();
      item.onPress();
    },
  }));
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuItemList items={closingItems} />
    </Sheet>
  );
}
