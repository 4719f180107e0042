import { addCorrectionQuestion } from '../../domain/import/correctedMatches';
import { readWithEarlierAnswers } from '../../domain/import/earlierAnswers';
import { createImportedRecord } from '../../domain/import/importedRecord';
import { planImport, type ImportPlan } from '../../domain/import/importPlan';
import { countOpenQuestions, type ImportAnswers, type ImportFile } from '../../domain/import/types';
import {
  NO_IMPORTED_RECORDS,
  removeImportedMatch,
  removeUnusedRecords,
  type ImportedRecords,
} from '../../domain/import/undo';
import type { Match } from '../../domain/records/match';
import { getGameName } from '../../formatters/gameText';
import {
  selectAllGames,
  selectAllRecords,
  selectSelectableGames,
  selectSelectablePlayers,
} from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, flushStorage, waitUntilHistoryLoaded } from '../records/recordThunks';
import { yieldToEventLoop } from '../scheduling';
import type { AppThunk } from '../types';
import { createMatchIndexSelector } from './matchIndex';
import { runInSlices, type TaskObserver } from './runInSlices';

const BATCH_SIZE = 50;

/** By id, and current at the start of a batch: a sync can run between two batches. */
type StoredMatches = ReadonlyMap<string, Match>;

interface ImportRequest extends Pick<TaskObserver, 'onProgress'> {
  restoresDeleted?: boolean;
  importedRecords?: ImportedRecords;
}

export interface ImportOutcome {
  importedRecords: ImportedRecords;
  /** False if a write failed. Importing the file again adds the rest. */
  isComplete: boolean;
}

/** Changes nothing. Rejects with an `ImportError` if the file is unreadable. */
export function readImportText(
  text: string,
  answers: ImportAnswers = {},
  observer: TaskObserver = {},
): AppThunk<Promise<ImportFile>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilHistoryLoaded());
    const archivedGames = selectAllGames(getState()).filter(
      (game) => game.archived && !game.deleted,
    );
    const knownGames = [...selectSelectableGames(getState()), ...archivedGames].map((game) => ({
      ...game,
      displayName: getGameName(game),
    }));
    const knownPlayerNames = selectSelectablePlayers(getState()).map(({ name }) => name);
    const options = { ...answers, knownGames, knownPlayerNames };
    const { matches } = selectAllRecords(getState());
    const file = await runInSlices(readWithEarlierAnswers(text, options, matches), observer);
    return runInSlices(addCorrectionQuestion(file, matches, answers.corrections), observer);
  };
}

/** Compares the file with the account, and changes nothing. */
export function previewImport(
  file: ImportFile,
  restoresDeleted: boolean,
  observer: TaskObserver = {},
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState) => {
    await dispatch(waitUntilHistoryLoaded());
    const settings = { restoresDeleted, context: dispatch(createEditContext()) };
    return runInSlices(planImport(file, selectAllRecords(getState()), settings), observer);
  };
}

/** Calls `storeBatch` for each batch of `items`, and waits until it is on the device. */
function writeInBatches<Item>(
  items: readonly Item[],
  storeBatch: (batch: Item[], storedMatches: StoredMatches) => void,
  { onProgress }: TaskObserver,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerId } = getState().storage;
    const selectMatchesById = createMatchIndexSelector();
    for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
      storeBatch(items.slice(offset, offset + BATCH_SIZE), selectMatchesById(getState()));
      await dispatch(flushStorage());
      onProgress?.(Math.min(1, (offset + BATCH_SIZE) / items.length));
      await yieldToEventLoop();
      if (getState().storage.ownerId !== ownerId)
        throw new Error('storage.ownerId changed while matches were being written');
    }
  };
}

/** Adds what the account lacks. `importedRecords` are those of an earlier attempt. */
export function importFile(
  file: ImportFile,
  {
    restoresDeleted = false,
    importedRecords = NO_IMPORTED_RECORDS,
    ...observer
  }: ImportRequest = {},
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, { services }) => {
    if (countOpenQuestions(file.questions) > 0)
      throw new Error('Cannot import: file.questions has an open question');
    const context = dispatch(createEditContext());
    // Planned again, because a sync may have brought records since the preview.
    const plan = await dispatch(previewImport(file, restoresDeleted));
    if (getState().storage.ownerId !== context.ownerId)
      return { importedRecords, isComplete: false };

    // Referenced records come first, so that an interruption leaves no dangling id.
    dispatch(recordsEdited(plan.newRecords));
    const matches = [...importedRecords.matches];
    const restoredMatches = [...importedRecords.restoredMatches];
    const storeBatch = (batch: ImportPlan['matches'], storedMatches: StoredMatches): void => {
      const records = batch.flatMap((plannedMatch) => {
        const storedMatch = storedMatches.get(plannedMatch.source.id);
        const record = createImportedRecord(plannedMatch, storedMatch, {
          restoresDeleted,
          context,
        });
        if (record && storedMatch) restoredMatches.push(storedMatch);
        return record ?? [];
      });
      dispatch(recordsEdited({ matches: records }));
      matches.push(...records);
    };
    let isComplete = true;
    try {
      await dispatch(writeInBatches(plan.matches, storeBatch, observer));
      await dispatch(flushStorage());
    } catch (error) {
      services.logger.error('importFile failed', error);
      isComplete = false;
    }

    const { players, teams, games } = plan.newRecords;
    return {
      isComplete,
      importedRecords: {
        players: [...importedRecords.players, ...players],
        teams: [...importedRecords.teams, ...teams],
        games: [...importedRecords.games, ...games],
        matches,
        restoredMatches,
      },
    };
  };
}

/** Resolves to the number of imported matches that stay, because they were edited since. */
export function undoImport(
  importedRecords: ImportedRecords,
  observer: TaskObserver = {},
): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const restoredById = new Map(importedRecords.restoredMatches.map((match) => [match.id, match]));
    let retainedCount = 0;
    const removeBatch = (batch: Match[], storedMatches: StoredMatches): void => {
      const matches = batch.flatMap((importedMatch) => {
        const storedMatch = storedMatches.get(importedMatch.id);
        const removedMatch = removeImportedMatch(
          importedMatch,
          storedMatch,
          restoredById.get(importedMatch.id),
        );
        if (!removedMatch && storedMatch?.deleted === false) retainedCount++;
        return removedMatch ?? [];
      });
      dispatch(recordsEdited({ matches }));
    };
    await dispatch(writeInBatches(importedRecords.matches, removeBatch, observer));
    dispatch(recordsEdited(removeUnusedRecords(importedRecords, selectAllRecords(getState()))));
    await dispatch(flushStorage());
    return retainedCount;
  };
}
