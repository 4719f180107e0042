import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Services } from '../services';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** For service calls that do not involve the store, such as opening the share sheet. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, { services }) => services);
}
