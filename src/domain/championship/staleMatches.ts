import { groupByKey } from '../groupByKey';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { computeProgress } from './progress';

/**
 * Makes a championship's statistics agree with its table: a match that no longer fits its fixture
 * becomes an ordinary match.
 */
export function unlinkStaleMatches(
  matches: Match[],
  championships: readonly Championship[],
  roster: Roster,
): Match[] {
  const fixtureMatches = matches.filter(({ fixtureId }) => fixtureId !== null);
  const matchesByChampionshipId = groupByKey(fixtureMatches, (match) => match.championshipId);
  const staleMatches = new Set(
    championships.flatMap((championship) => {
      const linkedMatches = matchesByChampionshipId.get(championship.id) ?? [];
      const { fixtures } = computeProgress(championship, linkedMatches, roster);
      const fittingMatches = new Set(fixtures.flatMap((fixture) => fixture.matches));
      return linkedMatches.filter((match) => !fittingMatches.has(match));
    }),
  );
  if (staleMatches.size === 0) return matches;
  return matches.map((match) =>
    staleMatches.has(match) ? { ...match, championshipId: null } : match,
  );
}
