import { type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { CONTENT_PADDING } from '../../components/ScrollContent';
import { VirtualList } from '../../components/VirtualList';
import { useSyncRefreshControl } from '../../containers/sync/useSyncRefreshControl';

const Separator = styled.View`
  height: 8px;
`;

interface PanelListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  header: ReactElement | null;
}

/** A virtualized list of cards under a panel's header. */
export function PanelList<Item>({ header, ...listProps }: PanelListProps<Item>): ReactElement {
  const refreshControl = useSyncRefreshControl();
  return (
    <VirtualList
      {...listProps}
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_PADDING}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: header ? 12 : 0 }}
      ItemSeparatorComponent={Separator}
    />
  );
}
