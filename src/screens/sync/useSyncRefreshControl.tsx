import type { ScrollViewProps } from 'react-native';

export function useSyncRefreshControl(): ScrollViewProps['refreshControl'] {
  return undefined;
}
