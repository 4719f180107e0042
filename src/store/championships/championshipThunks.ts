import isEqual from 'fast-deep-equal';
import { listSlotIds } from '../../domain/championship/entrants';
import {
  createMatchSetup,
  getKnownEntrantIds,
  isUnscored,
  type Fixture,
} from '../../domain/championship/fixtures';
import { getFormatModule } from '../../domain/championship/formats';
import { sortByWeight, type Seeding } from '../../domain/championship/setup';
import type { RecordedResult } from '../../domain/match/create';
import { abandonMatch, editMatch, finishMatch } from '../../domain/match/edits';
import {
  createChampionship,
  type Championship,
  type ChampionshipFields,
} from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import { editRecord, touchRecord } from '../../domain/records/parts';
import { computeRatings, INITIAL_RATING } from '../../domain/statistics/ratings';
import { addMatch, updateMatch, updateMatchFields } from '../matches/matchThunks';
import { selectMatch } from '../records/matchSelectors';
import { selectRoster } from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, ensureGameRecord } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';
import { runInSlices } from '../transfer/runInSlices';
import { requireChampionship, selectProgress } from './championshipSelectors';
import { selectDistinctMatches } from './duplicateSelectors';

/** The fields of a match that resolving a conflict can change. */
const RESTORED_FIELDS = [
  'championshipId',
  'fixtureId',
  'status',
  'durationMs',
  'reopenedAt',
  'winnerParticipantIds',
  'isWinnerManual',
  'isForfeit',
  'manualRanks',
] as const;

/** Uses the ratings in the championship's game, then those in all games for equal ratings. */
function sortByRating(state: RootState, { entrantIds, gameId }: ChampionshipFields): string[] {
  const sortByMatches = (ids: readonly string[], matches: readonly Match[]): string[] => {
    const ratings = computeRatings(matches, selectRoster(state));
    return sortByWeight(ids, (id) => ratings.get(id) ?? INITIAL_RATING);
  };
  const allMatches = selectDistinctMatches(state);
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
  changes: Partial<Omit<Championship, 'entrantIds'>>,
): AppThunk {
  return (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    const { now } = dispatch(createEditContext());
    dispatch(recordsEdited({ championships: [editRecord(championship, changes, now)] }));
  };
}

export type ChampionshipSettings = Partial<Pick<Championship, 'name' | 'scoring' | 'format'>>;

/** Keeps the scoring under which the qualifiers were confirmed, so that a change can name its cause. */
export function updateSettings(championshipId: string, changes: ChampionshipSettings): AppThunk {
  return (dispatch, getState) => {
    const { scoring, decisions } = requireChampionship(getState(), championshipId);
    const isScoringChanged = changes.scoring !== undefined && !isEqual(changes.scoring, scoring);
    if (isScoringChanged && decisions.qualifierIds && !decisions.reviewedScoring)
      dispatch(updateDecisions(championshipId, { reviewedScoring: scoring }));
    dispatch(updateChampionship(championshipId, changes));
  };
}

/** Draws and stores `roundNumber`. Does nothing unless that round is due, so a double tap draws once. */
export function drawRound(championshipId: string, roundNumber: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const championship = requireChampionship(getState(), championshipId);
    const progress = selectProgress(getState(), championship);
    if (progress.draw?.dueRoundNumber !== roundNumber) return;
    const task = getFormatModule(championship.format).drawRound?.(progress, progress.entrants);
    if (!task) throw new Error(`The format "${championship.format.kind}" draws no rounds`);
    const { tables, byeIds } = await runInSlices(task, {});
    const getSlotIds = (ids: string[]): string[] => listSlotIds(progress.entrants, ids);
    const pairing = {
      tables: tables.map(({ firstIds, secondIds }) => ({
        firstIds: getSlotIds(firstIds),
        secondIds: getSlotIds(secondIds),
      })),
      byeIds: getSlotIds(byeIds),
    };
    // A pairing that a sync brought during the search has been announced already, and stays.
    const { pairings } = requireChampionship(getState(), championshipId);
    dispatch(
      updateChampionship(championshipId, { pairings: { [roundNumber]: pairing, ...pairings } }),
    );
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

/** Deletes the matches of `fixture` that were started and never scored. */
export function cancelFixtureMatches({ matches }: Pick<Fixture, 'matches'>): AppThunk {
  return (dispatch) => {
    for (const { id } of matches) {
      dispatch(
        updateMatch(id, (match, { now }) =>
          isUnscored(match) ? editMatch(match, { deleted: true }, now) : match,
        ),
      );
    }
  };
}

/** The match stays in History and in statistics as an ordinary match. */
export function detachMatch(matchId: string): AppThunk<Match> {
  return updateMatchFields(matchId, { championshipId: null, fixtureId: null });
}

/** Gives each match the link and the result that it has in `matches`, as a new edit. */
export function restoreFixtureMatches(matches: readonly Match[]): AppThunk {
  return (dispatch) => {
    for (const previous of matches) {
      const changes = Object.fromEntries(RESTORED_FIELDS.map((field) => [field, previous[field]]));
      dispatch(updateMatch(previous.id, (match, { now }) => editMatch(match, changes, now)));
    }
  };
}

/**
 * Abandons the fixture's other matches, which then stay in History and count nowhere. Edits the
 * selected match too, so that the later choice wins when two devices choose differently.
 */
export function keepFixtureMatch(fixture: Fixture, selectedMatch: Match): AppThunk {
  return (dispatch, getState) => {
    // Another device's choice can arrive while this one is being made.
    if (selectMatch(getState(), selectedMatch.id)?.status === 'abandoned')
      dispatch(restoreFixtureMatches([selectedMatch]));
    for (const { id } of fixture.matches) {
      dispatch(
        updateMatch(id, (match, { now }) =>
          id === selectedMatch.id ? touchRecord(match, 'result', now) : abandonMatch(match, now),
        ),
      );
    }
  };
}
