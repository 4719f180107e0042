import type { MatchSetup } from '../match/create';
import { hasEntries } from '../match/roundEdits';
import { getCompetitor } from '../match/seating';
import type { Championship } from '../records/championship';
import {
  getCompetitorId,
  getCountedRounds,
  isCompetitor,
  type Match,
  type Participant,
} from '../records/match';
import { resolveId, type Roster } from '../roster/roster';

export type FixtureStage =
  | { kind: 'league'; roundNumber: number }
  /** The fixtures of late entrants that fit in no round of a round robin. */
  | { kind: 'catch_up' }
  /** A round of Swiss or of rotating partners. */
  | { kind: 'drawn'; roundNumber: number }
  /** `slotCount` is 2 for the final, 4 for the semi-finals, and so on. */
  | { kind: 'bracket'; slotCount: number }
  | { kind: 'third_place' };

interface ScheduledFixture {
  id: string;
  stage: FixtureStage;
  groupIndex: number | null;
  tableNumber: number;
  /** An entrant is `null` until the results that decide it are in. */
  entrantIds: [string | null, string | null];
  /** With rotating partners, the partner of each of `entrantIds`. */
  partnerIds?: [string, string];
  /** In a bracket, the entrants that can still reach each side. */
  candidateIds?: [string[], string[]];
}

export interface Fixture extends ScheduledFixture {
  status: 'waiting' | 'ready' | 'active' | 'finished';
  /** Who plays for each side, or who did: a replaced entrant stays on the fixtures it played. */
  lineups: [string[], string[]];
  /** The matches between this fixture's entrants. Only the first counts. */
  matches: Match[];
  /** Matches that were played for this fixture, but whose participants are not its entrants. */
  staleMatches: Match[];
  /** In the order of `entrantIds`. */
  totals: [number | null, number | null];
  /** The seat of each entrant in the match that counts. */
  seats: [number, number];
  /** Those of `entrantIds` that won. */
  winnerIds: string[];
  /** True after a forfeited match, and for a fixture that a withdrawal decides without a match. */
  isForfeit: boolean;
}

export interface FixtureRound {
  stage: FixtureStage;
  fixtures: Fixture[];
  byeIds: string[];
}

/** Attaches `matches` to a scheduled fixture. By default, they are those that carry its id. */
export type FixtureResolver = (scheduled: ScheduledFixture, matches?: readonly Match[]) => Fixture;

/** Active matches come last, so that a finished one always counts before them. */
export function compareFirstFinished(first: Match, second: Match): number {
  return (
    (first.endedAt ?? Number.MAX_SAFE_INTEGER) - (second.endedAt ?? Number.MAX_SAFE_INTEGER) ||
    first.startedAt - second.startedAt ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the id of a player or a team, or the ids of an ad hoc pair. */
export function listLineupIds(participant: Participant): string[] {
  return isCompetitor(participant) ? [getCompetitorId(participant)] : participant.memberIds;
}

export function isPlayable({ status }: Fixture): boolean {
  return status === 'ready' || status === 'active';
}

export function isRoundFinished({ fixtures }: FixtureRound): boolean {
  return fixtures.every(({ status }) => status === 'finished');
}

export function isElimination({ stage }: Fixture): boolean {
  return stage.kind === 'bracket' || stage.kind === 'third_place';
}

export function getKnownEntrantIds({ entrantIds }: Fixture): string[] {
  return entrantIds.filter((id) => id !== null);
}

/** The entrants of one side, partner included. Empty while the side is undecided. */
export function listSideIds({ entrantIds, partnerIds }: ScheduledFixture, index: 0 | 1): string[] {
  return [entrantIds[index], partnerIds?.[index] ?? null].filter((id) => id !== null);
}

export function listSeatedIds(fixture: Fixture): string[] {
  return [...listSideIds(fixture, 0), ...listSideIds(fixture, 1)];
}

export function isSoleWinner({ entrantIds, winnerIds }: Fixture, index: 0 | 1): boolean {
  return winnerIds.length === 1 && winnerIds[0] === entrantIds[index];
}

/** `fixture` is absent for a series, whose matches have no schedule. */
export function createMatchSetup(
  championship: Championship,
  roster: Roster,
  entrantIds: readonly string[],
  fixture?: Fixture,
): MatchSetup {
  const { id, gameId, ruleSnapshot } = championship;
  return {
    gameId,
    rules:
      fixture && isElimination(fixture)
        ? { ...ruleSnapshot, requiresSingleWinner: true }
        : ruleSnapshot,
    competitors: fixture?.partnerIds
      ? fixture.lineups.map((ids) => ({
          memberIds: ids.map((playerId) => resolveId(roster, playerId)),
        }))
      : entrantIds.map((entrantId) => getCompetitor(roster, entrantId)),
    championshipId: id,
    fixtureId: fixture?.id,
  };
}

/**
 * True for an active match without a score, bid or trick. Deleting it cancels it, and its fixture is
 * ready again. If another device scores it meanwhile, the merge brings it back.
 */
export function isUnscored(match: Match): boolean {
  return match.status === 'active' && !getCountedRounds(match).some(hasEntries);
}
