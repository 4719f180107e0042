import { GUEST_OWNER_ID, type Account } from '../../domain/account';
import type { RootState } from '../types';

export function selectIsGuest(state: RootState): boolean {
  return state.session.isGuest;
}

/** The owner whose records the app shows: an account, the guest, or `null` on the Welcome screen. */
export function selectSessionOwnerId({ session }: RootState): string | null {
  return session.isGuest ? GUEST_OWNER_ID : (session.account?.id ?? null);
}

/** True once the store holds the recent records of the session's owner, and of no other. */
export function selectIsSessionOpen(state: RootState): boolean {
  const { loadStatus, ownerId } = state.storage;
  const isLoaded = loadStatus === 'recent' || loadStatus === 'complete';
  return isLoaded && selectSessionOwnerId(state) === ownerId;
}

/** `null` for a guest, whose records are never synced. */
export function selectOpenAccountId(state: RootState): string | null {
  return selectIsSessionOpen(state) && !selectIsGuest(state) ? state.storage.ownerId : null;
}

/** The account that a sign-in form is expected to renew: the open one, or the latest to expire. */
export function selectRenewableAccount({ session }: RootState): Account | undefined {
  return session.account ?? session.expiredAccounts[0];
}
