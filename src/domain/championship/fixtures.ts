import type { MatchSetup } from '../match/create';
import { getCompetitor } from '../match/seating';
import type { Championship } from '../records/championship';
import { getCompetitorId, getCountedRounds, type Match, type Participant } from '../records/match';
import { ENTRY_FIELDS } from '../records/round';
import { resolveId, type Roster } from '../roster/roster';

export type FixtureStage =
  | { kind: 'league'; roundNumber: number }
  /** `slotCount` is 2 for the final, 4 for the semi-finals, and so on. */
  | { kind: 'bracket'; slotCount: number }
  | { kind: 'third_place' };

interface ScheduledFixture {
  id: string;
  stage: FixtureStage;
  groupIndex: number | null;
  /** An entrant is `null` until the results that decide it are in. */
  entrantIds: [string | null, string | null];
}

export interface Fixture extends ScheduledFixture {
  status: 'waiting' | 'ready' | 'active' | 'finished';
  /** The matches between this fixture's entrants. Only the first counts. */
  matches: Match[];
  /** Matches that carry this fixture's id, but whose participants are not its entrants. */
  staleMatches: Match[];
  /** In the order of `entrantIds`. */
  totals: [number | null, number | null];
  /** The seat of each entrant in the match that counts. */
  seats: [number, number];
  winnerIds: string[];
}

export interface FixtureRound {
  stage: FixtureStage;
  fixtures: Fixture[];
  byeIds: string[];
}

/** Attaches the matches that were played for a scheduled fixture. */
export type FixtureResolver = (scheduled: ScheduledFixture) => Fixture;

/** Active matches come last, so that a finished one always counts before them. */
export function compareFirstFinished(first: Match, second: Match): number {
  return (
    (first.endedAt ?? Number.MAX_SAFE_INTEGER) - (second.endedAt ?? Number.MAX_SAFE_INTEGER) ||
    first.startedAt - second.startedAt ||
    (first.id < second.id ? -1 : 1)
  );
}

export function isParticipantOf(
  roster: Roster,
  participant: Participant,
  entrantId: string,
): boolean {
  return resolveId(roster, getCompetitorId(participant)) === resolveId(roster, entrantId);
}

/** Returns the participants in the order of `entrantIds`, or `null` if they are other entrants. */
function alignParticipants(
  roster: Roster,
  { participants }: Match,
  [firstId, secondId]: Fixture['entrantIds'],
): [Participant, Participant] | null {
  const [first, second] = participants;
  if (!first || !second || participants.length > 2 || !firstId || !secondId) return null;
  if (isParticipantOf(roster, first, firstId) && isParticipantOf(roster, second, secondId))
    return [first, second];
  if (isParticipantOf(roster, second, firstId) && isParticipantOf(roster, first, secondId))
    return [second, first];
  return null;
}

/** Copies the state of the match that counts. `participants` are in the order of `entrantIds`. */
function applyMatch(
  fixture: Fixture,
  match: Match,
  [first, second]: [Participant, Participant],
): void {
  const { winnerParticipantIds } = match;
  fixture.status = match.status === 'active' ? 'active' : 'finished';
  fixture.seats = [first.seat, second.seat];
  if (!match.isForfeit) fixture.totals = [first.finalTotal, second.finalTotal];
  fixture.winnerIds = getKnownEntrantIds(fixture).filter((_entrantId, index) =>
    winnerParticipantIds.includes(index === 0 ? first.id : second.id),
  );
}

/** `matches` are one championship's, without deleted or abandoned ones. */
export function createFixtureResolver(matches: readonly Match[], roster: Roster): FixtureResolver {
  const matchesByFixtureId = new Map<string | null, Match[]>();
  for (const match of matches) {
    const fixtureMatches = matchesByFixtureId.get(match.fixtureId);
    if (fixtureMatches) fixtureMatches.push(match);
    else matchesByFixtureId.set(match.fixtureId, [match]);
  }

  return ({ id, stage, groupIndex, entrantIds }) => {
    const fixture: Fixture = {
      id,
      stage,
      groupIndex,
      entrantIds,
      status: entrantIds.includes(null) ? 'waiting' : 'ready',
      matches: [],
      staleMatches: [],
      totals: [null, null],
      seats: [0, 1],
      winnerIds: [],
    };
    for (const match of matchesByFixtureId.get(id)?.sort(compareFirstFinished) ?? []) {
      const participants = alignParticipants(roster, match, entrantIds);
      if (participants && fixture.matches.length === 0) applyMatch(fixture, match, participants);
      (participants ? fixture.matches : fixture.staleMatches).push(match);
    }
    return fixture;
  };
}

export function isPlayable({ status }: Fixture): boolean {
  return status === 'ready' || status === 'active';
}

export function isElimination({ stage }: Fixture): boolean {
  return stage.kind !== 'league';
}

export function getKnownEntrantIds({ entrantIds }: Fixture): string[] {
  return entrantIds.filter((id) => id !== null);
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
    competitors: entrantIds.map((entrantId) => getCompetitor(roster, entrantId)),
    championshipId: id,
    fixtureId: fixture?.id,
  };
}

/**
 * True for an active match without a score, bid or trick. Deleting it cancels it, and its fixture is
 * ready again. If another device scores it meanwhile, the merge brings it back.
 */
export function isUnscored(match: Match): boolean {
  return (
    match.status === 'active' &&
    getCountedRounds(match).every((round) =>
      ENTRY_FIELDS.every((field) => Object.keys(round[field] ?? {}).length === 0),
    )
  );
}
