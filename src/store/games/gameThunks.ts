import { getGameChanges } from '../../domain/games/gameChanges';
import { createGame, type GameFields } from '../../domain/records/game';
import { editRecord } from '../../domain/records/parts';
import { getStoredGameName } from '../../formatters/gameText';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, ensureGameRecord } from '../records/recordThunks';
import { updateRecord } from '../roster/rosterThunks';
import type { AppThunk } from '../types';
import { selectGameAliases } from './gameAliases';

export function addGame(gameId: string, fields: GameFields): AppThunk {
  return (dispatch) => {
    const context = { ...dispatch(createEditContext()), createId: () => gameId };
    dispatch(recordsEdited({ games: [createGame(fields, context)] }));
  };
}

/** Writes the fields in which `edited` differs from `initial` to the game's current version. */
export function saveGameEdit(gameId: string, initial: GameFields, edited: GameFields): AppThunk {
  return (dispatch, getState) => {
    const canonicalId = selectGameAliases(getState())[gameId] ?? gameId;
    dispatch(ensureGameRecord(canonicalId));
    const game = getState().records.tables.games[canonicalId]?.record;
    if (!game) throw new Error(`No game has id "${canonicalId}"`);
    const { now } = dispatch(createEditContext());
    const changes = getGameChanges(initial, edited, game);
    if (changes.name) changes.name = getStoredGameName(canonicalId, changes.name);
    const nextGame = editRecord(game, changes, now);
    if (nextGame !== game) dispatch(recordsEdited({ games: [nextGame] }));
  };
}

/** Makes the matches of `duplicateId` count for `canonicalId`. Either can be an unused template. */
export function mergeGames(duplicateId: string, canonicalId: string): AppThunk {
  return (dispatch) => {
    dispatch(ensureGameRecord(duplicateId));
    dispatch(ensureGameRecord(canonicalId));
    dispatch(updateRecord('games', duplicateId, { mergedIntoId: canonicalId }));
  };
}
