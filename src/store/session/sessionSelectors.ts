import type { RootState } from '../types';

/** True once the store holds the recent records of the signed-in account, and of no other. */
export function selectIsAccountOpen({ session, storage }: RootState): boolean {
  const isLoaded = storage.loadStatus === 'recent' || storage.loadStatus === 'complete';
  return isLoaded && session.account?.id === storage.ownerId;
}

export function selectOpenAccountId(state: RootState): string | null {
  return selectIsAccountOpen(state) ? state.storage.ownerId : null;
}
