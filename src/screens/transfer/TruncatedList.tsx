import { Fragment, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Sheet } from '../../modals/Sheet';
import { translate } from '../../translations/translate';

interface TruncatedListProps<Item> {
  title: string;
  items: readonly Item[];
  visibleCount?: number;
  renderItem: (item: Item) => ReactElement;
}

/** A section with the first items of a list that can have thousands. A sheet shows them all. */
export function TruncatedList<Item>({
  title,
  items,
  visibleCount = 4,
  renderItem,
}: TruncatedListProps<Item>): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  if (items.length === 0) return null;

  const label = translate('transfer.preview.seeAll', { count: items.length });
  return (
    <Section title={title}>
      <ListCard>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {items.length > visibleCount && (
          <Button
            variant="link"
            label={label}
            accessibilityLabel={`${title}, ${label}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title={title}
          titleAction={
            <Button variant="link" label={translate('common.done')} onPress={closeSheet} />
          }
          isScrollable={false}
          onClose={closeSheet}
        >
          <FlatList
            data={items}
            keyExtractor={(_item, index) => String(index)}
            initialNumToRender={15}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => renderItem(item)}
          />
        </Sheet>
      )}
    </Section>
  );
}
