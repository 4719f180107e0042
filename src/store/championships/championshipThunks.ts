import {
  createMatchSetup,
  getKnownEntrantIds,
  type Fixture,
} from '../../domain/championship/fixtures';
import { sortByWeight, type Seeding } from '../../domain/championship/setup';
import type { RecordedResult } from '../../domain/match/create';
import { finishMatch } from '../../domain/match/edits';
import {
  createChampionship,
  type Championship,
  type ChampionshipFields,
} from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import { editRecord, touchRecord } from '../../domain/records/parts';
import { computeRatings, INITIAL_RATING } from '../../domain/statistics/ratings';
import { addMatch, updateMatch, updateMatchFields } from '../matches/matchThunks';
import { selectHistoryMatches } from '../records/matchSelectors';
import { selectRoster } from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, ensureGameRecord } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';
import { selectChampionship, selectProgress } from './championshipSelectors';

function requireChampionship(state: RootState, championshipId: string): Championship {
  const championship = selectChampionship(state, championshipId);
  if (!championship) throw new Error(`No championship has championshipId "${championshipId}"`);
  return championship;
}

/** Uses the ratings in the championship's game, then those in all games for equal ratings. */
function sortByRating(state: RootState, { entrantIds, gameId }: ChampionshipFields): string[] {
  const sortByMatches = (ids: readonly string[], matches: readonly Match[]): string[] => {
    const ratings = computeRatings(matches, selectRoster(state));
    return sortByWeight(ids, (id) => ratings.get(id) ?? INITIAL_RATING);
  };
  const allMatches = selectHistoryMatches(state);
  const gameMatches = allMatches.filter((match) => match.gameId === gameId);
  return sortByMatches(sortByMatches(entrantIds, allMatches), gameMatches);
}

function seedEntrants(state: RootState, fields: ChampionshipFields, seeding: Seeding): string[] {
  if (seeding === 'rating') return sortByRating(state, fields);
  if (seeding === 'shuffled') return sortByWeight(fields.entrantIds, () => Math.random());
  return fields.entrantIds;
}

/** Seeding by rating requires the whole history to be loaded. */
export function addChampionship(
  fields: ChampionshipFields,
  seeding: Seeding,
): AppThunk<Championship> {
  return (dispatch, getState) => {
    dispatch(ensureGameRecord(fields.gameId));
    const championship = createChampionship(
      { ...fields, entrantIds: seedEntrants(getState(), fields, seeding) },
      dispatch(createEditContext()),
    );
    dispatch(recordsEdited({ championships: [championship] }));
    return championship;
  };
}

export function updateChampionship(
  championshipId: string,
  changes: Partial<Pick<Championship, 'name' | 'scoring' | 'decisions' | 'deleted'>>,
): AppThunk {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    const { now } = dispatch(createEditContext());
    dispatch(recordsEdited({ championships: [editRecord(championship, changes, now)] }));
  };
}

export function updateDecisions(
  championshipId: string,
  changes: Partial<Championship['decisions']>,
): AppThunk {
  return (dispatch, getState) => {
    const { decisions } = requireChampionship(getState(), championshipId);
    dispatch(updateChampionship(championshipId, { decisions: { ...decisions, ...changes } }));
  };
}

/** Starts a match, or stores a finished one if `result` is given. A series passes no `fixture`. */
export function addChampionshipMatch(
  championshipId: string,
  entrantIds: readonly string[],
  { fixture, result }: { fixture?: Fixture; result?: RecordedResult } = {},
): AppThunk<Match> {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    const setup = createMatchSetup(championship, selectRoster(getState()), entrantIds, fixture);
    return dispatch(addMatch(setup, result));
  };
}

/** Returns the fixture's match, and starts one only if there is none, so a double tap starts one. */
export function ensureFixtureMatch(championshipId: string, fixture: Fixture): AppThunk<Match> {
  return (dispatch, getState) => {
    const state = getState();
    const { fixtures } = selectProgress(state, requireChampionship(state, championshipId));
    return (
      fixtures.find(({ id }) => id === fixture.id)?.matches[0] ??
      dispatch(addChampionshipMatch(championshipId, getKnownEntrantIds(fixture), { fixture }))
    );
  };
}

/** `winnerIndex` is an index of `fixture.entrantIds`. An active match keeps its rounds. */
export function forfeitFixture(
  championshipId: string,
  fixture: Fixture,
  winnerIndex: number,
): AppThunk<Match> {
  return (dispatch) => {
    const { id } = dispatch(ensureFixtureMatch(championshipId, fixture));
    const winnerSeats = [fixture.seats[winnerIndex] ?? winnerIndex];
    return dispatch(
      updateMatch(id, (match, { now }) =>
        finishMatch(match, { winnerSeats, isForfeit: true }, now),
      ),
    );
  };
}

/** The match stays in History and in statistics as an ordinary match. */
export function detachMatch(matchId: string): AppThunk<Match> {
  return updateMatchFields(matchId, { championshipId: null, fixtureId: null });
}

/** Links each match to its fixture again, as a new edit. */
export function reattachMatches(matches: readonly Match[]): AppThunk {
  return (dispatch) => {
    for (const { id, championshipId, fixtureId } of matches)
      dispatch(updateMatchFields(id, { championshipId, fixtureId }));
  };
}

/** Edits the kept match too, so that the later choice wins when two devices choose differently. */
export function keepFixtureMatch(fixture: Fixture, keptMatch: Match): AppThunk {
  return (dispatch) => {
    dispatch(reattachMatches([keptMatch]));
    dispatch(
      updateMatch(keptMatch.id, (match, { now }) => touchRecord(match, 'championshipLink', now)),
    );
    for (const { id } of fixture.matches) if (id !== keptMatch.id) dispatch(detachMatch(id));
  };
}
