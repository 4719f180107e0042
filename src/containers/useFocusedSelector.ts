import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/types';

/**
 * Like `useAppSelector`, but a store update runs `selector` only while the screen is focused.
 * `selector` must return the same reference for the same state.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
