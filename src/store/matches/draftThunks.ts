import { roundDraftsSchema, type RoundDrafts } from '../../domain/match/roundDraft';
import type { Match } from '../../domain/records/match';
import { readJsonValue, writeJsonValue } from '../../storage/jsonValues';
import { getStorageKey } from '../../storage/storageKeys';
import type { AppThunk } from '../types';

type MatchReference = Pick<Match, 'id' | 'ownerId'>;

/** Drafts stay on this device, under the account's prefix, and go with its other data. */
function getDraftsKey(ownerId: string, matchId: string): string {
  return getStorageKey('accounts', ownerId, `drafts/${matchId}`);
}

export function loadRoundDrafts({ ownerId, id }: MatchReference): AppThunk<Promise<RoundDrafts>> {
  return async (_dispatch, _getState, { services }) =>
    (await readJsonValue(services, getDraftsKey(ownerId, id), roundDraftsSchema)) ?? {};
}

export function storeRoundDrafts({ ownerId, id }: MatchReference, drafts: RoundDrafts): AppThunk {
  return (_dispatch, _getState, { services }) => {
    const key = getDraftsKey(ownerId, id);
    const isEmpty = Object.keys(drafts).length === 0;
    writeJsonValue(services, key, isEmpty ? null : drafts).catch((error: unknown) =>
      services.logger.error(`Could not write storage key "${key}"`, error),
    );
  };
}
