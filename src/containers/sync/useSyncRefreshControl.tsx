import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsGuest } from '../../store/session/sessionSelectors';
import { syncNow } from '../../store/sync/syncThunks';

/** Pull-to-refresh for a list. It spins only for a sync that the user started. A guest has none. */
export function useSyncRefreshControl(): ScrollViewProps['refreshControl'] {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isGuest = useAppSelector(selectIsGuest);
  if (isGuest) return undefined;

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
