import { groupByKey } from '../groupByKey';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { computeProgress } from './progress';

/**
 * Returns `matches` in which those that no longer fit their fixture are ordinary matches, so that
 * a championship's statistics agree with its table.
 */
export function unlinkUncountedMatches(
  matches: Match[],
  championships: readonly Championship[],
  roster: Roster,
): Match[] {
  const fixtureMatches = matches.filter(({ fixtureId }) => fixtureId !== null);
  const matchesById = groupByKey(fixtureMatches, ({ championshipId }) => championshipId);
  const uncountedMatches = new Set(
    championships.flatMap((championship) => {
      const linkedMatches = matchesById.get(championship.id) ?? [];
      const { fixtures } = computeProgress(championship, linkedMatches, roster);
      const fittingMatches = new Set(fixtures.flatMap((fixture) => fixture.matches));
      return linkedMatches.filter((match) => !fittingMatches.has(match));
    }),
  );
  if (uncountedMatches.size === 0) return matches;
  return matches.map((match) =>
    uncountedMatches.has(match) ? { ...match, championshipId: null } : match,
  );
}
