import { copyTemplate, findTemplate } from '../../domain/games/templates';
import type { EditContext } from '../../domain/records/base';
import type { AppThunk } from '../types';
import { recordsEdited } from './recordsReducer';

export function createEditContext(): AppThunk<EditContext> {
  return (_dispatch, getState, { services }) => {
    const { ownerId } = getState().storage;
    if (ownerId === null) throw new Error('Cannot edit records: storage.ownerId is null');
    return { ownerId, now: services.getNow(), createId: services.createId };
  };
}

/** Copies a template on its first use. Does nothing for a game that already has a record. */
export function ensureGameRecord(gameId: string): AppThunk {
  return (dispatch, getState) => {
    const game = getState().records.tables.games[gameId]?.record;
    const template = findTemplate(gameId);
    if (!template || (game && !game.deleted)) return;
    dispatch(
      recordsEdited({ games: [copyTemplate(template, game, dispatch(createEditContext()))] }),
    );
  };
}

/** Resolves once every edit so far is on the device, and rejects if a write fails. */
export function flushStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}

export function waitUntilHistoryLoaded(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.waitUntilHistoryLoaded();
}
