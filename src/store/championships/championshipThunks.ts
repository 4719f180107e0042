import isEqual from 'fast-deep-equal';
import { listSlotIds } from '../../domain/championship/entrants';
import { getFormatModule } from '../../domain/championship/formats';
import { sortByWeight, type Seeding } from '../../domain/championship/setup';
import {
  createChampionship,
  type Championship,
  type ChampionshipFields,
} from '../../domain/records/championship';
import type { Match } from '../../domain/records/match';
import { editRecord } from '../../domain/records/parts';
import { computeRatings, INITIAL_RATING } from '../../domain/statistics/ratings';
import { selectRoster } from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext, ensureGameRecord } from '../records/recordThunks';
import type { AppThunk, RootState } from '../types';
import { runInSlices } from '../transfer/runInSlices';
import { requireChampionship, selectProgress } from './championshipSelectors';
import { selectDistinctMatches } from './duplicateSelectors';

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
