import { groupByKey } from '../groupByKey';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { findDuplicateMatches } from './duplicateMatches';
import { computeProgress } from './progress';

/**
 * Makes a championship's statistics agree with its table. A fixture's duplicates are removed, and a
 * match that no longer fits its fixture becomes an ordinary match.
 */
export function unlinkUncountedMatches(
  matches: Match[],
  championships: readonly Championship[],
  roster: Roster,
): Match[] {
  const fixtureMatches = matches.filter(({ fixtureId }) => fixtureId !== null);
  const matchesByChampionshipId = groupByKey(
    fixtureMatches,
    ({ championshipId }) => championshipId,
  );
  const replacementsByMatch = new Map<Match, Match[]>();
  for (const championship of championships) {
    const linkedMatches = matchesByChampionshipId.get(championship.id) ?? [];
    const { fixtures } = computeProgress(championship, linkedMatches, roster);
    const fittingMatches = new Set(fixtures.flatMap((fixture) => fixture.matches));
    for (const match of linkedMatches.filter((linked) => !fittingMatches.has(linked)))
      replacementsByMatch.set(match, [{ ...match, championshipId: null }]);
  }
  for (const duplicate of findDuplicateMatches(fixtureMatches, championships, roster))
    replacementsByMatch.set(duplicate, []);
  if (replacementsByMatch.size === 0) return matches;
  return matches.flatMap((match) => replacementsByMatch.get(match) ?? match);
}
