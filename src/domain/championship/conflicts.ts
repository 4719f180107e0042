import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { getKnownEntrantIds, isElimination, isParticipantOf, type Fixture } from './fixtures';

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
  /** An earlier result is missing. The match counts again if it comes out as before. */
  | { kind: 'on_hold'; fixture: Fixture; match: Match };

function getStaleConflict(fixture: Fixture, match: Match, roster: Roster): FixtureConflict {
  if (fixture.matches.length > 0) return { kind: 'superseded', fixture, match };
  const canCountAgain =
    fixture.status === 'waiting' &&
    getKnownEntrantIds(fixture).every((entrantId) =>
      match.participants.some((participant) => isParticipantOf(roster, participant, entrantId)),
    );
  return { kind: canCountAgain ? 'on_hold' : 'wrong_entrants', fixture, match };
}

/** In playing order, except that matches on hold come last, since they need no decision. */
export function findConflicts(fixtures: readonly Fixture[], roster: Roster): FixtureConflict[] {
  const conflicts: FixtureConflict[] = [];
  for (const fixture of fixtures) {
    const [match] = fixture.matches;
    if (fixture.matches.length > 1) conflicts.push({ kind: 'duplicate', fixture });
    else if (match?.status === 'finished' && isElimination(fixture)) {
      if (fixture.winnerIds.length !== 1) conflicts.push({ kind: 'no_winner', fixture, match });
    }
    for (const staleMatch of fixture.staleMatches)
      conflicts.push(getStaleConflict(fixture, staleMatch, roster));
  }
  return [
    ...conflicts.filter(({ kind }) => kind !== 'on_hold'),
    ...conflicts.filter(({ kind }) => kind === 'on_hold'),
  ];
}
