import {
  createMatch,
  createRecordedMatch,
  type MatchSetup,
  type RecordedResult,
} from '../../domain/match/create';
import { editMatch } from '../../domain/match/edits';
import { isGrowingFullMatch } from '../../domain/match/roundEdits';
import type { EditContext } from '../../domain/records/base';
import type { Match } from '../../domain/records/match';
import { selectMatch } from '../records/matchSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, ensureGameRecord } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';

function requireMatch(state: RootState, matchId: string): Match {
  const match = selectMatch(state, matchId);
  if (!match) throw new Error(`No match has matchId "${matchId}"`);
  return match;
}

/** Starts a match, or stores a finished one if `result` is given. */
export function addMatch(setup: MatchSetup, result?: RecordedResult): AppThunk<Match> {
  return (dispatch) => {
    dispatch(ensureGameRecord(setup.gameId));
    const context = dispatch(createEditContext());
    const match = result
      ? createRecordedMatch(setup, result, context)
      : createMatch(setup, context);
    dispatch(recordsEdited({ matches: [match] }));
    return match;
  };
}

/** Applies `edit` to the current version, which may hold rounds that the caller has not seen. */
export function updateMatch(
  matchId: string,
  edit: (match: Match, context: EditContext) => Match,
): AppThunk<Match> {
  return (dispatch, getState) => {
    const match = requireMatch(getState(), matchId);
    const editedMatch = edit(match, dispatch(createEditContext()));
    if (editedMatch !== match) dispatch(recordsEdited({ matches: [editedMatch] }));
    return editedMatch;
  };
}

export interface ScoreUpdate {
  previousMatch: Match;
  match: Match;
}

/** Like `updateMatch`, for scores. Returns `null`, and changes nothing, if a full match would grow. */
export function updateScores(
  matchId: string,
  edit: (match: Match, context: EditContext) => Match,
): AppThunk<ScoreUpdate | null> {
  return (dispatch, getState) => {
    const previousMatch = requireMatch(getState(), matchId);
    const match = edit(previousMatch, dispatch(createEditContext()));
    if (isGrowingFullMatch(previousMatch, match)) return null;
    if (match !== previousMatch) dispatch(recordsEdited({ matches: [match] }));
    return { previousMatch, match };
  };
}

export function updateMatchFields(
  matchId: string,
  changes: Partial<Pick<Match, 'notes' | 'deleted' | 'notice' | 'championshipId' | 'fixtureId'>>,
): AppThunk<Match> {
  return updateMatch(matchId, (match, { now }) => editMatch(match, changes, now));
}
