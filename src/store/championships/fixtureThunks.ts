import {
  createMatchSetup,
  getKnownEntrantIds,
  isUnscored,
  type Fixture,
} from '../../domain/championship/fixtures';
import type { RecordedResult } from '../../domain/match/create';
import { abandonMatch, editMatch, finishMatch } from '../../domain/match/edits';
import type { Match } from '../../domain/records/match';
import { touchRecord } from '../../domain/records/parts';
import { addMatch, updateMatch, updateMatchFields } from '../matches/matchThunks';
import { selectMatch } from '../records/matchSelectors';
import { selectRoster } from '../records/recordSelectors';
import type { AppThunk } from '../types';
import { requireChampionship, selectProgress } from './championshipSelectors';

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
export function chooseFixtureMatch(fixture: Fixture, selectedMatch: Match): AppThunk {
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
