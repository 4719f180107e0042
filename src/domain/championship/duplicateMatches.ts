import { groupByKey } from '../groupByKey';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { getDrawnRoundPrefix } from './drawnRounds';
import { getSideKey, resolveEntrants, type Entrants } from './entrants';
import { compareFirstFinished, listLineupIds } from './fixtures';

/** For the matches of a championship whose record has not been pulled yet. */
const NO_ENTRANTS = { entrantIds: [], entrantChanges: {} };

/** A drawn fixture's id depends on its entrants' ids, so only its round is the same on every device. */
function getScheduleKey({ fixtureId }: Match): string | null {
  return fixtureId && (getDrawnRoundPrefix(fixtureId) ?? fixtureId);
}

function getOpponentsKey({ participants }: Match, entrants: Entrants): string {
  const sideKeys = participants.map((side) => getSideKey(entrants, listLineupIds(side)));
  return sideKeys.sort().join(' ');
}

function listRepeatedGroups(
  matches: readonly Match[],
  getKey: (match: Match) => string | null,
): Match[][] {
  return [...groupByKey(matches, getKey).values()].filter((group) => group.length > 1);
}

/**
 * Finds the finished matches that repeat a fixture between the same entrants, after merges and
 * replacements. As in the standings, only the first one finished counts.
 */
export function findDuplicateMatches(
  matches: readonly Match[],
  championships: readonly Championship[],
  roster: Roster,
): Match[] {
  const fixtureMatches = matches.filter(
    ({ championshipId, fixtureId, status, deleted }) =>
      championshipId !== null && fixtureId !== null && status === 'finished' && !deleted,
  );
  const matchesByChampionshipId = groupByKey(fixtureMatches, (match) => match.championshipId);
  return [...matchesByChampionshipId].flatMap(([championshipId, championshipMatches]) => {
    const championship = championships.find(({ id }) => id === championshipId);
    const entrants = resolveEntrants(championship ?? NO_ENTRANTS, roster);
    return listRepeatedGroups(championshipMatches, getScheduleKey)
      .flatMap((group) => listRepeatedGroups(group, (match) => getOpponentsKey(match, entrants)))
      .flatMap((group) => group.sort(compareFirstFinished).slice(1));
  });
}
