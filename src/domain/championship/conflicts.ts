import type { Match } from '../records/match';
import { getEntrantKey, type Entrants } from './entrants';
import { isElimination, listLineupIds, type Fixture } from './fixtures';

/** Something that the organiser must see or decide. No conflict changes a match by itself. */
export type FixtureConflict =
  /** Several matches were played for the fixture. */
  | { kind: 'duplicate'; fixture: Fixture }
  /** A finished elimination match has no single winner. */
  | { kind: 'no_winner'; fixture: Fixture; match: Match }
  /** An earlier result changed, and the fixture now has other entrants. */
  | { kind: 'wrong_entrants'; fixture: Fixture; match: Match }
  /** As `wrong_entrants`, but the fixture's current entrants already have a match. */
  | { kind: 'superseded'; fixture: Fixture; match: Match }
  /** Two devices drew the round differently, and an entrant has a match in each draw. */
  | { kind: 'other_draw'; fixture: Fixture; match: Match }
  /** An earlier result is missing. The match counts again if it comes out as before. */
  | { kind: 'on_hold'; fixture: Fixture; match: Match };

/** True if the participants of `match` can still reach `fixture`, one from each side of the draw. */
function canCountAgain(fixture: Fixture, match: Match, entrants: Entrants): boolean {
  const getKey = (id: string): string => getEntrantKey(entrants, id);
  const playedKeys = match.participants.flatMap(listLineupIds).map(getKey);
  const { status, candidateIds } = fixture;
  if (status !== 'waiting' || !candidateIds) return false;
  return candidateIds.every((ids) => ids.some((id) => playedKeys.includes(getKey(id))));
}

function getStaleConflict(fixture: Fixture, match: Match, entrants: Entrants): FixtureConflict {
  if (fixture.stage.kind === 'drawn') return { kind: 'other_draw', fixture, match };
  if (fixture.matches.length > 0) return { kind: 'superseded', fixture, match };
  const kind = canCountAgain(fixture, match, entrants) ? 'on_hold' : 'wrong_entrants';
  return { kind, fixture, match };
}

/** In playing order, except that matches on hold come last, since they need no decision. */
export function findConflicts(fixtures: readonly Fixture[], entrants: Entrants): FixtureConflict[] {
  const conflicts: FixtureConflict[] = [];
  for (const fixture of fixtures) {
    const [match] = fixture.matches;
    const lacksWinner =
      match?.status === 'finished' && isElimination(fixture) && fixture.winnerIds.length !== 1;
    if (fixture.matches.length > 1) conflicts.push({ kind: 'duplicate', fixture });
    else if (lacksWinner) conflicts.push({ kind: 'no_winner', fixture, match });
    for (const staleMatch of fixture.staleMatches)
      conflicts.push(getStaleConflict(fixture, staleMatch, entrants));
  }
  return [
    ...conflicts.filter(({ kind }) => kind !== 'on_hold'),
    ...conflicts.filter(({ kind }) => kind === 'on_hold'),
  ];
}
