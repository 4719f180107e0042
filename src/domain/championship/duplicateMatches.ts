import type { Match } from '../records/match';
import { compareFirstFinished, listLineupIds } from './fixtures';

/**
 * Finds the finished matches that repeat a fixture between the same sides. As in the standings,
 * only the first one finished counts.
 */
export function findDuplicateMatches(matches: readonly Match[]): ReadonlySet<Match> {
  const firstMatchByKey = new Map<string, Match>();
  const duplicates = new Set<Match>();
  for (const match of matches) {
    const { championshipId, fixtureId, status, deleted, participants } = match;
    if (fixtureId === null || status !== 'finished' || deleted) continue;
    const sideKeys = participants.map((side) => [...listLineupIds(side)].sort().join()).sort();
    const key = [championshipId, fixtureId, ...sideKeys].join(' ');
    const firstMatch = firstMatchByKey.get(key);
    const isFirst = !firstMatch || compareFirstFinished(match, firstMatch) < 0;
    if (isFirst) firstMatchByKey.set(key, match);
    if (firstMatch) duplicates.add(isFirst ? firstMatch : match);
  }
  return duplicates;
}
