import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppDispatch } from '../../store/hooks';
import { syncNow } from '../../store/sync/syncThunks';

/** Pull-to-refresh for a list. It spins only for a sync that the user started. */
export function useSyncRefreshControl(): ScrollViewProps['refreshControl'] {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshRecords()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
